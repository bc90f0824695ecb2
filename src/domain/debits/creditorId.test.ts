import { parseCreditorId } from './creditorId';

describe('parseCreditorId', () => {
  it.each([
    ["the Bundesbank's test ID", 'DE98ZZZ09999999999', 'DE98ZZZ09999999999'],
    ['spaces and lower case', 'de98 zzz 0999 9999 999', 'DE98ZZZ09999999999'],
    ['another business code', 'DE98A0109999999999', 'DE98A0109999999999'],
    ['an Austrian ID', 'AT61ZZZ01234567890', 'AT61ZZZ01234567890'],
  ])('accepts %s', (_description, text, expected) => {
    expect(parseCreditorId(text)).toBe(expected);
  });

  it.each([
    ['a mistyped digit', 'DE98ZZZ09999999998'],
    ['a missing leading zero', 'DE98ZZZ9999999999'],
    ['an IBAN', 'DE89370400440532013000'],
    ['an empty text', ''],
  ])('rejects %s', (_description, text) => {
    expect(() => parseCreditorId(text)).toThrow('not a valid creditor ID');
  });
});
