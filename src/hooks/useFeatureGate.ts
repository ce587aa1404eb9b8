import { hasEntitlement, type Feature } from '@patiowright/core';
import { useMe } from './useMe';
import { useUpgradeFlow } from './useUpgradeFlow';

type FeatureGate = {
  isLocked: boolean;
  /** Runs `openFeature`. When the team's plan lacks the feature, opens Upgrade and runs it after the purchase. */
  requestFeature: () => void;
};

export function useFeatureGate(feature: Feature, openFeature: () => void): FeatureGate {
  const isLocked = !hasEntitlement(useMe().team.plan, feature);
  const startUpgrade = useUpgradeFlow(feature, openFeature);
  return { isLocked, requestFeature: () => (isLocked ? startUpgrade() : openFeature()) };
}
