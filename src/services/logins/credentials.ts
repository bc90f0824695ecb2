import { KontorError } from '../../domain/errors';
import { assertFintsText } from '../../fints/syntax/serialiseSegments';

function assertPresent(text: string): void {
  if (text === '') {
    throw new KontorError('common.required', 'credential is empty');
  }
}

/** A PIN is taken exactly as typed, because its spaces may be significant. */
export function parsePin(text: string): string {
  assertPresent(text);
  assertFintsText(text);
  return text;
}

/** The password of a key file is never sent, so it can have any character. */
export function parseKeyPassword(text: string): string {
  assertPresent(text);
  return text;
}

/** Parses a user ID or a customer ID. */
export function parseLoginId(text: string): string {
  return parsePin(text.trim());
}

/** Banks display a TAN in groups, but expect it without the spaces. */
export function parseTan(text: string): string {
  return parsePin(text.replace(/\s/g, ''));
}
