import { hasErrorCode, KontorError } from '../../domain/errors';
import type { AppServices } from '../../platform/appServices';
import type { Timestamp } from '../../types/primitives';

type LockoutServices = Pick<AppServices, 'keyValueStore' | 'clock'>;

interface FailureRecord {
  failureCount: number;
  lastFailureAt: Timestamp;
}

const STORAGE_KEY = 'unlockFailures';
const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 30_000;

async function loadFailures({ keyValueStore }: LockoutServices): Promise<FailureRecord> {
  const json = await keyValueStore.getItem(STORAGE_KEY);
  return json ? JSON.parse(json) : { failureCount: 0, lastFailureAt: 0 };
}

function saveFailures(
  { keyValueStore, clock }: LockoutServices,
  failureCount: number,
): Promise<void> {
  const record: FailureRecord = { failureCount, lastFailureAt: clock.getTimestamp() };
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(record));
}

/** Never rejects, so that a full disk does not refuse the correct password. */
export async function clearFailures({ keyValueStore }: LockoutServices): Promise<void> {
  await Promise.allSettled([keyValueStore.removeItem(STORAGE_KEY)]);
}

/** Returns the seconds until the next password attempt is allowed, or 0. */
export async function getLockoutSeconds(services: LockoutServices): Promise<number> {
  const { failureCount, lastFailureAt } = await loadFailures(services);
  if (failureCount < MAX_FAILURE_COUNT) {
    return 0;
  }
  const elapsedMs = services.clock.getTimestamp() - lastFailureAt;
  if (elapsedMs < 0) {
    // The clock was set back. Restart the lockout instead of extending it by the difference.
    await saveFailures(services, failureCount);
    return LOCKOUT_MS / 1000;
  }
  return Math.max(0, Math.ceil((LOCKOUT_MS - elapsedMs) / 1000));
}

/** Runs `attempt` unless input is locked, and counts a rejection with `unlock.wrongPassword`. */
export async function limitPasswordAttempts<Result>(
  services: LockoutServices,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const secondCount = await getLockoutSeconds(services);
  if (secondCount > 0) {
    throw new KontorError('unlock.lockedOut', `locked out for ${secondCount} s`, { secondCount });
  }
  try {
    const result = await attempt();
    await clearFailures(services);
    return result;
  } catch (error) {
    if (hasErrorCode(error, 'unlock.wrongPassword')) {
      const { failureCount } = await loadFailures(services);
      await saveFailures(services, failureCount + 1);
    }
    throw error;
  }
}
