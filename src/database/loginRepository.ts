import { KontorError, type ErrorDescriptor } from '../domain/errors';
import type { KeyAccess } from '../types/keys';
import type { LoginDetails } from '../types/login';
import type { Database } from './database';
import { defineTable } from './table';

/** Contains the PIN, so it never leaves the services. */
export interface Login extends LoginDetails {
  /** The saved PIN, or the saved password of the key file. */
  pin: string | null;
  keyFileRef: string | null;
  keyAccess: KeyAccess | null;
  /** The last value that was used with the key file. */
  signatureCounter: number;
  /** The protocol client's own data, including the selected TAN method. */
  clientState: object;
  lastError: ErrorDescriptor | null;
}

export type LoginChanges = Partial<Omit<Login, 'id'>>;

const loginTable = defineTable<Login>('logins', {
  id: 'value',
  bankCode: 'value',
  bankName: 'value',
  address: 'value',
  userId: 'value',
  customerId: 'value',
  securityMethod: 'value',
  pin: 'value',
  keyFileRef: 'value',
  keyAccess: 'json',
  signatureCounter: 'value',
  clientState: 'json',
  status: 'value',
  lastError: 'json',
  lastSyncAt: 'value',
  isAutoRefreshEnabled: 'boolean',
});

export function listLogins(database: Database): Promise<Login[]> {
  return loginTable.selectRows(database, 'ORDER BY bank_name COLLATE NOCASE, user_id');
}

export async function getLogin(database: Database, loginId: string): Promise<Login> {
  const login = await loginTable.findRow(database, loginId);
  if (!login) {
    throw new KontorError('logins.notFound', `no login with loginId ${loginId}`);
  }
  return login;
}

export function insertLogin(database: Database, login: Login): Promise<void> {
  return loginTable.insertRows(database, [login]);
}

/** Does nothing if there is no such login. */
export function updateLogin(
  database: Database,
  loginId: string,
  changes: LoginChanges,
): Promise<void> {
  return loginTable.updateRow(database, loginId, changes);
}

/** The login's accounts remain, without a login. */
export function deleteLogin(database: Database, loginId: string): Promise<void> {
  return loginTable.deleteRow(database, loginId);
}
