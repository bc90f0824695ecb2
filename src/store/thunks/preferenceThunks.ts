import type { AppThunk } from '..';
import { savePreferences } from '../../services/preferences/preferences';
import type { Preferences } from '../../types/preferences';
import { mergePreferences } from '../slices/preferencesSlice';

export function changePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { keyValueStore }) => {
    dispatch(mergePreferences(changes));
    return savePreferences(keyValueStore, getState().preferences);
  };
}
