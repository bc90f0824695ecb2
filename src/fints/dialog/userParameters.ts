import { getGermanBankCode } from '../../domain/iban';
import type { AccountKey } from '../segments/groups';
import { HIUPA, HIUPD } from '../segments/parameters';
import type { SegmentValues } from '../syntax/defineSegment';
import type { SegmentContent } from '../syntax/segment';

const UNLISTED_JOBS_BLOCKED = 0;
const GERMAN_ACCOUNT_NUMBER_LENGTH = 10;

export interface UserAccount extends AccountKey {
  iban: string | null;
  typeCode: number | null;
  currency: string | null;
  holderName: string;
  productName: string;
  jobCodes: string[];
}

/** UPD: the accounts of a login and the jobs that each permits. */
export interface UserParameters {
  version: number;
  allowsUnlistedJobs: boolean;
  accounts: UserAccount[];
}

export function isSameAccount(first: AccountKey, second: AccountKey): boolean {
  return (
    first.bankCode === second.bankCode &&
    first.number === second.number &&
    first.subaccount === second.subaccount
  );
}

/** Returns `null` for the entry that lists the jobs that need no account. */
function getAccountKey({ account, iban = '' }: SegmentValues<typeof HIUPD>): AccountKey | null {
  if (account?.number) {
    return { bankCode: account.bankCode, number: account.number, subaccount: account.subaccount };
  }
  const bankCode = getGermanBankCode(iban);
  const number = iban.slice(-GERMAN_ACCOUNT_NUMBER_LENGTH).replace(/^0+/, '');
  return bankCode ? { bankCode, number, subaccount: '' } : null;
}

export function readUserAccounts(segments: readonly SegmentContent[]): UserAccount[] {
  return HIUPD.decodeAll(segments).flatMap(values => {
    const key = getAccountKey(values);
    if (!key) {
      return [];
    }
    return {
      ...key,
      iban: values.iban ?? null,
      typeCode: values.typeCode ?? null,
      currency: values.currency || null,
      holderName: `${values.holderName} ${values.holderNameSuffix}`.trim(),
      productName: values.productName.trim(),
      jobCodes: values.jobs.filter(job => job.signatureCount !== '').map(job => job.code),
    };
  });
}

/** Returns `null` if `segments` list no account, as before strong authentication. */
export function readUserParameters(segments: readonly SegmentContent[]): UserParameters | null {
  const header = HIUPA.decodeFirst(segments);
  const accounts = readUserAccounts(segments);
  if (accounts.length === 0) {
    return null;
  }
  return {
    version: header?.version ?? 0,
    allowsUnlistedJobs: header?.usage !== UNLISTED_JOBS_BLOCKED,
    accounts,
  };
}
