/** Noon on Thursday, 18 March 2027, in the local time zone. */
const DEFAULT_TIME = '2027-03-18T12:00:00';

/** Stands still, except that `sleep` and `advance` move it forward at once. */
export function createFakeClock(startTime = DEFAULT_TIME) {
  let timestamp = new Date(startTime).getTime();
  return {
    getTimestamp: () => timestamp,
    advance(durationMs) {
      timestamp += durationMs;
    },
    async sleep(durationMs) {
      timestamp += durationMs;
      await new Promise(resolve => setTimeout(resolve, 0));
    },
  };
}
