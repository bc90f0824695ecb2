import { KontorError } from '../domain/errors';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export function assertFileSize(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new KontorError(
      'platform.fileTooLarge',
      `File has ${byteCount} bytes, maxByteCount is ${maxByteCount}`,
      {
        megabyteCount: Math.ceil(maxByteCount / BYTES_PER_MEGABYTE),
      },
    );
  }
}
