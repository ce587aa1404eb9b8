import { applyCommands, type CommandResult, type DesignCommand, type DesignSpec } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { selectCatalog } from '../api/catalogApi';
import type { AppThunk } from '../createAppStore';
import { selectLoadedDesign, selectWorkingSpec } from '../designs/designSelectors';
import { takeSnapshot } from '../designs/takeSnapshot';
import { draftChanged } from '../drafts/draftsSlice';
import { removeDraft } from '../drafts/draftThunks';
import { recordEdit, recordRedo, recordUndo, type EditHistory } from './editHistory';
import { historyChanged, selectHistory } from './workingDesignSlice';

type DesignEdit = {
  designId: string;
  commands: DesignCommand[];
  /** Consecutive edits with the same id are one undo step. */
  gestureId?: string;
};

/** Applies all of `commands` to the working spec, or none. */
export function applyDesignCommands({ designId, commands, gestureId }: DesignEdit): AppThunk<CommandResult> {
  return (dispatch, getState) => {
    const result = applyCommands(selectWorkingSpec(getState(), designId), commands, selectCatalog(getState()));
    if (result.ok) {
      dispatch(commitEdit(designId, result.spec, gestureId));
    }
    return result;
  };
}

/** Returns to the last save, as a step that can be undone. */
export function discardChanges(designId: string): AppThunk {
  return (dispatch, getState) => {
    const { savedSpec } = selectLoadedDesign(getState(), designId);
    if (savedSpec) {
      dispatch(commitEdit(designId, savedSpec));
    }
  };
}

export function undoEdit(designId: string): AppThunk {
  return (dispatch, getState) => {
    const history = selectHistory(getState(), designId);
    const spec = history.undoStack.at(-1);
    if (spec) {
      dispatch(setWorkingSpec(designId, spec, recordUndo(history, selectWorkingSpec(getState(), designId))));
    }
  };
}

export function redoEdit(designId: string): AppThunk {
  return (dispatch, getState) => {
    const history = selectHistory(getState(), designId);
    const spec = history.redoStack.at(-1);
    if (spec) {
      dispatch(setWorkingSpec(designId, spec, recordRedo(history, selectWorkingSpec(getState(), designId))));
    }
  };
}

function commitEdit(designId: string, spec: DesignSpec, gestureId?: string): AppThunk {
  return (dispatch, getState) => {
    const previousSpec = selectWorkingSpec(getState(), designId);
    const history = recordEdit(selectHistory(getState(), designId), { previousSpec, spec, gestureId });
    dispatch(setWorkingSpec(designId, spec, history));
  };
}

/** A design has a draft exactly while its working spec differs from its last save. */
function setWorkingSpec(designId: string, spec: DesignSpec, history: EditHistory): AppThunk {
  return (dispatch, getState) => {
    const { savedSpec, saveError } = selectLoadedDesign(getState(), designId);
    dispatch(historyChanged({ designId, history }));
    if (isEqual(spec, savedSpec)) {
      dispatch(removeDraft(designId));
    } else {
      dispatch(draftChanged({ ...takeSnapshot(getState(), designId), spec, saveError }));
    }
  };
}
