import { evaluateDetection } from '../../../test/helpers/evaluateDetection';
import { buildContractRecord, getPriceRise, isOverdue, mergeContracts } from './contracts';
import { detectContracts } from './detectContracts';

/** `rows` are `[bookingDate, amountMinor]`, oldest first. */
function detectFrom(rows, fields = {}) {
  const defaults = {
    accountId: 'a',
    currency: 'EUR',
    counterpartyName: 'Netzwelle',
    counterpartyIban: null,
    creditorId: null,
    mandateId: null,
  };
  return detectContracts(
    rows
      .map(([bookingDate, amountMinor = -3999], id) => ({
        ...defaults,
        ...fields,
        id,
        bookingDate,
        amountMinor,
      }))
      .reverse(),
  );
}

const THREE_MONTHS = [['2026-12-22'], ['2027-01-22'], ['2027-02-22']];

describe('detectContracts', () => {
  it('reaches 95 % precision and 90 % recall on households that it was not tuned on', async () => {
    const { precision, recall } = await evaluateDetection(5001, 60);

    expect(precision).toBeGreaterThanOrEqual(0.95);
    expect(recall).toBeGreaterThanOrEqual(0.9);
  });

  it('returns to the due day after a weekend shift', async () => {
    const contracts = await detectFrom([
      ['2026-10-01'],
      ['2026-11-02'],
      ['2026-12-01'],
      ['2027-01-04'],
    ]);

    expect(contracts).toMatchObject([{ intervalMonths: 1, nextDate: '2027-02-01' }]);
  });

  it('expects a salary before the weekend if it came early before', async () => {
    const dates = [
      '2026-10-23',
      '2026-11-25',
      '2026-12-24',
      '2027-01-25',
      '2027-02-25',
      '2027-03-25',
    ];

    const contracts = await detectFrom(dates.map(date => [date, 315000]));

    expect(contracts).toMatchObject([{ nextDate: '2027-04-23' }]);
  });

  it('bridges a skipped month', async () => {
    const [contract] = await detectFrom([['2026-10-22'], ...THREE_MONTHS]);

    expect(contract.payments).toHaveLength(4);
  });

  it('detects a yearly direct debit from two payments', async () => {
    const contracts = await detectFrom(
      [
        ['2025-03-24', -29900],
        ['2026-03-24', -30799],
      ],
      { mandateId: 'M1' },
    );

    expect(contracts).toMatchObject([
      { intervalMonths: 12, nextDate: '2027-03-24', amountMinor: -30799 },
    ]);
  });

  it('does not take regular cash withdrawals for a contract', async () => {
    expect(await detectFrom(THREE_MONTHS, { bookingText: 'BARGELDAUSZAHLUNG' })).toEqual([]);
  });

  it('reports a price rise', async () => {
    const [contract] = await detectFrom([...THREE_MONTHS, ['2027-03-22', -4499]]);

    expect(getPriceRise(contract)).toBe(500);
  });
});

describe('mergeContracts', () => {
  async function decide(status, changes = {}) {
    const [contract] = await detectFrom(THREE_MONTHS);
    return { ...buildContractRecord(contract, status), ...changes };
  }

  it('reports a payment that is a week late as overdue', async () => {
    const [contract] = mergeContracts(await detectFrom(THREE_MONTHS), [], '2027-03-29');

    expect(isOverdue(contract, '2027-03-29')).toBe(true);
  });

  it('drops an unconfirmed contract that has ended', async () => {
    expect(mergeContracts(await detectFrom(THREE_MONTHS), [], '2027-06-01')).toEqual([]);
  });

  it('keeps a dismissal after another payment at a new price', async () => {
    const detected = await detectFrom([...THREE_MONTHS, ['2027-03-22', -4499]]);

    expect(mergeContracts(detected, [await decide('dismissed')], '2027-03-23')).toMatchObject([
      { status: 'dismissed' },
    ]);
  });

  it('uses a corrected amount until the next payment', async () => {
    const record = await decide('confirmed', { amountMinor: -1000 });

    expect(mergeContracts(await detectFrom(THREE_MONTHS), [record], '2027-03-01')).toMatchObject([
      { amountMinor: -1000 },
    ]);
  });

  it('counts an added contract once after its payments are detected', async () => {
    const record = await decide('confirmed', {
      name: 'DSL',
      nextDate: '2026-12-22',
      lastPayment: null,
    });

    expect(mergeContracts(await detectFrom(THREE_MONTHS), [record], '2027-03-01')).toMatchObject([
      { name: 'DSL', nextDate: '2027-03-22' },
    ]);
  });
});
