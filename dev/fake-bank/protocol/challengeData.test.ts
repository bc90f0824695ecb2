import { PDFDocument } from 'pdf-lib';
import { encodeFlickerCode } from '../../../src/fints/tan/flickerCode';
import { buildChallengeData } from './challengeData';

/** Two length fields of two bytes each, and `image/png`. */
const CONTAINER_HEADER_LENGTH = 13;

describe('buildChallengeData', () => {
  it('returns a valid flicker challenge', () => {
    const challenge = Buffer.from(buildChallengeData({ kind: 'flicker' }, 'TAN1')).toString();

    expect(encodeFlickerCode(challenge)).toMatch(/^[\dA-F]+$/);
  });

  it.each([
    ['photo', 162],
    ['qr', 174],
  ])('returns a %s image that a PNG decoder reads', async (kind, size) => {
    const bytes = buildChallengeData({ kind }, 'TAN1').slice(CONTAINER_HEADER_LENGTH);

    const image = await (await PDFDocument.create()).embedPng(bytes);

    expect(image.size()).toEqual({ width: size, height: size });
  });
});
