import type { AppConfig } from '../src/config';
import type { Bank } from '../src/types/bank';

/** The server that delivers the bundle also exposes the development backend, under these paths. */
export const APPROVAL_PATH = '/backend/approval';
export const CHECKOUT_PATH = '/backend/checkout';
export const ENVIRONMENT_PATH = '/backend/environment';
export const FUNCTIONS_PATH = '/backend/functions';
export const KEY_FILE_PATH = '/backend/sample.rdh';
export const MEMBER_LIST_PATH = '/backend/members.csv';

/** With this query parameter, a preview without data fills itself from the fake bank. */
export const FILLED_PARAMETER = 'filled';
export const SAMPLE_PASSWORD = 'kontor-demo';

/** What a development entry point needs to know about the running backend. */
export interface DevEnvironment {
  banks: Bank[];
  config: Omit<AppConfig, 'relayUrl'>;
}
