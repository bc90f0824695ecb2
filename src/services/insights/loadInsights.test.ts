import { createHousehold, LANDLORD_IBAN, repeatMonthly } from '../../../test/helpers/householdData';
import { createTestContext } from '../../../test/helpers/testContext';
import { createAccount, importEntries } from '../../../test/helpers/testData';
import { saveContractRecord } from '../../database/contractRepository';
import { insertGroup } from '../../database/groupRepository';
import { replacePlannedPayments } from '../../database/plannedPaymentRepository';
import { buildContractRecord } from '../../domain/insights/contracts';
import { loadInsights } from './loadInsights';

const FREE_MINOR = 200000 - 98000 - 4499;

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const load = () => loadInsights(context.database, '2027-03-18');
const getFreeAmount = async () => (await load()).outlook.freeMinor;

function storePlannedPayment({ id: accountId }, amountMinor, terms) {
  const transfer = {
    counterparty: { name: 'Landlord', iban: LANDLORD_IBAN },
    amountMinor,
    currency: 'EUR',
  };
  return replacePlannedPayments(context.database, accountId, terms.kind, [
    { accountId, transfer, ...terms },
  ]);
}

const RENT_ORDER = {
  kind: 'standing',
  schedule: {
    firstDate: '2026-12-23',
    unit: 'month',
    interval: 1,
    executionDay: 23,
    lastDate: null,
  },
};

describe('free until payday', () => {
  it('is the balance less the contracts that are due before the salary', async () => {
    await createHousehold(context);

    expect((await load()).outlook).toMatchObject({ payday: '2027-03-25', freeMinor: FREE_MINOR });
  });

  it('counts a standing order that is also a detected contract once', async () => {
    await storePlannedPayment(await createHousehold(context), 98000, RENT_ORDER);

    const { outlook } = await load();

    expect(outlook).toMatchObject({
      freeMinor: FREE_MINOR,
      items: [{ origin: 'contract' }, { origin: 'standing' }],
    });
  });

  it('takes the amount of a changed standing order over that of its contract', async () => {
    await storePlannedPayment(await createHousehold(context), 150000, RENT_ORDER);

    expect(await getFreeAmount()).toBe(200000 - 150000 - 4499);
  });

  it('counts a scheduled transfer beside a standing order to the same recipient', async () => {
    const account = await createHousehold(context);
    await storePlannedPayment(account, 98000, RENT_ORDER);

    await storePlannedPayment(account, 98000, { kind: 'scheduled', executionDate: '2027-03-24' });

    expect(await getFreeAmount()).toBe(FREE_MINOR - 98000);
  });

  it('leaves out a scheduled transfer that was booked today', async () => {
    const account = await createHousehold(context);
    await storePlannedPayment(account, 5000, { kind: 'scheduled', executionDate: '2027-03-18' });

    await importEntries(context, account, [
      { bookingDate: '2027-03-18', amountMinor: -5000, counterpartyIban: LANDLORD_IBAN },
    ]);

    expect(await getFreeAmount()).toBe(FREE_MINOR);
  });

  it('counts a pending entry that pays a contract once', async () => {
    const account = await createHousehold(context);

    await importEntries(context, account, [
      { status: 'pending', counterpartyName: 'Netzwelle DSL', amountMinor: -4499 },
    ]);

    expect(await getFreeAmount()).toBe(FREE_MINOR);
  });

  it('subtracts any other pending entry', async () => {
    const account = await createHousehold(context);

    await importEntries(context, account, [{ status: 'pending', amountMinor: -4499 }]);

    expect(await getFreeAmount()).toBe(FREE_MINOR - 4499);
  });

  it('leaves out a dismissed contract', async () => {
    await createHousehold(context);
    const [dsl] = (await load()).contracts;

    await saveContractRecord(context.database, buildContractRecord(dsl, 'dismissed'));

    expect(await getFreeAmount()).toBe(FREE_MINOR + 4499);
  });

  it('subtracts a regular transfer to savings', async () => {
    const account = await createHousehold(context);
    const { iban } = await createAccount(context, {
      type: 'savings',
      iban: 'DE02500105170137075030',
      balanceMinor: 500000,
    });

    await importEntries(
      context,
      account,
      repeatMonthly('19', { counterpartyIban: iban, amountMinor: -30000 }),
    );

    expect(await getFreeAmount()).toBe(FREE_MINOR - 30000);
  });

  it('subtracts the debt on a card, and not its bill as well', async () => {
    const account = await createHousehold(context);
    const card = await createAccount(context, { type: 'creditCard', balanceMinor: -20000 });

    await importEntries(
      context,
      account,
      repeatMonthly('19', { purpose: 'Kreditkartenabrechnung', amountMinor: -20000 }),
    );
    await importEntries(context, card, repeatMonthly('19', { amountMinor: 20000 }));

    expect(await getFreeAmount()).toBe(FREE_MINOR - 20000);
  });

  it('subtracts the bill of a card in another group', async () => {
    const account = await createHousehold(context);
    const { id: groupId } = await insertGroup(context.database, 'account', 'Cards');
    const card = await createAccount(context, { type: 'creditCard', groupId });
    const bill = { purpose: 'Kreditkartenabrechnung', amountMinor: -20000 };

    await importEntries(context, account, repeatMonthly('19', bill));
    await importEntries(context, card, repeatMonthly('19', { amountMinor: 20000 }));

    expect(await getFreeAmount()).toBe(FREE_MINOR - 20000);
  });

  it('leaves out the accounts of another group', async () => {
    await createHousehold(context);
    const club = await insertGroup(context.database, 'account', 'Club');

    await createAccount(context, { groupId: club.id, balanceMinor: 1200000 });

    expect(await getFreeAmount()).toBe(FREE_MINOR);
  });

  it('has no figure with too little history', async () => {
    await importEntries(context, await createAccount(context), [{ bookingDate: '2027-02-01' }]);

    expect((await load()).outlook).toBe('tooLittleHistory');
  });
});

describe('overdraft warning', () => {
  it('names the first day below zero', async () => {
    await createHousehold(context, { balanceMinor: 100000 });

    expect((await load()).warnings).toMatchObject([{ date: '2027-03-23', amountMinor: -2499 }]);
  });
});
