import { addBankDays, isBankDay } from './bankCalendar';

describe('isBankDay', () => {
  it.each([
    ['a Saturday', '2027-01-09'],
    ['Good Friday', '2027-03-26'],
    ['Easter Monday', '2038-04-26'],
    ['Labour Day', '2028-05-01'],
    ['the second day of Christmas', '2028-12-26'],
  ])('is false on %s', (_name, date) => {
    expect(isBankDay(date)).toBe(false);
  });

  it('is true on a German holiday that TARGET does not observe', () => {
    expect(isBankDay('2028-10-03')).toBe(true);
  });
});

describe('addBankDays', () => {
  it('skips the Easter weekend', () => {
    expect(addBankDays('2027-03-25', 1)).toBe('2027-03-30');
  });
});
