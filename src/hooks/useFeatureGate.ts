import { hasEntitlement, type Feature } from '@patiowright/core';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useMe } from './useMe';

type FeatureGate = {
  isLocked: boolean;
  /** Runs `openFeature`, or opens Upgrade when the team's plan lacks the feature. */
  requestFeature: () => void;
};

export function useFeatureGate(feature: Feature, openFeature: () => void): FeatureGate {
  const navigation = useAppNavigation();
  const isLocked = !hasEntitlement(useMe().team.plan, feature);
  return { isLocked, requestFeature: () => (isLocked ? navigation.navigate('Upgrade', { feature }) : openFeature()) };
}
