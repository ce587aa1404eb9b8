import { hasEntitlement, type Feature } from '@patiowright/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useMe } from './useMe';

/** Returns a function that opens Upgrade. If the user comes back with `feature`, `onUnlocked` gets its input. */
export function useUpgradeFlow<Input = void>(
  feature: Feature,
  onUnlocked: (input: Input) => void,
): (input: Input) => void {
  const navigation = useAppNavigation();
  const { plan } = useMe().team;
  const pendingRequest = useRef<{ input: Input } | null>(null);

  const resumeRequest = useEffectEvent(() => {
    const request = pendingRequest.current;
    pendingRequest.current = null;
    if (request && hasEntitlement(plan, feature)) {
      onUnlocked(request.input);
    }
  });
  useEffect(() => navigation.addListener('focus', () => resumeRequest()), [navigation]);

  return input => {
    pendingRequest.current = { input };
    navigation.navigate('Upgrade', { feature });
  };
}
