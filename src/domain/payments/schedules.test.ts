import { checkExecutionDate, findExecutionDay, listExecutionDates } from './schedules';

const LEAD_TIME = { minDayCount: 0, maxDayCount: 30 };
const MAUNDY_THURSDAY = '2027-03-25';

describe('listExecutionDates', () => {
  it.each([
    ['the last day', { firstDate: '2026-11-30', executionDay: 99 }, ['01-31', '02-28', '03-31']],
    ['day 30', { firstDate: '2026-11-30', executionDay: 30 }, ['01-30', '02-28', '03-30']],
    ['every third month', { interval: 3 }, ['02-15']],
    ['a last date', { lastDate: '2027-02-15' }, ['01-15', '02-15']],
    ['every sixth week', { unit: 'week', interval: 6 }, ['02-07', '03-21']],
  ])('follows a schedule with %s', (_name, overrides, expectedDays) => {
    const schedule = {
      firstDate: '2026-11-15',
      unit: 'month',
      interval: 1,
      executionDay: 15,
      lastDate: null,
      ...overrides,
    };

    const dates = listExecutionDates(
      { kind: 'standing', schedule },
      { startDate: '2027-01-01', endDate: '2027-03-31' },
    );

    expect(dates).toEqual(expectedDays.map(day => `2027-${day}`));
  });
});

describe('checkExecutionDate', () => {
  it('accepts the next bank day', () => {
    expect(checkExecutionDate('2027-03-30', LEAD_TIME, MAUNDY_THURSDAY)).toBe('2027-03-30');
  });

  it.each([
    [MAUNDY_THURSDAY, 'payments.dateTooEarly'],
    ['2027-03-29', 'payments.dateTooEarly'],
    ['2027-04-03', 'payments.notBankDay'],
    ['2027-04-26', 'payments.dateTooLate'],
  ])('rejects %s with %s', (date, code) => {
    expect(() => checkExecutionDate(date, LEAD_TIME, MAUNDY_THURSDAY)).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

describe('findExecutionDay', () => {
  it.each([
    ['2027-03-31', [30, 99], 99],
    ['2027-03-31', [30], null],
    ['2027-04-30', [30, 99], 30],
    ['2027-04-02', [1, 15], null],
  ])('maps %s with the offered days %j to %s', (date, monthDays, expectedDay) => {
    expect(findExecutionDay(date, { monthDays })).toBe(expectedDay);
  });
});
