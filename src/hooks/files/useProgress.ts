import { useState } from 'react';
import type { ProgressOptions } from '../../formats/progress';

export interface Progress {
  /** From 0 to 1; `null` while no work is running. */
  fraction: number | null;
  trackProgress<Result>(work: (options: ProgressOptions) => Promise<Result>): Promise<Result>;
}

export function useProgress(): Progress {
  const [percent, setPercent] = useState<number | null>(null);
  return {
    fraction: percent === null ? null : percent / 100,
    async trackProgress(work) {
      setPercent(0);
      try {
        // Whole percentages limit the number of renders.
        return await work({ onProgress: fraction => setPercent(Math.floor(fraction * 100)) });
      } finally {
        setPercent(null);
      }
    },
  };
}
