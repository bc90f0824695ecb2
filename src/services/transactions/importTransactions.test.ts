import { createTestContext } from '../../../test/helpers/testContext';
import {
  createAccount,
  createCategory,
  createRule,
  importEntries,
  listAllTransactions,
} from '../../../test/helpers/testData';
import { listSplitLines, saveManualCategory, saveSplitLines } from '../../database/splitRepository';
import { updateTransaction } from '../../database/transactionRepository';

let context;
let account;

beforeEach(async () => {
  context = await createTestContext();
  account = await createAccount(context);
});

const importRefresh = entries => importEntries(context, account, entries);
const importFile = (source, entries) =>
  importEntries(context, account, entries, { source, origin: 'file' });
const listRows = () => listAllTransactions(context);

describe('de-duplication', () => {
  it('keeps two rows when a purchase appears once and then twice in each later fetch', async () => {
    const purchase = { amountMinor: -350 };

    await importRefresh([purchase]);
    await importRefresh([purchase, purchase]);
    await importRefresh([purchase, purchase]);

    expect(await listRows()).toHaveLength(2);
  });

  it('counts occurrences per account', async () => {
    await importRefresh([{}]);

    const result = await importEntries(context, await createAccount(context), [{}]);

    expect(result.insertedCount).toBe(1);
  });

  it('matches a reference only together with date and amount', async () => {
    await importRefresh([{ bankReference: 'R1' }]);

    const result = await importRefresh([{ bankReference: 'R1', bookingDate: '2027-03-16' }]);

    expect(result.insertedCount).toBe(1);
  });

  it('adds no row when the bank changes a reference between fetches', async () => {
    await importRefresh([{ bankReference: 'R1' }]);

    const result = await importRefresh([{ bankReference: 'R2' }]);

    expect(result).toEqual({ insertedCount: 0, knownCount: 1 });
  });

  it('matches the same booking across formats despite different texts', async () => {
    await importRefresh([{ counterpartyName: 'VISA 4417', purpose: 'Debitk. 12' }]);

    const result = await importFile('csv', [{ counterpartyName: 'Kaufhaus', purpose: '' }]);

    expect(result.insertedCount).toBe(0);
  });

  it('lets the text break a tie across formats', async () => {
    await importRefresh([{ counterpartyName: 'Jürgen Müller' }]);

    await importFile('mt940', [
      { counterpartyName: 'ANNA SCHMIDT' },
      { counterpartyName: 'JUERGEN MUELLER' },
    ]);

    expect(await listRows()).toMatchObject([
      { counterpartyName: 'Jürgen Müller' },
      { counterpartyName: 'ANNA SCHMIDT' },
    ]);
  });

  it('keeps equal amounts of two payers that arrive in separate files of one format', async () => {
    await importFile('csv', [{ counterpartyName: 'Anna Schmidt' }]);

    const result = await importFile('csv', [{ counterpartyName: 'Jürgen Müller' }]);

    expect(result.insertedCount).toBe(1);
  });

  it('imports an entry that arrives late with an older booking date', async () => {
    await importRefresh([{ bookingDate: '2027-03-17' }]);

    const result = await importRefresh([
      { bookingDate: '2027-03-12' },
      { bookingDate: '2027-03-17' },
    ]);

    expect(result.insertedCount).toBe(1);
  });

  it('stores nothing when one entry is invalid', async () => {
    const entries = [...Array(600).fill({}), { amountMinor: 0.5 }];

    await importRefresh(entries).catch(() => {});

    expect(await listRows()).toEqual([]);
  });
});

