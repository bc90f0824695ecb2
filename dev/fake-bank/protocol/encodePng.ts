const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 8, indexed colour, and the default compression, filter and interlace methods. */
const IMAGE_FORMAT = [8, 3, 0, 0, 0];
const PIXELS_PER_CELL = 6;
const ADLER_MODULUS = 65521;

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map(shift => (value >>> shift) & 0xff);
}

function computeCrc32(bytes: number[]): number {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc;
}

/** Returns a zlib stream of one uncompressed block, which holds up to 65,535 bytes. */
function wrapInZlib(bytes: number[]): number[] {
  let lowSum = 1;
  let highSum = 0;
  for (const byte of bytes) {
    lowSum = (lowSum + byte) % ADLER_MODULUS;
    highSum = (highSum + lowSum) % ADLER_MODULUS;
  }
  const length = [bytes.length & 0xff, bytes.length >> 8];
  const header = [0x78, 0x01, 0x01, ...length, ...length.map(byte => byte ^ 0xff)];
  return header.concat(bytes, encodeUint32((highSum << 16) | lowSum));
}

function encodeChunk(type: string, data: number[]): number[] {
  const body = [...type].map(letter => letter.charCodeAt(0)).concat(data);
  return encodeUint32(data.length).concat(body, encodeUint32(computeCrc32(body)));
}

/** `cells` is a square of up to 42 by 42 indexes into `palette`, whose colours are `0xRRGGBB`. */
export function encodePng(cells: number[][], palette: number[]): Uint8Array {
  const size = encodeUint32(cells.length * PIXELS_PER_CELL);
  const scanlines = cells.flatMap(row => {
    const scanline = [0, ...row.flatMap(cell => Array<number>(PIXELS_PER_CELL).fill(cell))];
    return Array<number[]>(PIXELS_PER_CELL).fill(scanline).flat();
  });
  return Uint8Array.from(
    SIGNATURE.concat(
      encodeChunk('IHDR', [...size, ...size, ...IMAGE_FORMAT]),
      encodeChunk(
        'PLTE',
        palette.flatMap(colour => encodeUint32(colour).slice(1)),
      ),
      encodeChunk('IDAT', wrapInZlib(scanlines)),
      encodeChunk('IEND', []),
    ),
  );
}
