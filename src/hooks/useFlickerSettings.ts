import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useAppContext } from './usePlatform';

const STORAGE_KEY = 'flickerSettings';

const settingsSchema = z.object({ width: z.number().positive(), frameRate: z.number().positive() });

export type FlickerSettings = z.infer<typeof settingsSchema>;

const DEFAULT_SETTINGS: FlickerSettings = { width: 280, frameRate: 10 };

/** Remembers the size and speed that fit the user's generator. A storage failure is harmless. */
export function useFlickerSettings(): [FlickerSettings, (settings: FlickerSettings) => void] {
  const { keyValueStore } = useAppContext();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);

  useEffect(() => {
    keyValueStore
      .getItem(STORAGE_KEY)
      .then(json => json !== null && setSettings(settingsSchema.parse(JSON.parse(json))))
      .catch(() => {});
  }, [keyValueStore]);

  function saveSettings(newSettings: FlickerSettings): void {
    setSettings(newSettings);
    keyValueStore.setItem(STORAGE_KEY, JSON.stringify(newSettings)).catch(() => {});
  }

  return [settings, saveSettings];
}
