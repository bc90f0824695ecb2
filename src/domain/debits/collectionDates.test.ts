import { getCollectionRange } from './collectionDates';

const LEAD_TIME = { minBankDayCount: 1, maxDayCount: 28, cutOffTime: '130000' };

describe('getCollectionRange', () => {
  it.each([
    ['before the cut-off', '2027-03-18T12:59:59', '2027-03-19'],
    ['at the cut-off', '2027-03-18T13:00:00', '2027-03-22'],
    ['on a Saturday', '2027-03-20T09:00:00', '2027-03-23'],
    ['before Easter', '2027-03-25T09:00:00', '2027-03-30'],
  ])('counts bank days for an order %s', (_description, time, expected) => {
    expect(getCollectionRange(LEAD_TIME, new Date(time).getTime()).startDate).toBe(expected);
  });
});
