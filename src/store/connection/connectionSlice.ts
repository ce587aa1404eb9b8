import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    networkChanged: (state, action: PayloadAction<{ hasNetwork: boolean }>) => {
      state.hasNetwork = action.payload.hasNetwork;
      // A request that failed on the previous network says nothing about this one.
      state.isServerReachable = true;
    },
    requestSettled: (state, action: PayloadAction<{ isServerReachable: boolean }>) => {
      state.isServerReachable = action.payload.isServerReachable;
    },
  },
  selectors: {
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
    selectIsServerUnresponsive: state => state.hasNetwork && !state.isServerReachable,
  },
});

export const { networkChanged, requestSettled } = connectionSlice.actions;
export const { selectIsOnline, selectIsServerUnresponsive } = connectionSlice.selectors;
