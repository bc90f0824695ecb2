import { fromHex, toHex } from '@exodus/bytes/hex.js';
import type { Biometrics } from '../../../src/platform/biometrics';
import type { BiometricPrompt, Keystore } from '../../../src/platform/keystore';
import { showBrowserDialog } from './browserDialog';

const STORAGE_KEY = 'preview.biometricKey';

/** Stands in for the system's prompt. Resolves to `true` if the user simulates a match. */
async function showPrompt({ title, cancelLabel }: BiometricPrompt): Promise<boolean> {
  return (await showBrowserDialog(title, ['Simulate Face ID'], cancelLabel)) !== null;
}

export const fakeBiometrics: Biometrics = { getBiometryType: async () => 'faceId' };

/** If `skipsFirstPrompt` is set, the first request for the key succeeds without a prompt. */
export function createFakeKeystore(skipsFirstPrompt: boolean): Keystore {
  let isPromptSkipped = skipsFirstPrompt;
  return {
    hasKey: async () => localStorage.getItem(STORAGE_KEY) !== null,
    saveKey: async key => localStorage.setItem(STORAGE_KEY, toHex(key)),
    removeKey: async () => localStorage.removeItem(STORAGE_KEY),

    async loadKey(prompt) {
      const hexKey = localStorage.getItem(STORAGE_KEY);
      const isMatch = isPromptSkipped || (await showPrompt(prompt));
      isPromptSkipped = false;
      return hexKey && isMatch ? fromHex(hexKey) : null;
    },
  };
}
