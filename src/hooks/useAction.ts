import { useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { hasErrorCode } from '../domain/errors';
import { useErrorMessage } from './useErrorMessage';
import { useAppContext } from './usePlatform';

const ERROR_TOAST_MS = 7000;

export interface Action<Arguments extends unknown[] = []> {
  /** Never rejects. Does nothing while a previous call is running, so a double tap acts once. */
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

export function showSuccessToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_TOAST_MS });
}

/** Wraps what a tap starts. A failure other than `common.cancelled` goes to `showError`. */
export function useAction<Arguments extends unknown[]>(
  work: (...args: Arguments) => Promise<unknown>,
  showError: (message: string, error: unknown) => void = showErrorToast,
): Action<Arguments> {
  const { log } = useAppContext();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, which state alone would not notice.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await work(...args);
    } catch (error) {
      if (!hasErrorCode(error, 'common.cancelled')) {
        log.recordError('action', error);
        showError(getErrorMessage(error), error);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
