import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { lockApp } from '../store/thunks/vaultThunks';
import { useAppContext } from './usePlatform';
import { useAppDispatch, useAppSelector } from './useStore';

const CHECK_INTERVAL_MS = 1000;

/** In the foreground the user needs time to read, however short the chosen delay is. */
const MIN_FOREGROUND_SECONDS = 120;
/** Timers stop in the background, so a suspension that began before would otherwise never end. */
const MAX_SUSPENSION_SECONDS = 600;

/**
 * Locks the app after the chosen delay without activity. Returns a responder handler that records
 * a touch without claiming it.
 */
export function useAutoLock(): () => false {
  const { clock, session } = useAppContext();
  const dispatch = useAppDispatch();
  const delaySeconds = useAppSelector(state => state.preferences.autoLockSeconds);
  const lastActivityRef = useRef(clock.getTimestamp());

  useEffect(() => {
    let isInBackground = false;
    let wasSuspended = false;

    function lockIfIdle(): void {
      // A picker's result can arrive before the app is reported active, so the check after a
      // suspension still counts as activity.
      const isSuspended = wasSuspended || session.isAutoLockSuspended();
      wasSuspended = session.isAutoLockSuspended();
      const minimumSeconds = isInBackground ? 0 : MIN_FOREGROUND_SECONDS;
      const limitSeconds = Math.max(
        delaySeconds,
        isSuspended ? MAX_SUSPENSION_SECONDS : minimumSeconds,
      );
      // The magnitude also catches a clock that was set back.
      if (Math.abs(clock.getTimestamp() - lastActivityRef.current) >= limitSeconds * 1000) {
        dispatch(lockApp());
      } else if (isSuspended) {
        lastActivityRef.current = clock.getTimestamp();
      }
    }

    // Timers stop in the background, so the return to the foreground is checked too.
    const subscription = AppState.addEventListener('change', appState => {
      isInBackground ||= appState === 'background';
      lockIfIdle();
      isInBackground &&= appState !== 'active';
    });
    const timer = setInterval(lockIfIdle, CHECK_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [clock, delaySeconds, dispatch, session]);

  return () => {
    lastActivityRef.current = clock.getTimestamp();
    return false;
  };
}
