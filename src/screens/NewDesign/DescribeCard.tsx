import { getRequiredPlan, PLAN_LABELS } from '@patiowright/core';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useFeatureGate } from '../../hooks/useFeatureGate';

export function DescribeCard({ onPress }: { onPress: () => void }) {
  const { isLocked, requestFeature } = useFeatureGate('ask', onPress);
  return (
    <ListGroup>
      <ListRow
        aria-label="Describe it"
        accessibilityHint={isLocked ? 'Needs an upgrade' : 'Starts the design and opens Ask'}
        title="Describe it"
        subtitle="Type or say what you’d like"
        leading={<IconTile icon="creation-outline" tone="primary" />}
        trailing={
          isLocked && <StatusBadge tone="primary" icon="lock-outline" label={PLAN_LABELS[getRequiredPlan('ask')]} />
        }
        onPress={requestFeature}
      />
    </ListGroup>
  );
}
