import type { Language } from './primitives';

/** Settings that apply before unlocking, and are therefore stored unencrypted. */
export interface Preferences {
  language: Language | 'system';
  theme: 'light' | 'dark' | 'system';
  /** The time in the background or without a touch after which the app locks. */
  autoLockSeconds: number;
  isPrivacyMode: boolean;
}
