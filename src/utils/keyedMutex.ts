export interface KeyedMutex {
  /** Starts `work` once all earlier work with the same `key` has settled. */
  runExclusively<Result>(key: string, work: () => Promise<Result>): Promise<Result>;
}

export function createKeyedMutex(): KeyedMutex {
  const queueTails = new Map<string, Promise<void>>();
  return {
    runExclusively(key, work) {
      const result = Promise.resolve(queueTails.get(key)).then(work);
      queueTails.set(
        key,
        Promise.allSettled([result]).then(() => {}),
      );
      return result;
    },
  };
}
