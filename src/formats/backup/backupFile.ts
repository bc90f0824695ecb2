import { toHex } from '@exodus/bytes/hex.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { KontorError } from '../../domain/errors';
import type { CryptoProvider } from '../../platform/cryptoProvider';
import type { Timestamp } from '../../types/primitives';
import { concatenateBytes } from '../../utils/concatenateBytes';

export interface BackupTable {
  name: string;
  columnNames: string[];
  rowCount: number;
  /** Each is a deflated JSON array of rows. */
  pages: Uint8Array[];
}

export interface Backup {
  schemaVersion: number;
  createdAt: Timestamp;
  tables: BackupTable[];
  files: { name: string; content: Uint8Array }[];
}

/** The first record of the payload. The pages of each table follow, and then the files. */
interface Manifest extends Pick<Backup, 'schemaVersion' | 'createdAt'> {
  tables: (Omit<BackupTable, 'pages'> & { pageCount: number })[];
  fileNames: string[];
}

// docs/file-formats.md describes the layout. A change to any of these needs a new FORMAT_VERSION.
const SIGNATURE = 'KONTORBK';
const FORMAT_VERSION = 1;
const ITERATION_COUNT = 600_000;
const SALT_LENGTH = 16;
const CHECKSUM_LENGTH = 32;
const RECORD_PREFIX_LENGTH = 4;
const SALT_OFFSET = SIGNATURE.length + 1;
const HEADER_LENGTH = SALT_OFFSET + SALT_LENGTH;

function joinRecords(records: Uint8Array[]): Uint8Array {
  return concatenateBytes(
    records.flatMap(record => {
      const prefix = new Uint8Array(RECORD_PREFIX_LENGTH);
      new DataView(prefix.buffer).setUint32(0, record.length);
      return [prefix, record];
    }),
  );
}

/** Returns a function that gives the next record of `payload` on each call. */
function createRecordReader(payload: Uint8Array): () => Uint8Array {
  const view = new DataView(payload.buffer, payload.byteOffset, payload.length);
  let offset = 0;
  return () => {
    const start = offset + RECORD_PREFIX_LENGTH;
    offset = start + view.getUint32(offset);
    return payload.subarray(start, offset);
  };
}

export async function writeBackupFile(
  crypto: CryptoProvider,
  { tables, files, ...details }: Backup,
  password: string,
): Promise<Uint8Array> {
  const manifest: Manifest = {
    ...details,
    tables: tables.map(({ pages, ...table }) => ({ ...table, pageCount: pages.length })),
    fileNames: files.map(file => file.name),
  };
  const payload = joinRecords([
    utf8fromString(JSON.stringify(manifest)),
    ...tables.flatMap(table => table.pages),
    ...files.map(file => file.content),
  ]);
  const salt = crypto.getRandomBytes(SALT_LENGTH);
  const key = await crypto.deriveKey(password, salt, ITERATION_COUNT);
  const body = concatenateBytes([
    latin1fromString(SIGNATURE),
    Uint8Array.of(FORMAT_VERSION),
    salt,
    await crypto.encrypt(key, payload),
  ]);
  return concatenateBytes([body, await crypto.computeSha256(body)]);
}

/** Checks all that needs no password. The checksum tells a damaged file from a wrong password. */
export async function checkBackupFile(crypto: CryptoProvider, content: Uint8Array): Promise<void> {
  if (latin1toString(content.subarray(0, SIGNATURE.length)) !== SIGNATURE) {
    throw new KontorError('backup.notABackup', `content does not start with ${SIGNATURE}`);
  }
  const checksum = await crypto.computeSha256(content.subarray(0, -CHECKSUM_LENGTH));
  if (toHex(checksum) !== toHex(content.subarray(-CHECKSUM_LENGTH))) {
    throw new KontorError('backup.damaged', `checksum mismatch in ${content.length} bytes`);
  }
  const formatVersion = content[SIGNATURE.length];
  if (formatVersion !== FORMAT_VERSION) {
    throw new KontorError('backup.newerVersion', `formatVersion ${formatVersion} is unknown`);
  }
}

export async function readBackupFile(
  crypto: CryptoProvider,
  content: Uint8Array,
  password: string,
): Promise<Backup> {
  await checkBackupFile(crypto, content);
  const salt = content.slice(SALT_OFFSET, HEADER_LENGTH);
  const key = await crypto.deriveKey(password, salt, ITERATION_COUNT);
  const sealedPayload = content.subarray(HEADER_LENGTH, -CHECKSUM_LENGTH);
  const payload = await crypto.decrypt(key, sealedPayload).catch(() => {
    throw new KontorError('backup.wrongPassword', 'password does not decrypt the backup');
  });
  const readRecord = createRecordReader(payload);
  const { tables, fileNames, ...details }: Manifest = JSON.parse(utf8toString(readRecord()));
  return {
    ...details,
    tables: tables.map(({ pageCount, ...table }) => ({
      ...table,
      pages: Array.from({ length: pageCount }, readRecord),
    })),
    files: fileNames.map(name => ({ name, content: readRecord() })),
  };
}
