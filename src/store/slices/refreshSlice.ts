import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BankRefresh } from '../../services/sync/refreshLogins';
import { setLockStatus } from './lockSlice';

const initialState: Partial<Record<string, BankRefresh>> = {};

/** The running or last refresh of each bank, by login ID. */
export const refreshSlice = createSlice({
  name: 'refresh',
  initialState,
  reducers: {
    setRefresh(state, action: PayloadAction<BankRefresh>) {
      state[action.payload.loginId] = action.payload;
    },
    clearRefresh(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
  extraReducers: builder => builder.addCase(setLockStatus, () => initialState),
});

export const { setRefresh, clearRefresh } = refreshSlice.actions;
