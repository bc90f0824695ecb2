import { createTestContext } from '../../../test/helpers/testContext';
import { createAccount, listAllTransactions } from '../../../test/helpers/testData';
import { getAccount } from '../../database/accountRepository';
import { editAccount, removeAccount } from '../accounts/manageAccounts';
import {
  addManualTransaction,
  editManualTransaction,
  removeManualTransaction,
} from './manualTransactions';

const FIELDS = {
  bookingDate: '2027-03-18',
  amountMinor: -420,
  counterpartyName: 'Café',
  purpose: '',
  categoryId: null,
};

let context;
let account;
let transaction;

beforeEach(async () => {
  context = await createTestContext();
  account = await createAccount(context, { isManual: true, openingBalanceMinor: 10000 });
  await addManualTransaction(context.database, account.id, FIELDS);
  [transaction] = await listAllTransactions(context);
});

async function getBalance() {
  return (await getAccount(context.database, account.id)).balanceMinor;
}

describe('the balance of a manual account', () => {
  it('is the opening balance plus the transactions', async () => {
    expect(await getBalance()).toBe(9580);
  });

  it('follows an edited amount', async () => {
    await editManualTransaction(context.database, transaction.id, { ...FIELDS, amountMinor: 500 });

    expect(await getBalance()).toBe(10500);
  });

  it('follows a deletion', async () => {
    await removeManualTransaction(context.database, transaction.id);

    expect(await getBalance()).toBe(10000);
  });

  it('follows an edited opening balance', async () => {
    await editAccount(context.database, account.id, { openingBalanceMinor: 5000 });

    expect(await getBalance()).toBe(4580);
  });
});

describe('addManualTransaction', () => {
  it('rejects an account that the bank keeps', async () => {
    const bankAccount = await createAccount(context);

    await expect(
      addManualTransaction(context.database, bankAccount.id, FIELDS),
    ).rejects.toMatchObject({ code: 'transactions.keptByBank' });
  });
});

describe('removeAccount', () => {
  it('deletes the transactions of the account', async () => {
    await removeAccount(context, account.id);

    expect(await listAllTransactions(context)).toEqual([]);
  });
});

describe('a withdrawal whose deposit in a cash account is entered by hand', () => {
  async function addDeposit(amountMinor) {
    const cash = await createAccount(context, { type: 'cash', isManual: true });
    const withdrawal = { ...FIELDS, amountMinor: -5000, purpose: 'Geldautomat' };
    await editManualTransaction(context.database, transaction.id, withdrawal);
    await addManualTransaction(context.database, cash.id, { ...FIELDS, amountMinor });
    return (await listAllTransactions(context))[1].id;
  }

  const isTransfer = async () => (await listAllTransactions(context))[0].isTransfer;

  it('is an expense again after the deposit is deleted', async () => {
    await removeManualTransaction(context.database, await addDeposit(5000));

    expect(await isTransfer()).toBe(false);
  });

  it.each([
    [5000, 500, false],
    [500, 5000, true],
  ])(
    'after a correction from %i to %i has isTransfer %s',
    async (typedMinor, amountMinor, expected) => {
      const depositId = await addDeposit(typedMinor);

      await editManualTransaction(context.database, depositId, { ...FIELDS, amountMinor });

      expect(await isTransfer()).toBe(expected);
    },
  );
});
