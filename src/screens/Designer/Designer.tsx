import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SaveErrorBanner } from '../../components/design/SaveErrorBanner';
import { Screen } from '../../components/Screen';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { DesignerHeader } from './DesignerHeader';
import { DesignerSheets } from './DesignerSheets';
import { DraftConflictDialog } from './DraftConflictDialog';
import { EditingPanel } from './panel/EditingPanel';
import { PanelSlot } from './panel/PanelSlot';
import { SUMMARY_HEIGHT } from './scene/DesignSummary';
import { LockNotice } from './scene/LockNotice';
import { SceneArea } from './scene/SceneArea';
import { SceneControls } from './scene/SceneControls';
import { SidePanel } from './side/SidePanel';
import { useEditLock } from './useEditLock';
import { useWorkspace } from './useWorkspace';

type DesignerProps = { designId: string; onOpenCopy: (designId: string) => void };

export function Designer({ designId, onOpenCopy }: DesignerProps) {
  const { isReadOnly, holderName } = useEditLock(designId);
  const workspace = useWorkspace(designId, isReadOnly);
  const isLandscape = useIsLandscapeWindow();
  const [sheetHeight, setSheetHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(useWindowDimensions().height);

  return (
    <Screen background="scene" isFullWidth header={<DesignerHeader workspace={workspace} />}>
      <View
        onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        style={[styles.body, isLandscape && styles.landscapeBody]}
      >
        <SceneArea workspace={workspace}>
          {isReadOnly && <LockNotice designId={designId} holderName={holderName} onDuplicated={onOpenCopy} />}
          {!isReadOnly && workspace.sheet?.kind !== 'ask' && <SceneControls workspace={workspace} />}
          <SaveErrorBanner designId={designId} onSavedAsNew={onOpenCopy} />
        </SceneArea>
        {isLandscape ? (
          <SidePanel workspace={workspace} isCovered={sheetHeight > 0} />
        ) : (
          <PanelSlot sheetHeight={sheetHeight}>
            <EditingPanel workspace={workspace} />
          </PanelSlot>
        )}
      </View>
      <DesignerSheets workspace={workspace} maxHeight={bodyHeight - SUMMARY_HEIGHT} onHeightChange={setSheetHeight} />
      <DraftConflictDialog designId={designId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard of a small phone the panel overflows at its top, which keeps its text field in view.
  body: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  landscapeBody: { flexDirection: 'row' },
});
