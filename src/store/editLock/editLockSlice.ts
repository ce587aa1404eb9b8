import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The designs whose lock this phone may hold, by id. An `unused` lock is released once its design's queue is empty. */
const INITIAL_STATE: Record<string, 'inUse' | 'unused'> = {};

export const editLockSlice = createSlice({
  name: 'editLocks',
  initialState: INITIAL_STATE,
  reducers: {
    editingStarted: (state, { payload: designId }: PayloadAction<string>) => {
      state[designId] = 'inUse';
    },
    editingEnded: (state, { payload: designId }: PayloadAction<string>) => {
      state[designId] = 'unused';
    },
    lockReleaseStarted: (state, { payload: designId }: PayloadAction<string>) => {
      delete state[designId];
    },
  },
  selectors: { selectEditLocks: state => state },
});

export const { editingStarted, editingEnded, lockReleaseStarted } = editLockSlice.actions;
export const { selectEditLocks } = editLockSlice.selectors;
