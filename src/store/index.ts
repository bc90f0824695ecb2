import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AppContext } from '../services/context';
import { baseApi } from './api/baseApi';
import { lockSlice } from './slices/lockSlice';
import { networkSlice } from './slices/networkSlice';
import { preferencesSlice } from './slices/preferencesSlice';
import { refreshSlice } from './slices/refreshSlice';

const rootReducer = combineSlices(baseApi, lockSlice, networkSlice, preferencesSlice, refreshSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  AppContext,
  UnknownAction
>;

export function createStore(context: AppContext): Store<RootState> {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks would traverse every loaded page of transactions on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
