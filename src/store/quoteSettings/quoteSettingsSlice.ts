import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../services/storage';
import type { RequestError } from '../http/requestError';
import { entryStored, retryRequested } from '../saveQueue/saveQueueSlice';
import { createPendingEditStorage, type PendingEdit } from './pendingEdit';

/** A rejected edit stays on the phone, but is not resent until something that the server checks has changed. */
export type EditFailure = { error: RequestError; failureCount: number; isRejected: boolean };

type QuoteSettingsState = {
  editsByDesignId: Record<string, PendingEdit>;
  failuresByDesignId: Partial<Record<string, EditFailure>>;
};

const INITIAL_STATE: QuoteSettingsState = { editsByDesignId: {}, failuresByDesignId: {} };

export const quoteSettingsSlice = createSlice({
  name: 'quoteSettings',
  initialState: INITIAL_STATE,
  reducers: {
    editChanged: (state, { payload: edit }: PayloadAction<PendingEdit>) => {
      state.editsByDesignId[edit.designId] = edit;
      delete state.failuresByDesignId[edit.designId];
    },
    editRemoved: (state, { payload: designId }: PayloadAction<string>) => {
      delete state.editsByDesignId[designId];
      delete state.failuresByDesignId[designId];
    },
    editFailed: (state, { payload }: PayloadAction<{ designId: string; failure: EditFailure }>) => {
      state.failuresByDesignId[payload.designId] = payload.failure;
    },
  },
  // A new version can make a rejected edit acceptable.
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(entryStored, retryRequested), state => {
      state.failuresByDesignId = {};
    }),
  selectors: {
    selectPendingEdits: state => state.editsByDesignId,
    selectPendingEdit: (state, designId: string): PendingEdit | undefined => state.editsByDesignId[designId],
    selectHasRejectedEdit: state => Object.values(state.failuresByDesignId).some(failure => failure?.isRejected),
    selectEditFailure: (state, designId: string) => state.failuresByDesignId[designId],
  },
});

export const { editChanged, editRemoved, editFailed } = quoteSettingsSlice.actions;
export const { selectPendingEdits, selectPendingEdit, selectHasRejectedEdit, selectEditFailure } =
  quoteSettingsSlice.selectors;

export function loadQuoteSettingsState(storage: KeyValueStorage): QuoteSettingsState {
  const edits = createPendingEditStorage(storage).readRecords();
  return { ...INITIAL_STATE, editsByDesignId: Object.fromEntries(edits.map(edit => [edit.designId, edit])) };
}
