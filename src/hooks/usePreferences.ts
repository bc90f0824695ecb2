import { changePreferences } from '../store/thunks/preferenceThunks';
import type { Preferences } from '../types/preferences';
import { useAction } from './useAction';
import { useAppDispatch, useAppSelector } from './useStore';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const change = useAction((changes: Partial<Preferences>) => dispatch(changePreferences(changes)));
  return [useAppSelector(state => state.preferences), change.run];
}
