import { getRequiredPlan, PLAN_LABELS, type Feature } from '@patiowright/core';
import { getTemplateImage } from '../constants/images';
import { EmptyState } from './EmptyState';
import { StatusBadge } from './StatusBadge';

type LockedFeatureStateProps = { feature: Feature; title: string; message: string; onUpgrade: () => void };

/** The content of a screen whose feature the team's plan lacks. */
export function LockedFeatureState({ feature, title, message, onUpgrade }: LockedFeatureStateProps) {
  const planLabel = PLAN_LABELS[getRequiredPlan(feature)];
  return (
    <EmptyState
      image={getTemplateImage('entertainer')}
      imageBadge={<StatusBadge tone="primary" icon="lock-outline" label={planLabel} />}
      title={title}
      message={message}
      action={{ label: `Upgrade to ${planLabel}`, onPress: onUpgrade }}
    />
  );
}
