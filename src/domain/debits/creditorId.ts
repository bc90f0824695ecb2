import { KontorError } from '../errors';

/** Country, check digits, business code and national ID. */
const CREDITOR_ID_PATTERN = /^([A-Z]{2})(\d{2})[A-Z0-9]{3}([A-Z0-9]{1,28})$/;
const GERMAN_LENGTH = 18;

/** ISO 7064 mod 97-10, with letters counting as 10 to 35. */
function computeRemainder(text: string): number {
  const digits = text.replace(/[A-Z]/g, letter => String(parseInt(letter, 36)));
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0);
}

/** Returns the compact form of `text`. The check digits do not cover the business code. */
export function parseCreditorId(text: string): string {
  const creditorId = text.replace(/\s/g, '').toUpperCase();
  const [, country, checkDigits, nationalId] = CREDITOR_ID_PATTERN.exec(creditorId) ?? [];
  const hasValidLength = country !== 'DE' || creditorId.length === GERMAN_LENGTH;
  if (!country || !hasValidLength || computeRemainder(nationalId + country + checkDigits) !== 1) {
    throw new KontorError('debits.creditorIdInvalid', 'text is not a valid creditor ID');
  }
  return creditorId;
}
