import { toBigInt } from '@exodus/bytes/bigint.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { KontorError } from '../../domain/errors';

export interface FileRecord {
  tag: number;
  content: Uint8Array;
  /** With tag and length. */
  bytes: Uint8Array;
}

/** Reads the fields of a key file in order. */
export class RecordReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  readBytes(byteCount: number): Uint8Array {
    if (this.offset + byteCount > this.bytes.length) {
      throw new KontorError('keys.fileUnreadable', `field at offset ${this.offset} is truncated`);
    }
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readText(byteCount: number): string {
    return latin1toString(this.readBytes(byteCount).filter(byte => byte !== 0)).trim();
  }

  readInteger(byteCount: number): number {
    return Number(toBigInt(this.readReversed(byteCount)));
  }

  /** Reads a field that its length precedes, and returns it in big-endian order. */
  readSizedField(): Uint8Array {
    return this.readReversed(this.readInteger(2));
  }

  readRecords(): FileRecord[] {
    const records: FileRecord[] = [];
    while (this.offset < this.bytes.length) {
      const startOffset = this.offset;
      const tag = this.readInteger(2);
      const content = this.readBytes(this.readInteger(2));
      records.push({ tag, content, bytes: this.bytes.subarray(startOffset, this.offset) });
    }
    return records;
  }

  private readReversed(byteCount: number): Uint8Array {
    return Uint8Array.from(this.readBytes(byteCount)).reverse();
  }
}
