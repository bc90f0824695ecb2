import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { formatDecimal } from '../../domain/money';
import { transliteratePurpose } from '../../domain/sepaText';
import type { DocumentOrder, PaymentParty } from '../../types/paymentDocument';
import type { ForeignPayload } from '../../types/paymentOrder';
import type { CurrencyCode, IsoDate } from '../../types/primitives';

export interface ForeignTransfer {
  owner: PaymentParty;
  account: { bankCode: string; number: string; currency: CurrencyCode };
  order: DocumentOrder;
  chargeBearer: ForeignPayload['chargeBearer'];
  /** Banks repeat its first 16 characters in the statement. */
  reference: string;
  date: IsoDate;
}

const LINE_LENGTH = 35;
const CHARGE_CODES = { SHAR: '00', DEBT: '01', CRED: '02' };
const STANDARD_PAYMENT_TYPE = '00';

/** DTAZV has capitals only, and none of `& * $ %`. */
function formatText(text: string | undefined, length: number): string {
  return transliteratePurpose(text ?? '')
    .toUpperCase()
    .replace(/&/g, '+')
    .replace(/[*$%]/g, ' ')
    .slice(0, length)
    .padEnd(length);
}

function formatDigits(digits: string, length: number): string {
  if (!/^\d*$/.test(digits) || digits.length > length) {
    throw new RangeError(`digits must be at most ${length} decimal digits`);
  }
  return digits.padStart(length, '0');
}

function formatParty({ name, address = {} }: PaymentParty): string {
  const { street, buildingNumber, postalCode, town } = address;
  return (
    formatText(name, 2 * LINE_LENGTH) +
    formatText([street, buildingNumber].join(' ').trim(), LINE_LENGTH) +
    formatText([postalCode, town].join(' ').trim(), LINE_LENGTH)
  );
}

function splitAmount({ amountMinor, currency }: DocumentOrder): [string, string] {
  const [integerDigits, fractionDigits = ''] = formatDecimal(amountMinor, currency).split('.');
  return [integerDigits, fractionDigits];
}

function buildHeader({ owner, account, date }: ForeignTransfer): string[] {
  const shortDate = date.slice(2).replace(/-/g, '');
  return [
    '0256Q',
    formatDigits(account.bankCode, 8),
    formatDigits(account.number, 10),
    formatParty(owner),
    shortDate, // Q6: creation date
    '01', // Q7: sequence number
    shortDate, // Q8: execution date
    'N', // Q9: no report to the Bundesbank
    formatDigits('', 10),
    formatText('', 68),
  ];
}

function buildPayment({ account, order, chargeBearer, reference }: ForeignTransfer): string[] {
  const { counterparty } = order;
  const [integerDigits, fractionDigits] = splitAmount(order);
  return [
    '0768T',
    formatDigits(account.bankCode, 8),
    formatText(account.currency, 3),
    formatDigits(account.number, 10),
    formatDigits('', 6), // T5: the execution date is that of Q8
    formatDigits('', 8) + formatText('', 3) + formatDigits('', 10), // T6, T7: no account for charges
    formatText(counterparty.bic, 11),
    formatText('', 3 + 4 * LINE_LENGTH), // T9: the BIC replaces the bank's address
    formatText(counterparty.address?.country, 3),
    formatParty(counterparty),
    formatText('', 2 * LINE_LENGTH), // T11: cheques only
    formatText(`/${counterparty.iban ?? counterparty.accountNumber}`, LINE_LENGTH),
    formatText(order.currency, 3),
    formatDigits(integerDigits, 14),
    fractionDigits.padEnd(3, '0'),
    formatText(order.purpose, 4 * LINE_LENGTH),
    formatDigits('', 8) + formatText('', 25), // T16 to T20: no instructions
    CHARGE_CODES[chargeBearer],
    STANDARD_PAYMENT_TYPE,
    formatText(reference, 27),
    formatText('', LINE_LENGTH), // T24: contact
    formatDigits('', 1) + formatText('', 51) + formatDigits('', 2), // T25 to T27: no report
  ];
}

function buildTrailer({ order }: ForeignTransfer): string[] {
  const [integerDigits] = splitAmount(order);
  return ['0256Z', formatDigits(integerDigits, 15), formatDigits('1', 15), formatText('', 221)];
}

/** Returns a DTAZV file with one payment: the fixed-width records Q, T and Z. */
export function writeDtazv(transfer: ForeignTransfer): Uint8Array {
  const fields = [...buildHeader(transfer), ...buildPayment(transfer), ...buildTrailer(transfer)];
  return latin1fromString(fields.join(''));
}
