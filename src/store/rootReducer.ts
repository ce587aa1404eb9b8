import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api/api';
import { connectionSlice } from './connection/connectionSlice';

export const rootReducer = combineSlices(api, connectionSlice);

export type RootState = ReturnType<typeof rootReducer>;
