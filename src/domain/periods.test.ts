import { getComparisonRange, getPeriod, shiftPeriod } from './periods';

describe('getPeriod', () => {
  it.each([
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['quarter', '2027-06-30', '2027-04-01', '2027-06-30'],
    ['year', '2027-01-01', '2027-01-01', '2027-12-31'],
  ])('returns the %s of %s', (unit, date, startDate, endDate) => {
    expect(getPeriod(unit, date)).toEqual({ unit, startDate, endDate });
  });
});

describe('shiftPeriod', () => {
  it('crosses the year boundary', () => {
    expect(shiftPeriod(getPeriod('quarter', '2027-01-09'), -1).startDate).toBe('2026-10-01');
  });
});

describe('getComparisonRange', () => {
  it('ends on the same day for a running month', () => {
    expect(getComparisonRange(getPeriod('month', '2027-03-18'), '2027-03-18').endDate).toBe(
      '2027-02-18',
    );
  });

  it('is the whole previous month for a finished month', () => {
    expect(getComparisonRange(getPeriod('month', '2027-02-01'), '2027-03-18').endDate).toBe(
      '2027-01-31',
    );
  });
});
