import { matchReturns } from './matchReturns';

const TERMS = { mandateReference: 'M-1', creditorId: 'DE98ZZZ09999999999', amountMinor: 96_00 };
const COLLECTIONS = [
  { ...TERMS, endToEndId: 'MARCH-1', submittedOn: '2027-03-01' },
  { ...TERMS, endToEndId: 'FEBRUARY-1', submittedOn: '2027-02-01' },
];
const BOOKING = {
  id: 1,
  bookingDate: '2027-03-10',
  amountMinor: -99_00,
  endToEndId: null,
  mandateId: 'M-1',
  creditorId: null,
  returnReason: 'MD06',
};

function listReturnedIds(overrides) {
  return matchReturns(COLLECTIONS, [{ ...BOOKING, ...overrides }])
    .filter(collection => collection.debitReturn)
    .map(collection => collection.endToEndId);
}

describe('matchReturns', () => {
  it('matches by end-to-end ID, in any case', () => {
    expect(listReturnedIds({ endToEndId: 'February-1' })).toEqual(['FEBRUARY-1']);
  });

  it("falls back to the mandate's latest earlier collection", () => {
    expect(listReturnedIds({ bookingDate: '2027-02-20' })).toEqual(['FEBRUARY-1']);
  });

  it.each([
    ['no return reason', { returnReason: null }],
    ['another creditor ID', { creditorId: 'AT61ZZZ01234567890' }],
    ['the end-to-end ID of a collection made elsewhere', { endToEndId: 'OTHER-1' }],
    ['a smaller amount', { amountMinor: -3_00 }],
    ['another mandate', { endToEndId: 'MARCH-1', mandateId: 'M-2' }],
  ])('ignores a debit with %s', (_description, overrides) => {
    expect(listReturnedIds(overrides)).toEqual([]);
  });
});
