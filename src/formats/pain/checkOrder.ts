import { isValidIban } from '../../domain/iban';
import {
  MAX_SEPA_NAME_LENGTH,
  MAX_SEPA_PURPOSE_LENGTH,
  MAX_SEPA_REFERENCE_LENGTH,
} from '../../domain/sepaText';
import { KontorError } from '../../domain/errors';
import type { DocumentOrder, PaymentParty, TransferTerms } from '../../types/paymentDocument';
import { readBic, readIban } from '../fieldValues';
import { createFieldError, type FieldName, type SourceLocation } from '../formatErrors';

export function isSepaService({ service }: TransferTerms): boolean {
  return service === 'sepa' || service === 'instant';
}

function checkLength(
  field: FieldName,
  text: string | undefined,
  maxLength: number,
  location: SourceLocation,
): void {
  if (text && text.length > maxLength) {
    throw new KontorError(
      'formats.fieldTooLong',
      `${field} exceeds ${maxLength} characters in ${location.unit} ${location.position}`,
      { field, maxLength, ...location },
    );
  }
}

/** Returns `text` if it is present and fits a reference element. */
export function requireReference(
  field: FieldName,
  text: string | undefined,
  location: SourceLocation,
): string {
  if (!text?.trim()) {
    throw createFieldError(field, undefined, location);
  }
  checkLength(field, text, MAX_SEPA_REFERENCE_LENGTH, location);
  return text;
}

export function checkParty(
  { name, iban, accountNumber, bic }: PaymentParty,
  location: SourceLocation,
): void {
  if (name.trim() === '') {
    throw createFieldError('name', undefined, location);
  }
  checkLength('name', name, MAX_SEPA_NAME_LENGTH, location);
  if (iban ? readIban(iban) !== iban || !isValidIban(iban) : !accountNumber) {
    throw createFieldError('iban', iban, location);
  }
  if (bic && !readBic(bic)) {
    throw createFieldError('bic', bic, location);
  }
}

/** The rules that an order must meet, whether it is read from a file or about to be written. */
export function checkOrder(order: DocumentOrder, isSepa: boolean, location: SourceLocation): void {
  if (!(order.amountMinor > 0)) {
    throw createFieldError('amount', String(order.amountMinor), location);
  }
  if (isSepa && order.currency !== 'EUR') {
    throw createFieldError('currency', order.currency, location);
  }
  if (isSepa && !order.counterparty.iban) {
    throw createFieldError('iban', undefined, location);
  }
  checkParty(order.counterparty, location);
  checkLength('purpose', order.purpose, MAX_SEPA_PURPOSE_LENGTH, location);
  checkLength('reference', order.endToEndId, MAX_SEPA_REFERENCE_LENGTH, location);
  checkLength('reference', order.creditorReference, MAX_SEPA_REFERENCE_LENGTH, location);
}
