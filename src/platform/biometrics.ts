export type BiometryType = 'faceId' | 'touchId' | 'biometrics';

export interface Biometrics {
  /** Returns `null` if the phone has no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
}
