import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '../constants/limits';
import { KontorError } from '../domain/errors';
import { mapInSlices } from './progress';

/** The content of a file or of a FinTS binary element, or text that is already decoded. */
export type TextSource = Uint8Array | string;

const CHUNK_BYTES = 65_536;
const MAX_ASCII_BYTE = 0x7f;

/** Each chunk ends before an ASCII byte, so that it has only whole UTF-8 sequences. */
function splitBytes(bytes: Uint8Array): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  let endOffset = 0;
  while (endOffset < bytes.length) {
    const startOffset = endOffset;
    endOffset += CHUNK_BYTES;
    while (bytes[endOffset] > MAX_ASCII_BYTE) {
      endOffset++;
    }
    chunks.push(bytes.subarray(startOffset, endOffset));
  }
  return chunks;
}

/** A byte order mark takes precedence, which also covers UTF-16. */
export async function decodeText(source: TextSource): Promise<string> {
  if (source.length > MAX_FILE_BYTES) {
    throw new KontorError('platform.fileTooLarge', `source exceeds ${MAX_FILE_BYTES} bytes`, {
      megabyteCount: MAX_FILE_MEGABYTES,
    });
  }
  if (typeof source === 'string') {
    return source;
  }
  const chunks = splitBytes(source);
  const isValidUtf8 = (await mapInSlices(chunks, isUtf8)).every(Boolean);
  const decoder = new TextDecoder(
    getBOMEncoding(source) ?? (isValidUtf8 ? 'utf-8' : 'windows-1252'),
  );
  const parts = await mapInSlices(chunks, chunk => decoder.decode(chunk, { stream: true }));
  return [...parts, decoder.decode()].join('');
}
