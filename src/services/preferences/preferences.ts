import type { KeyValueStore } from '../../platform/keyValueStore';
import type { Preferences } from '../../types/preferences';
import type { Language } from '../../types/primitives';

const STORAGE_KEY = 'preferences';

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'system',
  theme: 'system',
  autoLockSeconds: 300,
  isPrivacyMode: false,
};

export async function loadPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const json = await keyValueStore.getItem(STORAGE_KEY);
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(json ?? '{}') };
}

export function savePreferences(
  keyValueStore: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageTag: string,
): Language {
  if (preference !== 'system') {
    return preference;
  }
  return deviceLanguageTag.startsWith('de') ? 'de' : 'en';
}
