import type { Account } from '../types/account';
import { getGermanBankCode } from './iban';

/** Files name an account by its IBAN, by bank code and number, or by its number alone. */
export type AccountIdentity = Pick<Account, 'iban' | 'bankCode' | 'number'>;

const GERMAN_NUMBER_LENGTH = 10;

/** Returns the bank code and the number without leading zeros; `''` for what is unknown. */
function getNationalIdentity({ iban, bankCode, number }: AccountIdentity): [string, string] {
  const ibanBankCode = iban && getGermanBankCode(iban);
  const digits = number ?? (ibanBankCode ? iban.slice(-GERMAN_NUMBER_LENGTH) : '');
  return [bankCode ?? ibanBankCode ?? '', digits.replace(/^0+|\s/g, '')];
}

export function getIdentityKey(account: AccountIdentity): string {
  const [bankCode, number] = getNationalIdentity(account);
  return number ? `${bankCode}/${number}` : (account.iban ?? '');
}

/** Returns `unknown` if the two have no kind of identifier in common. */
export function compareIdentities(
  first: AccountIdentity,
  second: AccountIdentity,
): 'same' | 'different' | 'unknown' {
  if (first.iban && second.iban) {
    return first.iban === second.iban ? 'same' : 'different';
  }
  const [firstBankCode, firstNumber] = getNationalIdentity(first);
  const [secondBankCode, secondNumber] = getNationalIdentity(second);
  if (!firstNumber || !secondNumber) {
    return 'unknown';
  }
  const isSameBank = !firstBankCode || !secondBankCode || firstBankCode === secondBankCode;
  return isSameBank && firstNumber === secondNumber ? 'same' : 'different';
}
