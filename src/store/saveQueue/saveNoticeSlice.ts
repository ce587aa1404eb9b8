import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SaveError } from '../drafts/draft';
import type { RequestError } from '../http/requestError';

/** An outcome of saving that the user must learn of, whichever screen is open. */
export type SaveNotice =
  | { type: 'conflictResolved'; designName: string; version: number }
  | { type: 'saveFailed'; designId: string; designName: string; error: SaveError }
  | { type: 'clientRejected'; clientName: string; error: RequestError };

const INITIAL_STATE: { latestNotice: SaveNotice | null } = { latestNotice: null };

export const saveNoticeSlice = createSlice({
  name: 'saveNotice',
  initialState: INITIAL_STATE,
  reducers: {
    noticePublished: (state, { payload: notice }: PayloadAction<SaveNotice>) => {
      state.latestNotice = notice;
    },
  },
  selectors: { selectLatestNotice: state => state.latestNotice },
});

export const { noticePublished } = saveNoticeSlice.actions;
export const { selectLatestNotice } = saveNoticeSlice.selectors;
