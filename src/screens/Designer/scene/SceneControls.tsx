import { StyleSheet } from 'react-native';
import { FloatingPill } from '../../../components/FloatingPill';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useAppSelector } from '../../../store/hooks';
import { selectCanRedo, selectCanUndo } from '../../../store/workingDesign/workingDesignSlice';
import type { ControlsProps } from '../useWorkspaceControls';

export function SceneControls({ controls: { editor, openSheet } }: ControlsProps) {
  const canUndo = useAppSelector(state => selectCanUndo(state, editor.designId));
  const canRedo = useAppSelector(state => selectCanRedo(state, editor.designId));
  return (
    <Row justify="space-between" style={styles.row}>
      <FloatingPill>
        <IconButton icon="undo" label="Undo last change" isDisabled={!canUndo} onPress={editor.undoEdit} />
        <IconButton icon="redo" label="Redo" isDisabled={!canRedo} onPress={editor.redoEdit} />
      </FloatingPill>
      <FloatingPill>
        <IconButton icon="image-filter-center-focus" label="Views" onPress={() => openSheet({ kind: 'viewMenu' })} />
        <IconButton icon="dots-horizontal" label="Design options" onPress={() => openSheet({ kind: 'designMenu' })} />
      </FloatingPill>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { pointerEvents: 'box-none' } });