describe('pending entries', () => {
  async function importEditedPendingEntry(entry) {
    await importRefresh([{ ...entry, status: 'pending' }]);
    const [{ id }] = await listRows();
    const category = await createCategory(context);
    await saveManualCategory(context.database, [id], category.id);
    await updateTransaction(context.database, id, { note: 'Birthday' });
    return { id, categoryId: category.id };
  }

  it('moves category and note to a booking with a changed amount, and flags it', async () => {
    const { categoryId } = await importEditedPendingEntry({
      amountMinor: -4000,
      bankReference: 'P1',
    });

    await importRefresh([{ amountMinor: -4600, bankReference: 'B7', bookingDate: '2027-03-17' }]);

    expect(await listRows()).toMatchObject([
      { amountMinor: -4600, status: 'booked', categoryId, note: 'Birthday', needsReview: true },
    ]);
  });

  it('moves the edits to a booking that the bank first listed beside its pending entry', async () => {
    const { categoryId } = await importEditedPendingEntry({});
    await importRefresh([{}, { status: 'pending' }]);

    await importRefresh([{}]);

    expect(await listRows()).toMatchObject([{ status: 'booked', categoryId, note: 'Birthday' }]);
  });

  it('does not move the edits of a cancelled entry to an earlier purchase', async () => {
    await importRefresh([{}, { status: 'pending' }]);
    await updateTransaction(context.database, (await listRows())[1].id, { note: 'Birthday' });

    await importRefresh([{}]);

    expect(await listRows()).toMatchObject([{ status: 'booked', note: '' }]);
  });

  it('prefers the booking with an equal amount', async () => {
    await importEditedPendingEntry({ amountMinor: -4000 });

    await importRefresh([
      { amountMinor: -4600 },
      { amountMinor: -4000, bookingDate: '2027-03-17' },
    ]);

    expect(await listRows()).toMatchObject([
      { amountMinor: -4000, note: 'Birthday', needsReview: false },
      { amountMinor: -4600, note: '' },
    ]);
  });

  it('flags an ambiguous pairing', async () => {
    await importEditedPendingEntry({});

    await importRefresh([{ bookingDate: '2027-03-16' }, { bookingDate: '2027-03-17' }]);

    expect((await listRows())[0]).toMatchObject({ note: 'Birthday', needsReview: true });
  });

  it('keeps the edits of an entry that is still pending', async () => {
    await importEditedPendingEntry({});

    await importRefresh([{ status: 'pending' }]);

    expect(await listRows()).toMatchObject([
      { status: 'pending', note: 'Birthday', needsReview: false },
    ]);
  });

  it('does not pair with a booking more than 10 days away', async () => {
    await importEditedPendingEntry({ bookingDate: '2027-03-01' });

    await importRefresh([{ bookingDate: '2027-03-12' }]);

    expect(await listRows()).toMatchObject([{ status: 'booked', note: '' }]);
  });

  it('adds the difference to moved splits as an uncategorised line', async () => {
    const { id, categoryId } = await importEditedPendingEntry({ amountMinor: -4000 });
    await saveSplitLines(context.database, id, [
      { categoryId, amountMinor: -3000, note: '' },
      { categoryId, amountMinor: -1000, note: '' },
    ]);

    await importRefresh([{ amountMinor: -4600 }]);

    expect(await listSplitLines(context.database, [id])).toMatchObject([
      { amountMinor: -3000 },
      { amountMinor: -1000 },
      { amountMinor: -600, categoryId: null },
    ]);
  });

  it('removes an entry that vanished without a booking', async () => {
    await importRefresh([{ status: 'pending' }]);

    await importRefresh([]);

    expect(await listRows()).toEqual([]);
  });

  it('dates an undated entry today', async () => {
    await importRefresh([{ status: 'pending', bookingDate: null, valueDate: null }]);

    expect(await listRows()).toMatchObject([{ bookingDate: '2027-03-18' }]);
  });

  it('is not changed by the pending entries of a file', async () => {
    await importRefresh([{ status: 'pending', amountMinor: -100 }]);

    await importFile('csv', [{ status: 'pending', amountMinor: -200 }]);

    expect(await listRows()).toMatchObject([{ amountMinor: -100 }]);
  });
});

describe('rules', () => {
  it('assigns the category of the highest-ranked matching rule', async () => {
    await createRule(context, { value: 'markt', categoryId: (await createCategory(context)).id });
    const topRule = await createRule(context, {
      value: 'SUPER',
      categoryId: (await createCategory(context)).id,
    });

    await importRefresh([{ counterpartyName: 'Supermarkt am Ring' }]);

    expect(await listRows()).toMatchObject([
      { categoryId: topRule.categoryId, ruleId: topRule.id },
    ]);
  });

  it('skips a disabled rule', async () => {
    const category = await createCategory(context);
    await createRule(context, { value: 'Kaufhaus', categoryId: category.id, isEnabled: false });

    await importRefresh([{}]);

    expect(await listRows()).toMatchObject([{ categoryId: null }]);
  });
});
