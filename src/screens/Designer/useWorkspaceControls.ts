import { useRef, useState, type RefObject } from 'react';
import type { KitchenViewHandle } from '../../scene/view/types';
import type { DragController, DragStep } from './drag/DragController';
import { useDragController } from './drag/useDragController';
import { useDesignEditor, type EditorControls } from './useDesignEditor';
import { useDesignerSheet, type SheetControls } from './useDesignerSheet';
import { usePanelCollapse } from './usePanelCollapse';
import { useSelection, type SelectionControls } from './useSelection';

type ElevationHandle = Pick<KitchenViewHandle, 'findDropPosition'>;

/**
 * The state and actions that the Designer's parts share, which an edit does not change. It is a prop, because a context
 * does not reach a sheet's portal.
 */
export type WorkspaceControls = SheetControls & {
  editor: EditorControls;
  selection: SelectionControls;
  drag: DragController;
  viewRef: RefObject<KitchenViewHandle | null>;
  elevationRef: RefObject<ElevationHandle | null>;
  /** The height of the docked sheet that covers the panel, or 0. */
  sheetHeight: number;
  setSheetHeight: (height: number) => void;
  isPanelCollapsed: boolean;
  setIsPanelCollapsed: (isCollapsed: boolean) => void;
  /** Places or moves a part, then selects it. Adding a product closes the catalog. */
  commitStep: (step: DragStep) => void;
};

export type ControlsProps = { controls: WorkspaceControls };

export function useWorkspaceControls(designId: string, isReadOnly: boolean): WorkspaceControls {
  const viewRef = useRef<KitchenViewHandle>(null);
  const elevationRef = useRef<ElevationHandle>(null);
  const editor = useDesignEditor(designId, isReadOnly);
  const selection = useSelection(designId, viewRef);
  const sheetControls = useDesignerSheet(isReadOnly);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isPanelCollapsed, setIsPanelCollapsed] = usePanelCollapse(designId);

  const commitStep = ({ command, target }: DragStep) =>
    editor.applyEdit([command], {
      onApplied() {
        selection.selectTarget(target);
        if (command.type === 'addItem') {
          sheetControls.closeSheet();
        }
      },
    });
  const drag = useDragController(designId, commitStep);

  return {
    ...sheetControls,
    editor,
    selection,
    drag,
    viewRef,
    elevationRef,
    sheetHeight,
    setSheetHeight,
    isPanelCollapsed,
    setIsPanelCollapsed,
    commitStep,
  };
}
