import { deriveDigits } from './random';

const COUNTERPARTY_BANK_CODE = '99999999';
/** `DE00` with its letters as numbers. */
const GERMAN_CHECK_SUFFIX = '131400';

/** ISO 7064 mod 97-10, which IBANs and creditor IDs share. */
function computeCheckDigits(digits: string): string {
  const remainder = [...(digits + GERMAN_CHECK_SUFFIX)].reduce(
    (value, digit) => (value * 10 + Number(digit)) % 97,
    0,
  );
  return String(98 - remainder).padStart(2, '0');
}

export function buildIban(bankCode: string, accountNumber: string): string {
  const bban = bankCode + accountNumber.padStart(10, '0');
  return `DE${computeCheckDigits(bban)}${bban}`;
}

export function deriveIban(name: string): string {
  return buildIban(COUNTERPARTY_BANK_CODE, deriveDigits(name));
}

export function deriveCreditorId(name: string): string {
  const nationalId = `9${deriveDigits(name)}`;
  return `DE${computeCheckDigits(nationalId)}ZZZ${nationalId}`;
}
