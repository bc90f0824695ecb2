import type { AppThunk } from '..';
import type { BiometricPrompt } from '../../platform/keystore';
import { insertStarterData } from '../../services/categories/insertStarterData';
import { discardPrompts } from '../../services/context';
import { loadPreferences } from '../../services/preferences/preferences';
import { createVault } from '../../services/vault/createVault';
import { eraseVault } from '../../services/vault/eraseVault';
import { openVaultWithBiometrics, openVaultWithPassword } from '../../services/vault/openVault';
import { hasVault } from '../../services/vault/vaultKey';
import type { Language } from '../../types/primitives';
import { baseApi } from '../api/baseApi';
import { setLockStatus } from '../slices/lockSlice';
import { mergePreferences } from '../slices/preferencesSlice';

export function startApp(): AppThunk {
  return async (dispatch, _getState, context) => {
    dispatch(mergePreferences(await loadPreferences(context.keyValueStore)));
    dispatch(setLockStatus((await hasVault(context)) ? 'locked' : 'firstRun'));
  };
}

export function completeFirstRun(password: string, language: Language): AppThunk {
  return async (dispatch, _getState, context) => {
    await createVault(context, password, database => insertStarterData(database, language));
    dispatch(setLockStatus('unlocked'));
  };
}

export function enableBiometricUnlock(prompt: BiometricPrompt): AppThunk {
  return async (_dispatch, _getState, { keystore, session }) => {
    await session.suspendAutoLock(() => keystore.saveKey(session.getVault().key, prompt));
  };
}

export function unlockWithPassword(password: string): AppThunk {
  return async (dispatch, _getState, context) => {
    await openVaultWithPassword(context, password);
    dispatch(setLockStatus('unlocked'));
  };
}

export function unlockWithBiometrics(prompt: BiometricPrompt): AppThunk {
  return async (dispatch, _getState, context) => {
    if (await openVaultWithBiometrics(context, prompt)) {
      dispatch(setLockStatus('unlocked'));
    }
  };
}

export function lockApp(status: 'locked' | 'lockedByUser' = 'locked'): AppThunk {
  return async (dispatch, _getState, context) => {
    dispatch(setLockStatus(status));
    discardPrompts(context);
    await context.session.closeVault();
    dispatch(baseApi.util.resetApiState());
  };
}

export function eraseAllData(): AppThunk {
  return async (dispatch, _getState, context) => {
    discardPrompts(context);
    await eraseVault(context);
    dispatch(setLockStatus('firstRun'));
    dispatch(baseApi.util.resetApiState());
  };
}
