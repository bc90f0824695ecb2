import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../constants/limits';
import { KontorError } from '../domain/errors';

/** The content of a file or of a FinTS binary element, or text that is already decoded. */
export type TextSource = Uint8Array | string;

/** A byte order mark takes precedence, which also covers UTF-16. */
export function decodeText(source: TextSource): string {
  if (source.length > MAX_FILE_BYTES) {
    throw new KontorError('platform.fileTooLarge', `source exceeds ${MAX_FILE_BYTES} bytes`, {
      megabyteCount: MAX_FILE_MEGABYTES,
    });
  }
  if (typeof source === 'string') {
    return source;
  }
  return legacyHookDecode(source, isUtf8(source) ? 'utf-8' : 'windows-1252');
}
