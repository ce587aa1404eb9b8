import { createSlice } from '@reduxjs/toolkit';

/** Kept in the store, so that a visit to the Designer does not reveal the markup when the quote opens again. */
export const clientViewSlice = createSlice({
  name: 'clientView',
  initialState: { isOn: false },
  reducers: { clientViewToggled: state => ({ isOn: !state.isOn }) },
  selectors: { selectIsClientView: state => state.isOn },
});

export const { clientViewToggled } = clientViewSlice.actions;
export const { selectIsClientView } = clientViewSlice.selectors;
