import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../constants/limits';
import { KontorError } from '../domain/errors';

/** The content of a file or of a FinTS binary element, or text that is already decoded. */
export type TextSource = Uint8Array | string;

const SAMPLE_BYTE_COUNT = 2048;

/** chardet blocks for seconds on a large file, so it gets the part at the first non-ASCII byte. */
function getEncodingSample(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && bytes[index] < 0x80) {
    index++;
  }
  const startIndex = Math.max(0, index - SAMPLE_BYTE_COUNT / 4);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}

/** chardet lists UTF-8 only where it fits. Its ranking is unreliable if there are few umlauts. */
function selectEncoding(bytes: Uint8Array): string {
  const candidates = analyse(getEncodingSample(bytes)).map(match => match.name);
  return candidates.includes('UTF-8') ? 'UTF-8' : 'windows-1252';
}

export function decodeText(source: TextSource): string {
  if (source.length > MAX_FILE_BYTES) {
    throw new KontorError('platform.fileTooLarge', `source exceeds ${MAX_FILE_BYTES} bytes`, {
      megabyteCount: MAX_FILE_MEGABYTES,
    });
  }
  if (typeof source === 'string') {
    return source;
  }
  try {
    return legacyHookDecode(source, selectEncoding(source));
  } catch {
    throw new KontorError('formats.encodingUnsupported', 'source has no supported text encoding');
  }
}
