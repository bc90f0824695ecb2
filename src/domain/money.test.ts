import fc from 'fast-check';
import { formatDecimal, parseAmountInput, parseDecimal, roundAmount } from './money';

const withCode = code => expect.objectContaining({ code });

describe('parseDecimal', () => {
  it.each([
    ['12,', 'EUR', 1200],
    ['-0.05', 'EUR', -5],
    ['-0,00', 'EUR', 0],
    ['1.1000000000000', 'EUR', 110],
    ['1500', 'JPY', 1500],
    ['1.234', 'KWD', 1234],
  ])('reads %s %s as %i', (text, currency, expected) => {
    expect(parseDecimal(text, currency)).toBe(expected);
  });

  it('rejects a value that would need rounding', () => {
    expect(() => parseDecimal('1.005', 'EUR')).toThrow(withCode('common.amountTooManyDecimals'));
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer(), fc.constantFrom('EUR', 'JPY', 'KWD'), (amountMinor, currency) => {
        expect(parseDecimal(formatDecimal(amountMinor, currency), currency)).toBe(amountMinor);
      }),
      { seed: 1 },
    );
  });
});

describe('parseAmountInput', () => {
  it.each([
    ['12,34', 'de', 1234],
    ['12,34', 'en', 1234],
    ['12.34', 'de', 1234],
    ['1.234,56', 'en', 123456],
    ['1,234.56', 'de', 123456],
    ['1.234', 'de', 123400],
    ['1,234', 'en', 123400],
    ['1.234.567', 'en', 123456700],
    [' −1 234,50 € ', 'de', -123450],
  ])('reads "%s" in %s as %i', (text, language, expected) => {
    expect(parseAmountInput(text, 'EUR', language)).toBe(expected);
  });

  it.each(['12 50', '12€50', '12 € 50', '1€500'])('does not join the digits of "%s"', text => {
    expect(() => parseAmountInput(text, 'EUR', 'de')).toThrow(withCode('common.amountInvalid'));
  });

  it.each([
    ['1.234', 'en', 'common.amountTooManyDecimals'],
    ['1.000', 'en', 'common.amountTooManyDecimals'],
    ['1,000', 'de', 'common.amountTooManyDecimals'],
    ['0.500', 'de', 'common.amountTooManyDecimals'],
    ['1,2,3', 'de', 'common.amountInvalid'],
    ['', 'de', 'common.amountInvalid'],
    ['1e5', 'en', 'common.amountInvalid'],
    ['99999999999999', 'en', 'common.amountTooLarge'],
  ])('rejects "%s" in %s with %s', (text, language, code) => {
    expect(() => parseAmountInput(text, 'EUR', language)).toThrow(withCode(code));
  });
});

describe('roundAmount', () => {
  it('rounds a half away from zero', () => {
    expect([roundAmount(2.5), roundAmount(-2.5)]).toEqual([3, -3]);
  });
});
