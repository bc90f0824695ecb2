import { toBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { TanChallenge } from '../../types/tan';
import type { HITAN } from '../segments/tan';
import type { SegmentValues } from '../syntax/defineSegment';
import { encodeFlickerCode } from './flickerCode';
import { getMethodOption, type TanMethod } from './tanMethods';

const EMBEDDED_CHALLENGE_PATTERN = /CHLGUC\s*\d{4}([^]*?)CHLGTEXT\d{4}([^]*)/;
const BASE64_PNG_SIGNATURE = 'iVBORw0KGg';
const LENGTH_BYTE_COUNT = 2;

/** Converts the formatting tags that FinTS allows in a bank's text to plain text. */
export function removeMarkup(text: string): string {
  return text
    .replace(/<(br|\/?p|\/?[uo]l)\s*\/?>/gi, '\n')
    .replace(/<li>/gi, '\n• ')
    .replace(/<\/?(b|i|u|li)>/gi, '')
    .replace(/&nbsp;/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function readLengthPrefixed(bytes: Uint8Array, offset: number): Uint8Array {
  const startOffset = offset + LENGTH_BYTE_COUNT;
  return bytes.subarray(startOffset, startOffset + ((bytes[offset] << 8) | bytes[offset + 1]));
}

/** Returns `null` unless `container` holds a MIME type and an image, each after its length. */
function readImageContainer(container: Uint8Array): string | null {
  const mimeType = latin1toString(readLengthPrefixed(container, 0));
  if (!/^image\/\w+$/.test(mimeType)) {
    return null;
  }
  const image = readLengthPrefixed(container, LENGTH_BYTE_COUNT + mimeType.length);
  return `data:${mimeType};base64,${toBase64(image)}`;
}

function readEmbeddedImage(payload: string): string | null {
  return payload.startsWith(BASE64_PNG_SIGNATURE)
    ? `data:image/png;base64,${payload.replace(/\s/g, '')}`
    : null;
}

/** An image or a flicker code comes either in `challengeData` or embedded in `challengeText`. */
export function readChallenge(
  values: SegmentValues<typeof HITAN>,
  method: TanMethod,
): TanChallenge {
  const { challengeText, challengeData = new Uint8Array() } = values;
  const [, embeddedPayload = '', displayText = challengeText] =
    EMBEDDED_CHALLENGE_PATTERN.exec(challengeText) ?? [];
  return {
    method: getMethodOption(method),
    mediumName: values.mediumName ?? null,
    text: removeMarkup(displayText),
    imageUri: readImageContainer(challengeData) ?? readEmbeddedImage(embeddedPayload),
    flickerCode:
      method.kind === 'flicker'
        ? (encodeFlickerCode(latin1toString(challengeData)) ?? encodeFlickerCode(embeddedPayload))
        : null,
    maxTanLength: method.maxTanLength,
    isNumericTan: method.isNumericTan,
  };
}
