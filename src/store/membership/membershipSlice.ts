import { createSlice, isRejectedWithValue } from '@reduxjs/toolkit';
import { hasErrorCode } from '../http/requestError';

export const membershipSlice = createSlice({
  name: 'membership',
  initialState: { teamNotFoundCount: 0 },
  reducers: {},
  extraReducers: builder => {
    builder.addMatcher(isRejectedWithValue, (state, { payload: error }) => {
      if (hasErrorCode(error, 'teamNotFound')) {
        state.teamNotFoundCount += 1;
      }
    });
  },
  selectors: { selectTeamNotFoundCount: state => state.teamNotFoundCount },
});

export const { selectTeamNotFoundCount } = membershipSlice.selectors;
