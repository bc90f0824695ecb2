import type { IsoDate } from '../types/primitives';
import type { Database } from './database';
import { defineTable } from './table';

/** What lets the online service read one login's accounts. It never leaves the services. */
export interface Consent {
  /** The ID of the login. */
  id: string;
  consentId: string;
  refreshToken: string | null;
  validUntil: IsoDate;
}

const consentTable = defineTable<Consent>('consents', {
  id: 'value',
  consentId: 'value',
  refreshToken: 'value',
  validUntil: 'value',
});

export function findConsent(database: Database, loginId: string): Promise<Consent | null> {
  return consentTable.findRow(database, loginId);
}

export function saveConsent(database: Database, consent: Consent): Promise<void> {
  return database.runAtomically(async scope => {
    await consentTable.deleteRow(scope, consent.id);
    await consentTable.insertRows(scope, [consent]);
  });
}
