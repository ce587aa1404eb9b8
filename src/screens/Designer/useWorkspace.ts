import { useRef, useState, type RefObject } from 'react';
import type { KitchenViewHandle } from '../../scene/view/types';
import type { DragController, DragStep } from './drag/DragController';
import { useDragController } from './drag/useDragController';
import { useDesignEditor, type DesignEditor } from './useDesignEditor';
import { useDesignerSheet, type SheetControls } from './useDesignerSheet';
import { useSelection, type Selection } from './useSelection';

type ElevationHandle = Pick<KitchenViewHandle, 'findDropPosition'>;

/** The state that the Designer's parts share. It is a prop, because a context does not reach a sheet's portal. */
export type Workspace = SheetControls & {
  editor: DesignEditor;
  selection: Selection;
  drag: DragController;
  viewRef: RefObject<KitchenViewHandle | null>;
  elevationRef: RefObject<ElevationHandle | null>;
  isPanelCollapsed: boolean;
  setIsPanelCollapsed: (isCollapsed: boolean) => void;
  /** Places or moves a part, then selects it. Adding a product closes the catalog. */
  commitStep: (step: DragStep) => void;
};

export type WorkspaceProps = { workspace: Workspace };

export function useWorkspace(designId: string, isReadOnly: boolean): Workspace {
  const viewRef = useRef<KitchenViewHandle>(null);
  const elevationRef = useRef<ElevationHandle>(null);
  const editor = useDesignEditor(designId, isReadOnly);
  const selection = useSelection(editor.spec, viewRef);
  const sheetControls = useDesignerSheet(isReadOnly);
  const [isPanelCollapsed, setIsPanelCollapsed] = useState(false);

  const commitStep = ({ command, target }: DragStep) =>
    editor.applyEdit([command], {
      onApplied() {
        selection.selectTarget(target);
        if (command.type === 'addItem') {
          sheetControls.closeSheet();
        }
      },
    });
  const drag = useDragController(editor.spec, commitStep);

  return {
    ...sheetControls,
    editor,
    selection,
    drag,
    viewRef,
    elevationRef,
    isPanelCollapsed,
    setIsPanelCollapsed,
    commitStep,
  };
}
