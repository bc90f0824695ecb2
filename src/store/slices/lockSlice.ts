import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type LockStatus = 'starting' | 'firstRun' | 'locked' | 'lockedByUser' | 'unlocked';

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { status: 'starting' as LockStatus },
  reducers: {
    setLockStatus(state, action: PayloadAction<LockStatus>) {
      state.status = action.payload;
    },
  },
});

export const { setLockStatus } = lockSlice.actions;
