import { buildDebitItem, buildMandateRecord, getSequenceType } from './mandates';

const MANDATE = {
  name: 'Mia Otto',
  holderName: null,
  iban: 'DE02',
  signedOn: '2024-01-15',
  lastCollectedOn: null,
  isOneOff: false,
  isRevoked: false,
};
const COLLECTION = { date: '2025-04-01', iban: 'DE02', sequenceType: 'RCUR', debitReturn: null };
const RETURN = { reason: 'AM04' };

function buildRecord(collections, overrides = {}, date = '2026-01-01') {
  return buildMandateRecord({ ...MANDATE, ...overrides }, collections, date);
}

describe('buildMandateRecord', () => {
  it.each([
    ['2027-01-15', 'active'],
    ['2027-01-16', 'expired'],
  ])('on %s reports an unused mandate as %s', (date, expected) => {
    expect(buildRecord([], {}, date).status).toBe(expected);
  });

  it('counts the 36 months from the last collection, even a returned one', () => {
    expect(buildRecord([{ ...COLLECTION, debitReturn: RETURN }]).expiresOn).toBe('2028-04-01');
  });

  it.each(['OOFF', 'FNAL'])('completes a mandate after %s', sequenceType => {
    expect(buildRecord([{ ...COLLECTION, sequenceType }]).status).toBe('completed');
  });

  it('keeps a mandate active whose final collection was returned', () => {
    expect(buildRecord([{ ...COLLECTION, sequenceType: 'FNAL', debitReturn: RETURN }]).status).toBe(
      'active',
    );
  });
});

describe('getSequenceType', () => {
  it.each([
    ['FRST', 'only new mandates', [buildRecord([])], false],
    ['RCUR', 'new and used mandates', [buildRecord([]), buildRecord([COLLECTION])], false],
    [
      'RCUR',
      'a mandate used without Kontor',
      [buildRecord([], { lastCollectedOn: '2025-01-02' })],
      false,
    ],
    ['FNAL', 'a final collection', [buildRecord([COLLECTION])], true],
    ['OOFF', 'a one-off mandate', [buildRecord([], { isOneOff: true })], true],
  ])('returns %s for %s', (expected, _description, mandates, isFinal) => {
    expect(getSequenceType(mandates, isFinal)).toBe(expected);
  });
});

describe('buildDebitItem', () => {
  it('announces an IBAN that has changed since the last collection', () => {
    const item = buildDebitItem(buildRecord([{ ...COLLECTION, iban: 'DE01' }]), 100, 'Beitrag');

    expect(item.mandate.amendment).toEqual({ hasNewDebtorAccount: true });
  });

  it('debits the account holder on behalf of the member', () => {
    const item = buildDebitItem(buildRecord([], { holderName: 'Eva Otto' }), 100, 'Beitrag');

    expect(item).toMatchObject({
      counterparty: { name: 'Eva Otto' },
      ultimateDebtorName: 'Mia Otto',
    });
  });
});
