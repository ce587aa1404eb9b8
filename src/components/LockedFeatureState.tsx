import { getRequiredPlan, PLAN_LABELS, type Feature } from '@patiowright/core';
import { EmptyState } from './EmptyState';

type LockedFeatureStateProps = { feature: Feature; title: string; message: string; onUpgrade: () => void };

/** The content of a screen whose feature the team's plan lacks. */
export function LockedFeatureState({ feature, title, message, onUpgrade }: LockedFeatureStateProps) {
  const label = `Upgrade to ${PLAN_LABELS[getRequiredPlan(feature)]}`;
  return <EmptyState icon="lock-outline" title={title} message={message} action={{ label, onPress: onUpgrade }} />;
}
