import { createTestContext } from '../../test/helpers/testContext';
import { createAccount, importEntries, listAllTransactions } from '../../test/helpers/testData';
import { listSplitLines, saveManualCategory, saveSplitLines } from './splitRepository';
import { deleteTransactions } from './transactionRepository';

const SUM_ERROR = { message: expect.stringContaining('splits must sum to amount_minor') };

const buildLines = (...amounts) =>
  amounts.map(amountMinor => ({ categoryId: null, amountMinor, note: '' }));

let database;
let id;

beforeEach(async () => {
  const context = await createTestContext();
  database = context.database;
  await importEntries(context, await createAccount(context), [{ amountMinor: -9000 }]);
  [{ id }] = await listAllTransactions(context);
  await saveSplitLines(database, id, buildLines(-6000, -3000));
});

describe('splits', () => {
  it('rejects lines that miss the amount by one cent', async () => {
    await expect(saveSplitLines(database, id, buildLines(-6000, -2999))).rejects.toMatchObject(
      SUM_ERROR,
    );
  });

  it('keeps the previous lines after a rejection', async () => {
    await saveSplitLines(database, id, buildLines(-1)).catch(() => {});

    expect(await listSplitLines(database, [id])).toMatchObject(buildLines(-6000, -3000));
  });

  it.each([
    'UPDATE splits SET amount_minor = -1',
    'DELETE FROM splits WHERE line_index = 0',
    'UPDATE transactions SET amount_minor = -1',
  ])('rejects "%s"', async sql => {
    await expect(database.execute(sql)).rejects.toMatchObject(SUM_ERROR);
  });

  it('are removed when the transaction gets one category', async () => {
    await saveManualCategory(database, [id], null);

    expect(await listSplitLines(database, [id])).toEqual([]);
  });

  it('are removed with their transaction', async () => {
    await deleteTransactions(database, [id]);

    expect(await listSplitLines(database, [id])).toEqual([]);
  });
});
