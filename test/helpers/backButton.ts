import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Returns a function that presses Android's back button and reports whether it was consumed. */
export function mockBackButton() {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].reverse().some(listener => listener()));
}
