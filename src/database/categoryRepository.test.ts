import { createTestContext } from '../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  createRule,
  importEntries,
  listAllTransactions,
} from '../../test/helpers/testData';
import { deleteCategory } from './categoryRepository';
import { listRules } from './ruleRepository';
import { listSplitLines, saveSplitLines } from './splitRepository';

describe('deleteCategory', () => {
  let context;
  let categoryId;

  beforeEach(async () => {
    context = await createTestContext();
    categoryId = (await createCategory(context)).id;
    await createRule(context, { value: 'Kaufhaus', categoryId });
    await importEntries(context, await createAccount(context), [{}, {}]);
    const [, { id, amountMinor }] = await listAllTransactions(context);
    await saveSplitLines(context.database, id, [{ categoryId, amountMinor, note: '' }]);
  });

  async function listReferences() {
    const [transaction, splitTransaction] = await listAllTransactions(context);
    const lines = await listSplitLines(context.database, [splitTransaction.id]);
    return [transaction, ...lines, ...(await listRules(context.database))].map(
      row => row.categoryId,
    );
  }

  it('moves transactions, split lines and rules to the replacement', async () => {
    const { id } = await createCategory(context);

    await deleteCategory(context.database, categoryId, id);

    expect(await listReferences()).toEqual([id, id, id]);
  });

  it('leaves transactions uncategorised and deletes rules without a replacement', async () => {
    await deleteCategory(context.database, categoryId, null);

    expect(await listReferences()).toEqual([null, null]);
  });
});
