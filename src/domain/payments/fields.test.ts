import {
  buildRemittance,
  parseCountryCode,
  parseForeignAccount,
  parsePayeeName,
  parsePurpose,
  parseSepaIban,
} from './fields';

const matchError = (code, parameters = expect.anything()) =>
  expect.objectContaining({ code, parameters });

describe('parsePurpose', () => {
  it('transliterates umlauts before the length check', () => {
    expect(parsePurpose('ü'.repeat(70))).toHaveLength(140);
    expect(() => parsePurpose('ü'.repeat(71))).toThrow(matchError('payments.textTooLong'));
  });

  it('names each character outside the SEPA set', () => {
    expect(() => parsePurpose('5 € für_dich')).toThrow(
      matchError('payments.charactersInvalid', { characters: '€ _' }),
    );
  });
});

describe('parsePayeeName', () => {
  it('keeps umlauts and removes accents', () => {
    expect(parsePayeeName(' René Müller & Söhne ')).toBe('Rene Müller & Söhne');
  });
});

describe('parseSepaIban', () => {
  it('rejects a valid IBAN outside SEPA', () => {
    expect(() => parseSepaIban('TR330006100519786457841326')).toThrow(
      matchError('payments.ibanOutsideSepa'),
    );
  });
});

describe('parseForeignAccount', () => {
  it('accepts an account number', () => {
    expect(parseForeignAccount('1234-5678')).toEqual({ accountNumber: '12345678' });
  });

  it('does not take a mistyped IBAN for an account number', () => {
    expect(() => parseForeignAccount('TR330006100519786457841327')).toThrow(
      matchError('common.ibanInvalid'),
    );
  });
});

describe('parseCountryCode', () => {
  it('accepts a country without IBANs', () => {
    expect(parseCountryCode('us')).toBe('US');
  });

  it('rejects a code that ISO 3166 does not assign', () => {
    expect(() => parseCountryCode('UK')).toThrow(matchError('payments.countryInvalid'));
  });
});

describe('buildRemittance', () => {
  it.each([
    ['RF18 5390 0754 7034', { purpose: '', creditorReference: 'RF18539007547034' }],
    ['RF19 5390 0754 7034', { purpose: 'RF19 5390 0754 7034' }],
  ])('treats %s as a creditor reference only if its check digits are right', (text, expected) => {
    expect(buildRemittance(text)).toEqual(expected);
  });
});
