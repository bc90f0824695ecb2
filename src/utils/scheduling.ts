/** How long a loop may occupy the JavaScript thread before touches and renders get a turn. */
const TIME_SLICE_MS = 40;

export interface TimeSlicer {
  isSliceExpired(): boolean;
  /** Lets the event loop run, then starts a new slice. */
  yieldToEventLoop(): Promise<void>;
}

/** Keeps the UI responsive during a long loop: yield whenever the slice has expired. */
export function createTimeSlicer(): TimeSlicer {
  let deadline = Date.now() + TIME_SLICE_MS;
  return {
    isSliceExpired: () => Date.now() >= deadline,
    async yieldToEventLoop() {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      deadline = Date.now() + TIME_SLICE_MS;
    },
  };
}
