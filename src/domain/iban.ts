import { isValidIBAN } from 'ibantools';
import { KontorError } from './errors';

/** Returns `text` in upper case, without spaces or hyphens. */
export function compactIban(text: string): string {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

/** Groups a complete or partly typed IBAN in blocks of four. */
export function formatIban(text: string): string {
  return compactIban(text).replace(/(.{4})(?=.)/g, '$1 ');
}

/** Checks the country's length and format and the mod-97 check digits. */
export function isValidIban(text: string): boolean {
  return isValidIBAN(compactIban(text));
}

/** Returns the bank code of a complete or partly typed German IBAN, otherwise `null`. */
export function getGermanBankCode(text: string): string | null {
  return /^DE\d{2}(\d{8})/.exec(compactIban(text))?.[1] ?? null;
}

/** Returns the compact form of `text`, or throws `common.ibanInvalid`. */
export function parseIban(text: string): string {
  if (!isValidIban(text)) {
    throw new KontorError('common.ibanInvalid', 'text is not a valid IBAN');
  }
  return compactIban(text);
}
