/** Translated texts of the system's biometric prompt. */
export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

/** Holds the database key in the secure keystore, readable only after biometric authentication. */
export interface Keystore {
  /** Does not prompt. */
  hasKey(): Promise<boolean>;
  /** Rejects with `common.cancelled` if the user dismisses the prompt. */
  saveKey(key: Uint8Array, prompt: BiometricPrompt): Promise<void>;
  /** Returns `null` if the user cancels, or if the enrolled biometrics have changed. */
  loadKey(prompt: BiometricPrompt): Promise<Uint8Array | null>;
  removeKey(): Promise<void>;
}
