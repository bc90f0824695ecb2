import type { Timestamp } from '../types/primitives';

export interface Clock {
  getTimestamp(): Timestamp;
  sleep(durationMs: number): Promise<void>;
}

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  sleep: durationMs => new Promise(resolve => setTimeout(resolve, durationMs)),
};
