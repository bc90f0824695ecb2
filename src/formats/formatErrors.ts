import { KontorError } from '../domain/errors';

/** Where a value stands in its file. `position` counts from 1. */
export interface SourceLocation {
  unit: 'line' | 'entry' | 'statement' | 'order' | 'block';
  position: number;
}

/** A key of `fields` in the `formats` locale files. */
export type FieldName =
  | 'account'
  | 'amount'
  | 'balance'
  | 'bic'
  | 'booking'
  | 'creditorId'
  | 'currency'
  | 'date'
  | 'direction'
  | 'iban'
  | 'mandateDate'
  | 'mandateId'
  | 'name'
  | 'purpose'
  | 'quantity'
  | 'reference'
  | 'scheme'
  | 'sequenceType'
  | 'status';

const MAX_QUOTED_LENGTH = 40;

/** Returns the error for a `value` that is invalid or, if it is empty or `undefined`, missing. */
export function createFieldError(
  field: FieldName,
  value: string | undefined,
  { unit, position }: SourceLocation,
): KontorError {
  const parameters = { field, unit, position };
  if (!value) {
    const message = `${field} is missing in ${unit} ${position}`;
    return new KontorError('formats.fieldMissing', message, parameters);
  }
  return new KontorError('formats.fieldInvalid', `${field} is invalid in ${unit} ${position}`, {
    ...parameters,
    value: value.slice(0, MAX_QUOTED_LENGTH),
  });
}

export function createTruncationError(expectedPart: string): KontorError {
  return new KontorError('formats.truncated', `input ends before ${expectedPart}`);
}

export function createWrongFormatError(format: string): KontorError {
  return new KontorError('formats.wrongFormat', `input is not ${format}`, { format });
}
