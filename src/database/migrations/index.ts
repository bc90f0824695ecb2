import { CREATE_SETTINGS } from './001-settings';
import { CREATE_LOGINS } from './002-logins';
import { CREATE_ACCOUNTS } from './003-accounts';
import { CREATE_CATEGORIES } from './004-categories';
import { CREATE_TRANSACTIONS } from './005-transactions';
import { CREATE_PAYMENTS } from './006-payments';
import { CREATE_CONTRACTS } from './007-contracts';
import { CREATE_STATEMENTS } from './008-statements';
import { CREATE_ADD_ONS } from './009-add-ons';
import { ADD_KEY_ACCESS } from './010-keys';
import { CREATE_ADVISOR_LISTS } from './011-advisor-lists';
import { ADD_PENDING_AT_SNAPSHOT } from './012-pending-at-snapshot';

/**
 * The statements of each migration. `PRAGMA user_version` counts those that were applied.
 * A released migration never changes; append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  CREATE_SETTINGS,
  CREATE_LOGINS,
  CREATE_ACCOUNTS,
  CREATE_CATEGORIES,
  CREATE_TRANSACTIONS,
  CREATE_PAYMENTS,
  CREATE_CONTRACTS,
  CREATE_STATEMENTS,
  CREATE_ADD_ONS,
  ADD_KEY_ACCESS,
  CREATE_ADVISOR_LISTS,
  ADD_PENDING_AT_SNAPSHOT,
];
