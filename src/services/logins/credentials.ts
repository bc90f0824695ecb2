import { KontorError } from '../../domain/errors';
import { assertFintsText } from '../../fints/syntax/serialiseSegments';

/** A PIN is taken exactly as typed, because its spaces may be significant. */
export function parsePin(text: string): string {
  if (text === '') {
    throw new KontorError('common.required', 'credential is empty');
  }
  assertFintsText(text);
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
