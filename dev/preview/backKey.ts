import { BackHandler } from 'react-native';

type BackListener = () => boolean | null | undefined;

/** react-native-web has no back button. This makes Escape act as Android's. */
export function installBackKey(): void {
  const listeners = new Set<BackListener>();

  Object.assign(BackHandler, {
    addEventListener(_eventName: string, listener: BackListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });

  // An open Modal handles Escape itself and stops the event, as on Android.
  window.addEventListener('keyup', event => {
    if (event.key === 'Escape') {
      [...listeners].reverse().some(listener => listener());
    }
  });
}
