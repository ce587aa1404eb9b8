import { createSlice, prepareAutoBatched, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { EMPTY_HISTORY, type EditHistory } from './editHistory';

type HistoryChange = { designId: string; history: EditHistory };

/** The edit history of each open design, by id. The working spec itself is the design's draft. */
const INITIAL_STATE: Partial<Record<string, EditHistory>> = {};

export const workingDesignSlice = createSlice({
  name: 'workingDesign',
  initialState: INITIAL_STATE,
  reducers: {
    historyChanged: {
      // Subscribers are notified together with the change of the draft that follows, so an edit runs each selector once.
      prepare: prepareAutoBatched<HistoryChange>(),
      reducer: (state, { payload }: PayloadAction<HistoryChange>) => {
        state[payload.designId] = payload.history;
      },
    },
    historyCleared: (state, { payload: designId }: PayloadAction<string>) => {
      delete state[designId];
    },
  },
  selectors: { selectHistory: (state, designId: string) => state[designId] ?? EMPTY_HISTORY },
});

export const { historyChanged, historyCleared } = workingDesignSlice.actions;
export const { selectHistory } = workingDesignSlice.selectors;

export function selectCanUndo(state: RootState, designId: string): boolean {
  return selectHistory(state, designId).undoStack.length > 0;
}

export function selectCanRedo(state: RootState, designId: string): boolean {
  return selectHistory(state, designId).redoStack.length > 0;
}
