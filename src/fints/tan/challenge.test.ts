import { encodeLatin1, TYPED_METHOD } from '../../../test/helpers/scriptedBank';
import { parseSegments } from '../syntax/parseSegments';
import { readChallenge } from './challenge';
import { buildFlickerFrames, encodeFlickerCode } from './flickerCode';
import { readTanMethods } from './tanMethods';

function buildMethod(identifiers) {
  const block = TYPED_METHOD.replace('MTAN2:', identifiers);
  return readTanMethods(parseSegments(encodeLatin1(`HITANS:1:7+1+1+0+N:N:0:${block}'`)))[0];
}

describe('readTanMethods', () => {
  it.each([
    ['MS2.0.0:Decoupled', 'decoupled'],
    ['Q1S:Secoder_UC', 'qr'],
    ['MS1.0.0:', 'photo'],
    ['HHD1.4OPT:HHDOPT1', 'flicker'],
    ['HHD1.4:HHD', 'typed'],
  ])('classifies %s as %s', (identifiers, kind) => {
    expect(buildMethod(identifiers).kind).toBe(kind);
  });
});

describe('readChallenge', () => {
  it('converts markup to plain text', () => {
    const challenge = readChallenge(
      { challengeText: '<b>Betrag</b><br>1 < 2' },
      buildMethod('SMS:'),
    );

    expect(challenge.text).toBe('Betrag\n1 < 2');
  });

  it('reads the image container', () => {
    const challengeData = encodeLatin1('\x00\x09image/png\x00\x03abc');

    expect(readChallenge({ challengeText: '', challengeData }, buildMethod('MS1:')).imageUri).toBe(
      'data:image/png;base64,YWJj',
    );
  });

  it('separates an embedded image from the text', () => {
    const values = {
      challengeText: 'CHLGUC  0012iVBORw0KGgoACHLGTEXT0007Scannen',
      challengeData: encodeLatin1('null'),
    };

    expect(readChallenge(values, buildMethod('Q1S:'))).toMatchObject({
      imageUri: 'data:image/png;base64,iVBORw0KGgoA',
      text: 'Scannen',
    });
  });
});

describe('encodeFlickerCode', () => {
  it('encodes HHD 1.4 with a control byte and a padded BCD element', () => {
    // Luhn over 01 12 3F: 0+2+1+4+3+3 = 13, so 7. XOR over 06 81 01 12 01 3F: 0.
    expect(encodeFlickerCode('009820112013')).toBe('06810112013F70');
  });

  it('encodes HHD 1.3 with an ASCII element', () => {
    // Luhn over 12 41: 1+4+4+2 = 11, so 9. XOR over 05 01 12 11 41: 2.
    expect(encodeFlickerCode('07021201A')).toBe('050112114192');
  });

  it.each(['', 'null', '07021209A'])('returns null for "%s"', text => {
    expect(encodeFlickerCode(text)).toBeNull();
  });
});

describe('buildFlickerFrames', () => {
  it('shows the low nibble first, each with the clock on and off', () => {
    const frames = buildFlickerFrames('21').map(frame => frame.map(Number).join(''));

    expect(frames.slice(8)).toEqual(['11000', '01000', '10100', '00100']);
  });
});
