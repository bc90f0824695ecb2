import { createHash } from 'node:crypto';
import { readChallenge } from '../../src/fints/tan/challenge';
import { encodeLatin1 } from '../helpers/scriptedBank';
import { loadRecording } from './fintsRecordings';

function computeImageHash(imageUri) {
  return createHash('sha256')
    .update(imageUri.replace('data:image/png;base64,', ''), 'base64')
    .digest('hex');
}

describe('TAN challenges of other clients', () => {
  it.each(loadRecording('tan-vectors/flicker.json').vectors)(
    'encodes the flicker challenge $challenge',
    ({ challenge, expected }) => {
      const values = challenge.includes('CHLGUC')
        ? { challengeText: challenge }
        : { challengeText: '', challengeData: encodeLatin1(challenge) };

      expect(readChallenge(values, { kind: 'flicker' }).flickerCode).toBe(expected.renderedHex);
    },
  );

  it('reads a photoTAN container', () => {
    const { challengeHhdUc, expected } = loadRecording('tan-vectors/photo-tan.json');
    const values = { challengeText: '', challengeData: encodeLatin1(challengeHhdUc) };

    const { imageUri } = readChallenge(values, { kind: 'photo' });

    expect(computeImageHash(imageUri)).toBe(expected.imageSha256);
  });

  it('reads a QR code that is embedded in the text', () => {
    const { challenge, expected } = loadRecording('tan-vectors/qr-in-challenge-text.json');

    const { imageUri, text } = readChallenge({ challengeText: challenge }, { kind: 'qr' });

    expect([computeImageHash(imageUri), text]).toEqual([
      expected.imageSha256,
      expected.text.trim(),
    ]);
  });
});
