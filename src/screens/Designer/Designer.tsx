import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SaveErrorBanner } from '../../components/design/SaveErrorBanner';
import { Screen } from '../../components/Screen';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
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
import { useWorkspaceControls } from './useWorkspaceControls';

type DesignerProps = { designId: string; onOpenCopy: (designId: string) => void };

export function Designer({ designId, onOpenCopy }: DesignerProps) {
  const { isReadOnly, holderName } = useEditLock(designId);
  const controls = useWorkspaceControls(designId, isReadOnly);
  const { sheetHeight } = controls;
  const isLandscape = useIsLandscapeWindow();
  const [bodyHeight, setBodyHeight] = useState(useWindowDimensions().height);

  const header = (
    <>
      <DesignerHeader controls={controls} />
      <SaveErrorBanner designId={designId} onSavedAsNew={onOpenCopy} style={styles.saveError} />
    </>
  );

  return (
    <Screen background="scene" isFullWidth header={header}>
      <View
        onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
        style={[styles.body, isLandscape && styles.landscapeBody]}
      >
        <SceneArea controls={controls}>
          {isReadOnly && <LockNotice designId={designId} holderName={holderName} onDuplicated={onOpenCopy} />}
          {!isReadOnly && controls.sheet?.kind !== 'ask' && <SceneControls controls={controls} />}
        </SceneArea>
        {isLandscape ? (
          <SidePanel controls={controls} isCovered={sheetHeight > 0} />
        ) : (
          <PanelSlot sheetHeight={sheetHeight}>
            <EditingPanel controls={controls} />
          </PanelSlot>
        )}
      </View>
      <DesignerSheets controls={controls} maxHeight={bodyHeight - SUMMARY_HEIGHT} />
      <DraftConflictDialog designId={designId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Above the keyboard of a small phone the panel overflows at its top, which keeps its text field in view.
  body: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  saveError: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.xsmall },
  landscapeBody: { flexDirection: 'row' },
});
