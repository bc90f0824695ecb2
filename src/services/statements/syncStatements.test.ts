import { PDFDocument } from 'pdf-lib';
import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { STATEMENT_MONTH_COUNT } from '../../../dev/fake-bank/jobs/statementJobs';
import { createPaymentContext } from '../../../test/helpers/paymentContext';
import { listStatements } from '../../database/statementRepository';
import { removeAccount } from '../accounts/manageAccounts';
import { listUserFiles } from '../vault/encryptedFileStore';
import { openStatement } from './openStatement';
import { listStatementAccounts } from './statementAccounts';
import { syncStatements } from './syncStatements';

async function createStatementContext(bankId = 'musterbank') {
  const { context, account, ...controls } = await createPaymentContext({
    bankId,
    tanKind: bankId === 'nordbank' ? 'photo' : 'typed',
  });
  return {
    ...controls,
    context,
    account,
    fetchStatements: () => syncStatements(context, { accountId: account.id }),
    listStored: () => listStatements(context.database),
  };
}

describe('syncStatements', () => {
  it.each([
    ['HKEKP 2', 'musterbank', { year: 2027, number: 2 }],
    ['HKEKP 1 in base64', 'nordbank', { year: 2027, number: null }],
    ['HKEKA 5', 'buergerbank', { period: { startDate: '2027-02-01', endDate: '2027-02-28' } }],
  ])('stores the PDFs of all pages of %s', async (_job, bankId, expected) => {
    const { context, fetchStatements, listStored } = await createStatementContext(bankId);

    expect(await fetchStatements()).toEqual({ newCount: STATEMENT_MONTH_COUNT, failures: [] });

    const [newest] = await listStored();
    const { file } = await openStatement(context, newest.id);
    expect(newest).toMatchObject(expected);
    expect((await PDFDocument.load(file.content)).getPageCount()).toBe(1);
  });

  it('fetches every account that has statements', async () => {
    const { context } = await createStatementContext();

    await syncStatements(context);

    const accounts = await listStatementAccounts(context.database);
    expect(
      accounts.filter(({ statements }) => statements.length > 0).map(({ iban }) => iban),
    ).toEqual([FAKE_ACCOUNTS.current.iban, FAKE_ACCOUNTS.savings.iban]);
  });

  it('stores no plaintext', async () => {
    const { context, fetchStatements, listStored } = await createStatementContext();
    await fetchStatements();

    const content = await context.fileStore.get((await listStored())[0].fileRef);

    expect(Buffer.from(content).includes('%PDF')).toBe(false);
  });

  it('sends one receipt per statement, also after a second fetch', async () => {
    const { bank, fetchStatements } = await createStatementContext();

    await fetchStatements();
    await fetchStatements();

    expect(bank.listExecutedOrders('HKQTG')).toHaveLength(STATEMENT_MONTH_COUNT);
  });

  it('sends no receipt if a statement cannot be stored', async () => {
    const { context, bank, fetchStatements } = await createStatementContext();
    jest.spyOn(context.fileStore, 'put').mockRejectedValue(new Error('ENOSPC'));

    expect((await fetchStatements()).failures).toHaveLength(1);
    expect(bank.listExecutedOrders('HKQTG')).toEqual([]);
  });

  it.each(['musterbank', 'nordbank'])(
    'stores no duplicate after a lost receipt at %s',
    async bankId => {
      const { dropConnectionAt, fetchStatements, listStored } =
        await createStatementContext(bankId);
      dropConnectionAt(/HKQTG:/, { isDelivered: false });
      await fetchStatements();

      expect(await fetchStatements()).toEqual({ newCount: 0, failures: [] });
      expect(await listStored()).toHaveLength(STATEMENT_MONTH_COUNT);
    },
  );

  it('keeps the first page if the second fails', async () => {
    const { dropConnectionAt, fetchStatements } = await createStatementContext();
    dropConnectionAt(/PAGE/, { isDelivered: false });

    expect(await fetchStatements()).toMatchObject({
      newCount: 5,
      failures: [{ name: 'Musterbank' }],
    });
  });
});

describe('a stored statement', () => {
  it('is unread until it is opened', async () => {
    const { context, fetchStatements, listStored } = await createStatementContext();
    await fetchStatements();
    const [{ id }] = await listStored();

    await openStatement(context, id);

    expect((await listStored()).filter(statement => statement.isRead)).toMatchObject([{ id }]);
  });

  it('loses its file when its account is deleted', async () => {
    const { context, account, fetchStatements } = await createStatementContext();
    await fetchStatements();

    await removeAccount(context, account.id);

    expect(await listUserFiles(context.fileStore)).toEqual([]);
  });
});
