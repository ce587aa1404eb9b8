import type { DesignSpec } from '@patiowright/core';
import { useCatalog } from '../../hooks/useCatalog';
import { selectWorkingSpec } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';
import type { DesignEditor } from './useDesignEditor';
import { useDesignField } from './useDesignField';
import { resolveSelection, type Selection } from './useSelection';
import type { WorkspaceControls } from './useWorkspaceControls';

/** The controls, together with the working design and its selected section and part. */
export type Workspace = WorkspaceControls & { editor: DesignEditor; selection: Selection };

export type WorkspaceProps = { workspace: Workspace };

/** Re-renders the caller on every edit, so only a component that shows the design calls it. */
export function useWorkspace(controls: WorkspaceControls): Workspace {
  return useWorkspaceWithSpec(controls, useDesignField(controls.editor.designId, 'spec'));
}

/** Like `useWorkspace`, except that the caller keeps its last design while a sheet covers the panel. */
export function usePanelWorkspace(controls: WorkspaceControls): Workspace {
  const spec = useAppSelector(
    state => selectWorkingSpec(state, controls.editor.designId),
    (previousSpec, nextSpec) => previousSpec === nextSpec || controls.sheetHeight > 0,
  );
  return useWorkspaceWithSpec(controls, spec);
}

function useWorkspaceWithSpec(controls: WorkspaceControls, spec: DesignSpec): Workspace {
  const { editor, selection } = controls;
  const catalog = useCatalog();
  return {
    ...controls,
    editor: { ...editor, spec },
    selection: { ...selection, ...resolveSelection(selection, spec, catalog) },
  };
}
