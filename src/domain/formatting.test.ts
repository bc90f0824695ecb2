import { formatDateRange, formatMoney } from './formatting';

describe('formatMoney', () => {
  it.each([
    [10000, 'EUR', 'en', {}, '100.00 €'],
    [-123456789, 'EUR', 'de', {}, '−1.234.567,89 €'],
    [5, 'CHF', 'en', { isSigned: true }, '+0.05 CHF'],
    [106450, 'EUR', 'en', { isRounded: true }, '1,065 €'],
    [1500, 'JPY', 'de', {}, '1.500 ¥'],
    [-1500, 'USD', 'de', { isHidden: true }, '•••• $'],
  ])('formats %i %s in %s with %j', (amountMinor, currency, language, format, expected) => {
    const text = formatMoney({ amountMinor, currency }, language, format);

    expect(text.replace(/\s/, ' ')).toBe(expected);
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2027-03-01', '2027-03-18', '1–18 Mar'],
    ['2026-01-01', '2026-12-31', '1 Jan – 31 Dec 2026'],
    ['2026-12-20', '2027-01-05', '20 Dec 2026 – 5 Jan 2027'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
    expect(formatDateRange({ startDate, endDate }, 'en', '2027-03-18')).toBe(expected);
  });
});
