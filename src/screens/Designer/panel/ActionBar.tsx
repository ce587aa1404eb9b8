import { BarButton } from '../../../components/BarButton';
import { BottomBar } from '../../../components/BottomBar';
import { useFeatureGate } from '../../../hooks/useFeatureGate';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { captureDraftPreview } from '../../../store/thumbnails/captureDraftPreview';
import type { ControlsProps } from '../useWorkspaceControls';

export function ActionBar({ controls: { editor, openSheet, viewRef } }: ControlsProps) {
  const { designId, isReadOnly } = editor;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const ask = useFeatureGate('ask', () => openSheet({ kind: 'ask' }));
  const visualize = useFeatureGate('augmentedReality', () => navigation.navigate('Visualize', { designId }));
  const drawings = useFeatureGate('drawings', () => navigation.navigate('Drawings', { designId }));

  function openQuote(): void {
    void dispatch(captureDraftPreview(designId, viewRef.current?.captureThumbnail));
    navigation.navigate('Quote', { designId });
  }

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
      <BarButton icon="receipt-text-outline" label="Quote" onPress={openQuote} />
    </BottomBar>
  );
}
