import { groupDateDigits, parsePastDate } from './typedDates';

describe('groupDateDigits', () => {
  it.each([
    ['15', '15'],
    ['150', '15.0'],
    ['15.012015', '15.01.2015'],
  ])('formats %s as %s', (text, expected) => {
    expect(groupDateDigits(text)).toBe(expected);
  });
});

describe('parsePastDate', () => {
  it.each(['', '15.01.15', '30.02.2026', '19.03.2027'])('rejects "%s"', text => {
    expect(() => parsePastDate(text, '2027-03-18')).toThrow('not a DD.MM.YYYY date');
  });
});
