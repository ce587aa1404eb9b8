import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/storage';
import { createDraftStorage, type Draft } from './draft';

type DraftsState = {
  byDesignId: Partial<Record<string, Draft>>;
  /** The designs whose draft has changed since it was last written to the device. */
  dirtyDesignIds: Record<string, true>;
};

const INITIAL_STATE: DraftsState = { byDesignId: {}, dirtyDesignIds: {} };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: INITIAL_STATE,
  reducers: {
    draftChanged: (state, { payload: draft }: PayloadAction<Draft>) => {
      state.byDesignId[draft.designId] = draft;
      state.dirtyDesignIds[draft.designId] = true;
    },
    draftWritten: (state, { payload: draft }: PayloadAction<Draft>) => {
      state.byDesignId[draft.designId] = draft;
      delete state.dirtyDesignIds[draft.designId];
    },
    draftRemoved: (state, { payload: designId }: PayloadAction<string>) => {
      delete state.byDesignId[designId];
      delete state.dirtyDesignIds[designId];
    },
  },
  selectors: {
    selectDraftsByDesignId: state => state.byDesignId,
    selectDraft: (state, designId: string) => state.byDesignId[designId],
    selectDirtyDrafts: state => Object.keys(state.dirtyDesignIds).flatMap(designId => state.byDesignId[designId] ?? []),
  },
});

export const { draftChanged, draftWritten, draftRemoved } = draftsSlice.actions;
export const { selectDraftsByDesignId, selectDraft, selectDirtyDrafts } = draftsSlice.selectors;

export function loadDraftsState(storage: KeyValueStorage): DraftsState {
  const drafts = createDraftStorage(storage).readRecords();
  return { ...INITIAL_STATE, byDesignId: Object.fromEntries(drafts.map(draft => [draft.designId, draft])) };
}
