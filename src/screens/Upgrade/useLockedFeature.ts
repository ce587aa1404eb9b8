import { hasEntitlement, type Feature } from '@patiowright/core';
import { useEffect, useState } from 'react';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeActivePlan } from './planText';

/** Returns `feature` if it was locked when the screen opened, and closes the screen once a purchase unlocks it. */
export function useLockedFeature(feature: Feature | undefined): Feature | null {
  const navigation = useAppNavigation();
  const { plan } = useMe().team;
  const { showToast } = useToast();
  const [lockedFeature] = useState(feature && !hasEntitlement(plan, feature) ? feature : null);
  const isUnlocked = lockedFeature !== null && hasEntitlement(plan, lockedFeature);

  useEffect(() => {
    if (isUnlocked && navigation.isFocused()) {
      showToast({ message: describeActivePlan(plan), tone: 'success' });
      navigation.goBack();
    }
  }, [isUnlocked, navigation, plan, showToast]);

  return lockedFeature;
}
