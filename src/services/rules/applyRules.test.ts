import { createTestContext } from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  createRule,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { countRuleMatches } from '../../database/ruleMatchRepository';
import { deleteRule, reorderRules } from '../../database/ruleRepository';
import { saveManualCategory } from '../../database/splitRepository';
import { insertStarterData } from '../categories/insertStarterData';
import { applyRules } from './applyRules';

let context;
let categoryId;

beforeEach(async () => {
  context = await createTestContext();
  categoryId = (await createCategory(context)).id;
  await importEntries(context, await createAccount(context), [
    { counterpartyName: 'REWE Markt', purpose: 'Hauptstraße', amountMinor: -5000 },
    { counterpartyName: 'Markt', purpose: 'Rewe*', amountMinor: -4999 },
    { counterpartyName: 'Ärzte', counterpartyIban: 'DE02120300000000202051', amountMinor: 5001 },
  ]);
});

const listCategoryIds = async () => (await listAllTransactions(context)).map(row => row.categoryId);

describe.each([
  ['counterparty', 'contains', 'markt', [true, true, false]],
  ['counterparty', 'contains', 'rewe', [true, false, false]],
  ['counterparty', 'startsWith', 'markt', [false, true, false]],
  ['counterparty', 'equals', 'AERZTE', [false, false, true]],
  ['purpose', 'contains', 'strasse', [true, false, false]],
  ['purpose', 'contains', '*', [false, true, false]],
  ['purpose', 'equals', 'rewe', [false, false, false]],
  ['iban', 'startsWith', 'DE02 1203', [false, false, true]],
  ['amount', 'equals', '5000', [true, false, false]],
  ['amount', 'greater', '4999', [true, false, true]],
  ['amount', 'greater', '+4999', [false, false, true]],
  ['amount', 'less', '-5000', [false, true, false]],
])('the rule "%s %s %s"', (field, operator, value, expectedMatches) => {
  it('categorises the matching transactions', async () => {
    await createRule(context, { field, operator, value, categoryId });

    await applyRules(context.database);

    expect((await listCategoryIds()).map(Boolean)).toEqual(expectedMatches);
  });

  it('has the same count in the editor', async () => {
    const matchCount = await countRuleMatches(context.database, { field, operator, value });

    expect(matchCount).toBe(expectedMatches.filter(Boolean).length);
  });
});

describe('applyRules', () => {
  it('never overwrites a manual category', async () => {
    const manualCategory = await createCategory(context);
    const [{ id }] = await listAllTransactions(context);
    await saveManualCategory(context.database, [id], manualCategory.id);
    await createRule(context, { value: 'markt', categoryId });

    await applyRules(context.database);

    expect(await listCategoryIds()).toEqual([manualCategory.id, categoryId, null]);
  });

  it('follows a changed order', async () => {
    const first = await createRule(context, { value: 'markt', categoryId });
    const second = await createRule(context, {
      value: 'markt',
      categoryId: (await createCategory(context)).id,
    });
    await reorderRules(context.database, [first.id, second.id]);

    await applyRules(context.database);

    expect(await listCategoryIds()).toEqual([categoryId, categoryId, null]);
  });

  it('removes the category of a deleted rule', async () => {
    const rule = await createRule(context, { value: 'markt', categoryId });
    await applyRules(context.database);
    await deleteRule(context.database, rule.id);

    await applyRules(context.database);

    expect(await listCategoryIds()).toEqual([null, null, null]);
  });

  it('ranks a new rule above the starter rules', async () => {
    await insertStarterData(context.database, 'de');
    await createRule(context, { value: 'rewe', categoryId });

    await applyRules(context.database);

    expect((await listCategoryIds())[0]).toBe(categoryId);
  });
});
