import { Chip } from '../../components/Chip';
import { useFeatureGate } from '../../hooks/useFeatureGate';

export function DescribeChip({ onPress }: { onPress: () => void }) {
  const { isLocked, requestFeature } = useFeatureGate('ask', onPress);
  return (
    <Chip
      aria-label="Describe it"
      accessibilityHint={isLocked ? 'Needs an upgrade' : 'Starts the design and opens Ask'}
      label="Describe it"
      icon={isLocked ? 'lock-outline' : 'creation-outline'}
      tone="primary"
      onPress={requestFeature}
    />
  );
}
