import { useIsFocused } from '@react-navigation/native';
import { useCatalog } from '../../../hooks/useCatalog';
import type { Insets } from '../../../scene/camera/types';
import type { DragHandlers, DragPosition, DragTarget, KitchenSelection } from '../../../scene/interaction/types';
import { KitchenView } from '../../../scene/view/KitchenView';
import { createMoveStep } from '../drag/steps';
import { useDragState } from '../drag/useDragState';
import { findPart } from '../parts';
import { useWorkspace, type Workspace } from '../useWorkspace';
import type { ControlsProps } from '../useWorkspaceControls';
import { useThumbnailBackfill } from './useThumbnailBackfill';

type DesignerSceneProps = ControlsProps & { insets: Partial<Insets> };

export function DesignerScene({ controls, insets }: DesignerSceneProps) {
  const workspace = useWorkspace(controls);
  const { editor, selection, drag, viewRef, proposedSpec } = workspace;
  const catalog = useCatalog();
  const isFocused = useIsFocused();
  const dragState = useDragState(drag);
  const reportSceneReady = useThumbnailBackfill(workspace);

  const previewMove = (target: DragTarget, position?: DragPosition) => {
    const part = findPart(editor.spec, target, catalog);
    if (part) {
      drag.updateDrag(createMoveStep(part, position ?? { offsetIn: part.box.minX }));
    }
  };
  const dragHandlers: DragHandlers = {
    onStart(target) {
      selection.selectTarget(target);
      previewMove(target);
    },
    onMove: previewMove,
    onEnd: () => drag.endDrag({ isReleased: true }),
    onCancel: () => drag.endDrag({ isReleased: false }),
  };

  return (
    <KitchenView
      ref={viewRef}
      spec={proposedSpec ?? editor.spec}
      catalog={catalog}
      insets={insets}
      isPaused={!isFocused}
      selection={getHighlight(workspace)}
      dragPreview={dragState}
      dragHandlers={editor.isReadOnly || proposedSpec ? undefined : dragHandlers}
      onSelect={selection.selectTarget}
      onReady={reportSceneReady}
    />
  );
}

/** Nothing is outlined while the user judges finishes or a proposed design. */
function getHighlight({ selection, sheet }: Workspace): KitchenSelection | null {
  if (sheet?.kind === 'section') {
    return sheet.tab === 'size' ? { kind: 'section', sectionId: selection.section.id } : null;
  }
  return sheet?.kind === 'ask' ? null : selection.target;
}
