import { KontorError } from '../../domain/errors';

/** `message` names offsets and codes only, because segments contain PINs and account data. */
export function createSyntaxError(message: string): KontorError {
  return new KontorError('fints.responseUnreadable', message);
}
