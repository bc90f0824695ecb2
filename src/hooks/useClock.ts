import { useEffect, useState } from 'react';
import { getLocalDate } from '../domain/dates';
import type { IsoDate, Timestamp } from '../types/primitives';
import { useAppContext } from './usePlatform';

export function useToday(): IsoDate {
  return getLocalDate(useAppContext().clock.getTimestamp());
}

/** Returns the current time, and re-renders every `intervalMs`. */
export function useTimestamp(intervalMs: number): Timestamp {
  const { clock } = useAppContext();
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);
  useEffect(() => {
    const timer = setInterval(() => setTimestamp(clock.getTimestamp()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return timestamp;
}
