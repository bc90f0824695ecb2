import type { AppConfig } from '../src/config';
import type { Bank } from '../src/types/bank';

/** The server that delivers the bundle also exposes the development backend, under these paths. */
export const ENVIRONMENT_PATH = '/backend/environment';
export const FUNCTIONS_PATH = '/backend/functions';

/** With this query parameter, a preview without data fills itself from the fake bank. */
export const FILLED_PARAMETER = 'filled';
export const SAMPLE_PASSWORD = 'kontor-demo';

/** What a development entry point needs to know about the running backend. */
export interface DevEnvironment {
  banks: Bank[];
  config: Omit<AppConfig, 'relayUrl'>;
}
