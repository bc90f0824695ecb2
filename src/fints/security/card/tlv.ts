import { toBigInt } from '@exodus/bytes/bigint.js';

const TWO_BYTE_TAG_MASK = 0x1f;
const LONG_LENGTH_FLAG = 0x80;

/** Returns the value at the path `tags` in nested BER-TLV `data`. Each tag has one byte. */
export function findTlvValue(data: Uint8Array, ...tags: number[]): Uint8Array | undefined {
  if (tags.length === 0) {
    return data;
  }
  let offset = 0;
  while (offset + 1 < data.length) {
    const tag = data[offset];
    offset += (tag & TWO_BYTE_TAG_MASK) === TWO_BYTE_TAG_MASK ? 2 : 1;
    let length = data[offset++];
    if (length > LONG_LENGTH_FLAG) {
      const endOffset = offset + length - LONG_LENGTH_FLAG;
      length = Number(toBigInt(data.subarray(offset, endOffset)));
      offset = endOffset;
    }
    if (tag === tags[0]) {
      return findTlvValue(data.subarray(offset, offset + length), ...tags.slice(1));
    }
    offset += length;
  }
  return undefined;
}
