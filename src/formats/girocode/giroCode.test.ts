import { readGiroCode, writeGiroCode } from './giroCode';

const IBAN = 'DE89370400440532013000';
const CODE = `BCD\n002\n1\nSCT\n\nKrüger GmbH\n${IBAN}\nEUR486.50\n\n\nRechnung 1042`;
const ORDER = {
  counterparty: { name: 'Krüger GmbH', iban: IBAN },
  amountMinor: 486_50,
  currency: 'EUR',
  purpose: 'Rechnung 1042',
};

describe('readGiroCode', () => {
  it.each([
    ['line feeds', CODE],
    ['CRLF', `${CODE.replaceAll('\n', '\r\n')}\r\n`],
    ['one decimal after a comma', CODE.replace('486.50', '486,5')],
  ])('reads a code with %s', (_name, text) => {
    expect(readGiroCode(text)).toEqual(ORDER);
  });

  it('reads a code that ends after the IBAN', () => {
    expect(readGiroCode(CODE.split('\nEUR')[0])).toEqual({ ...ORDER, amountMinor: 0, purpose: '' });
  });

  it.each([
    ['other text', 'Gutschein 4711', 'payments.notGiroCode'],
    ['another currency', CODE.replace('EUR', 'CHF'), 'payments.notGiroCode'],
    ['an ambiguous amount', CODE.replace('486.50', '1.000'), 'payments.notGiroCode'],
    ['wrong check digits', CODE.replace('DE89', 'DE88'), 'common.ibanInvalid'],
  ])('rejects %s', (_name, text, code) => {
    expect(() => readGiroCode(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe('writeGiroCode', () => {
  it('keeps a line break in a text from shifting the fields', () => {
    expect(writeGiroCode({ ...ORDER, counterparty: { name: 'Krüger\nGmbH', iban: IBAN } })).toBe(
      CODE,
    );
  });
});
