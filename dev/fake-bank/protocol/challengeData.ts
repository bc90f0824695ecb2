import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { encode as encodeQrCode } from 'uqr';
import { concatenateBytes } from '../../../src/utils/concatenateBytes';
import type { TanMethodProfile } from '../bankProfiles';
import { createRandom, deriveDigits } from '../data/random';
import { TEST_TAN } from '../testLogins';
import { encodePng } from './encodePng';

const PHOTO_CELL_COUNT = 27;
const PALETTE = [0xffffff, 0x000000, 0xe02020, 0x20b040, 0x2040e0];

function buildImageContainer(cells: number[][]): Uint8Array {
  const parts = [latin1fromString('image/png'), encodePng(cells, PALETTE)];
  return concatenateBytes(
    parts.flatMap(part => [Uint8Array.of(part.length >> 8, part.length & 0xff), part]),
  );
}

/** Random colours in a black frame, like a photoTAN graphic. */
function buildPhotoCells(orderReference: string): number[][] {
  const random = createRandom(orderReference);
  const indexes = [...Array(PHOTO_CELL_COUNT).keys()];
  const isEdge = (index: number): boolean => index === 0 || index === PHOTO_CELL_COUNT - 1;
  return indexes.map(row =>
    indexes.map(column => (isEdge(row) || isEdge(column) ? 1 : random.pickItem([0, 2, 3, 4]))),
  );
}

/** HHD 1.4: total length, start code length with the control flag, control byte, start code, data. */
function buildFlickerChallenge(orderReference: string): Uint8Array {
  const digits = deriveDigits(orderReference);
  const body = `8801${digits.slice(2)}${digits.length}${digits}`;
  return latin1fromString(String(body.length).padStart(3, '0') + body);
}

/** Returns the HHD_UC element of HITAN. */
export function buildChallengeData(
  method: TanMethodProfile,
  orderReference: string,
): Uint8Array | '' {
  switch (method.kind) {
    case 'flicker':
      return buildFlickerChallenge(orderReference);
    case 'photo':
      return buildImageContainer(buildPhotoCells(orderReference));
    case 'qr':
      return buildImageContainer(
        encodeQrCode(`TAN ${TEST_TAN}`, { border: 4 }).data.map(row => row.map(Number)),
      );
    default:
      return '';
  }
}
