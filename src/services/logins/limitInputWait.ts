import { KontorError } from '../../domain/errors';

const INPUT_TIMEOUT_MS = 5 * 60_000;

/** A bank dialog suspends auto-lock, so it must not wait for the user's `input` without end. */
export function limitInputWait<Value>(input: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new KontorError('logins.inputTimeout', `no input within ${INPUT_TIMEOUT_MS} ms`)),
      INPUT_TIMEOUT_MS,
    );
    input.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
