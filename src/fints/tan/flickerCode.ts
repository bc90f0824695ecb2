import { toHex } from '@exodus/bytes/hex.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

const CONTROL_BYTE_FLAG = 0x80;
const START_CODE_LENGTH_MASK = 0x3f;
const MAX_ELEMENT_COUNT = 3;
const SYNCHRONISATION_PREFIX = '0FFF';

interface HhdDialect {
  totalLengthDigitCount: number;
  elementLengthDigitCount: number;
  asciiFlag: number;
}

/** HHD 1.4, its Sparda variant and HHD 1.3. A challenge does not state which one it uses. */
const DIALECTS: HhdDialect[] = [
  { totalLengthDigitCount: 3, elementLengthDigitCount: 2, asciiFlag: 0x40 },
  { totalLengthDigitCount: 3, elementLengthDigitCount: 3, asciiFlag: 0x40 },
  { totalLengthDigitCount: 2, elementLengthDigitCount: 2, asciiFlag: 0x10 },
];

interface FlickerChallenge {
  controlBytesHex: string;
  startCode: string;
  elements: string[];
}

interface EncodedValue {
  lengthByte: number;
  dataHex: string;
}

/** Returns `null` unless the lengths in `text` add up under `dialect`. */
function parseChallenge(text: string, dialect: HhdDialect): FlickerChallenge | null {
  let offset = 0;
  const readCharacters = (count: number): string => {
    offset += count;
    return text.slice(offset - count, offset);
  };

  const totalLength = Number(readCharacters(dialect.totalLengthDigitCount));
  if (totalLength !== text.length - offset) {
    return null;
  }
  const startCodeHeader = parseInt(readCharacters(2), 16);
  let controlBytesHex = '';
  let previousByte = startCodeHeader;
  while (previousByte & CONTROL_BYTE_FLAG) {
    const byteHex = readCharacters(2);
    controlBytesHex += byteHex;
    previousByte = parseInt(byteHex, 16);
  }
  const startCode = readCharacters(startCodeHeader & START_CODE_LENGTH_MASK);
  const elements: string[] = [];
  while (offset < text.length && elements.length < MAX_ELEMENT_COUNT) {
    elements.push(readCharacters(Number(readCharacters(dialect.elementLengthDigitCount))));
  }
  return offset === text.length ? { controlBytesHex, startCode, elements } : null;
}

function formatByte(value: number): string {
  return value.toString(16).padStart(2, '0');
}

function listNibbles(hex: string): number[] {
  return [...hex].map(digit => parseInt(digit, 16));
}

/** Digits are encoded as BCD, anything else as ASCII. */
function encodeValue(value: string, dialect: HhdDialect): EncodedValue {
  if (/^\d*$/.test(value)) {
    const dataHex = value.length % 2 === 0 ? value : `${value}F`;
    return { lengthByte: dataHex.length / 2, dataHex };
  }
  return { lengthByte: value.length | dialect.asciiFlag, dataHex: toHex(latin1fromString(value)) };
}

function computeLuhnDigit(hex: string): number {
  const digitSum = listNibbles(hex).reduce((sum, nibble, index) => {
    const doubled = 2 * nibble;
    return sum + (index % 2 === 0 ? nibble : Math.floor(doubled / 10) + (doubled % 10));
  }, 0);
  return (10 - (digitSum % 10)) % 10;
}

function encodeChallenge(challenge: FlickerChallenge, dialect: HhdDialect): string {
  const { controlBytesHex } = challenge;
  const startCode = encodeValue(challenge.startCode, dialect);
  const values = [
    {
      lengthByte: startCode.lengthByte | (controlBytesHex ? CONTROL_BYTE_FLAG : 0),
      dataHex: controlBytesHex + startCode.dataHex,
    },
    ...challenge.elements.map(element => encodeValue(element, dialect)),
  ];
  const bodyHex = values.map(value => formatByte(value.lengthByte) + value.dataHex).join('');
  const payloadHex = formatByte(bodyHex.length / 2 + 1) + bodyHex;
  const luhnDigit = computeLuhnDigit(values.map(value => value.dataHex).join(''));
  const xorNibble = listNibbles(payloadHex).reduce((result, nibble) => result ^ nibble, 0);
  return (payloadHex + formatByte((luhnDigit << 4) | xorNibble)).toUpperCase();
}

/** Returns the hexadecimal bytes for a chipTAN generator, or `null` if `text` is no HHD challenge. */
export function encodeFlickerCode(text: string): string | null {
  for (const dialect of DIALECTS) {
    const challenge = parseChallenge(text.trim(), dialect);
    if (challenge) {
      return encodeChallenge(challenge, dialect);
    }
  }
  return null;
}

/** Returns one loop of the animation. A frame is five bars, lit if `true`: clock and bits 0 to 3. */
export function buildFlickerFrames(flickerCode: string): boolean[][] {
  const bytesHex = (SYNCHRONISATION_PREFIX + flickerCode).match(/../g) ?? [];
  return bytesHex
    .flatMap(byteHex => listNibbles(byteHex).reverse())
    .flatMap(nibble => {
      const bits = [1, 2, 4, 8].map(mask => (nibble & mask) !== 0);
      return [
        [true, ...bits],
        [false, ...bits],
      ];
    });
}
