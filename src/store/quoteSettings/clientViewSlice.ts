import { createSlice } from '@reduxjs/toolkit';
import { CLIENT_VIEW_STORAGE_KEY } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import type { AppThunk } from '../createAppStore';

/** Outlasts the quote's screen and the app's process, so that reopening either does not reveal the markup. */
export const clientViewSlice = createSlice({
  name: 'clientView',
  initialState: { isOn: false },
  reducers: { clientViewToggled: state => ({ isOn: !state.isOn }) },
  selectors: { selectIsClientView: state => state.isOn },
});

export const { selectIsClientView } = clientViewSlice.selectors;

export function loadClientViewState(storage: KeyValueStorage): { isOn: boolean } {
  return { isOn: storage.getString(CLIENT_VIEW_STORAGE_KEY) === 'true' };
}

export function toggleClientView(): AppThunk {
  return (dispatch, getState, { storage }) => {
    dispatch(clientViewSlice.actions.clientViewToggled());
    try {
      storage.set(CLIENT_VIEW_STORAGE_KEY, String(selectIsClientView(getState())));
    } catch {
      // On a full device the setting still applies until the next launch.
    }
  };
}
