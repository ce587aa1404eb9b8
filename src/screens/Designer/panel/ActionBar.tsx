import { BarButton } from '../../../components/BarButton';
import { BottomBar } from '../../../components/BottomBar';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { WorkspaceProps } from '../useWorkspace';

export function ActionBar({ workspace: { editor, openSheet } }: WorkspaceProps) {
  const { designId, isReadOnly } = editor;
  const navigation = useAppNavigation();
  const ask = useFeatureGate('ask', () => openSheet({ kind: 'ask' }));
  const visualize = useFeatureGate('augmentedReality', () => navigation.navigate('Visualize', { designId }));
  const drawings = useFeatureGate('drawings', () => navigation.navigate('Drawings', { designId }));

  return (
    <BottomBar variant="toolbar">
      <BarButton
        icon="plus-circle"
        label="Add"
        isActive={!isReadOnly}
        isDisabled={isReadOnly}
        onPress={() => openSheet({ kind: 'catalog' })}
      />
      <BarButton
        icon="palette-swatch-outline"
        label="Finishes"
        isDisabled={isReadOnly}
        onPress={() => openSheet({ kind: 'section', tab: 'finishes' })}
      />
      <BarButton
        icon="creation-outline"
        label="Ask"
        isDisabled={isReadOnly}
        isLocked={ask.isLocked}
        onPress={ask.requestFeature}
      />
      <BarButton icon="cube-scan" label="Visualize" isLocked={visualize.isLocked} onPress={visualize.requestFeature} />
      <BarButton icon="ruler-square" label="Plans" isLocked={drawings.isLocked} onPress={drawings.requestFeature} />
      <BarButton icon="receipt-text-outline" label="Quote" onPress={() => navigation.navigate('Quote', { designId })} />
    </BottomBar>
  );
}
