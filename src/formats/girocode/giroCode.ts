import { KontorError } from '../../domain/errors';
import { parseIban } from '../../domain/iban';
import { formatDecimal, parseDecimal } from '../../domain/money';
import type { DocumentOrder } from '../../types/paymentDocument';
import { collapseWhitespace } from '../fieldValues';

const SERVICE_TAG = 'BCD';
const VERSION = '002';
const UTF8_CODE = '1';
const TRANSFER_CODES = ['SCT', 'INST'];
const CURRENCY = 'EUR';
const AMOUNT_PATTERN = /^(?:EUR(\d{1,9}(?:[.,]\d{0,2})?)?)?$/;

/** Reads the text of an EPC069-12 QR code. A code without an amount gives the amount 0. */
export function readGiroCode(text: string): DocumentOrder {
  const [tag, , , transferCode, bic, name, iban, amount = '', , reference, purpose] = text
    .trim()
    .split(/\r\n|\r|\n/)
    .map(collapseWhitespace);
  const amountMatch = AMOUNT_PATTERN.exec(amount);
  if (tag !== SERVICE_TAG || !TRANSFER_CODES.includes(transferCode) || !iban || !amountMatch) {
    throw new KontorError('payments.notGiroCode', 'text is not an EPC QR code');
  }
  return {
    counterparty: { name, iban: parseIban(iban), bic: bic || undefined },
    amountMinor: parseDecimal(amountMatch[1] ?? '0', CURRENCY),
    currency: CURRENCY,
    // The standard allows only one of the two, but some generators fill both.
    purpose: [reference, purpose].filter(Boolean).join(' '),
  };
}

/** Returns the text of an EPC069-12 QR code. With the amount 0, the payer enters one. */
export function writeGiroCode({ counterparty, amountMinor, purpose }: DocumentOrder): string {
  const { bic = '', name, iban = '' } = counterparty;
  const amount = amountMinor > 0 ? CURRENCY + formatDecimal(amountMinor, CURRENCY) : '';
  return [
    SERVICE_TAG,
    VERSION,
    UTF8_CODE,
    TRANSFER_CODES[0],
    bic,
    name,
    iban,
    amount,
    '',
    '',
    purpose,
  ]
    .map(collapseWhitespace)
    .join('\n')
    .trimEnd();
}
