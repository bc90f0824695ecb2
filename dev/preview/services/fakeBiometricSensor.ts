import { fromHex, toHex } from '@exodus/bytes/hex.js';
import type { Biometrics } from '../../../src/platform/biometrics';
import type { BiometricPrompt, Keystore } from '../../../src/platform/keystore';

const STORAGE_KEY = 'preview.biometricKey';

/** Stands in for the system's prompt. Resolves to `true` if the user simulates a match. */
function showPrompt({ title, cancelLabel }: BiometricPrompt): Promise<boolean> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const createButton = (textContent: string, returnValue: string): HTMLElement =>
    Object.assign(document.createElement('button'), {
      textContent,
      onclick: () => dialog.close(returnValue),
    });
  dialog.append(
    title,
    createButton('Simulate Face ID', 'match'),
    createButton(cancelLabel, 'cancel'),
  );
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'match');
    });
  });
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
