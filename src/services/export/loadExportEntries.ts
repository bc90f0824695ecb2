import { listBookedPage } from '../../database/bookedHistoryRepository';
import { listCategories } from '../../database/categoryRepository';
import type { Database } from '../../database/database';
import { listGroups } from '../../database/groupRepository';
import { listSplitLines } from '../../database/splitRepository';
import type { CsvExportEntry, CsvExportLine } from '../../formats/csv/writeCsv';
import { createSlicedMapper, type ProgressOptions } from '../../formats/progress';
import type { SplitLine, Transaction } from '../../types/transaction';
import { groupBy, indexById } from '../../utils/collections';
import type { ExportSummary } from './summariseExport';

type LineBuilder = (line: SplitLine) => CsvExportLine;

async function createLineBuilder(database: Database): Promise<LineBuilder> {
  const categories = indexById(await listCategories(database));
  const groups = indexById(await listGroups(database, 'category'));
  return ({ amountMinor, categoryId, note }) => {
    const category = categories.get(categoryId ?? '');
    const group = groups.get(category?.groupId ?? '');
    return { amountMinor, note, categoryName: category?.name, categoryGroupName: group?.name };
  };
}

function buildExportEntry(
  transaction: Transaction,
  line: CsvExportLine,
  accountLabel: string,
  splits: CsvExportLine[] | undefined,
): CsvExportEntry {
  return {
    bookingDate: transaction.bookingDate,
    valueDate: transaction.valueDate,
    currency: transaction.currency,
    status: transaction.status,
    counterpartyName: transaction.counterpartyName,
    counterpartyIban: transaction.counterpartyIban ?? undefined,
    counterpartyBic: transaction.counterpartyBic ?? undefined,
    purpose: transaction.purpose,
    bookingText: transaction.bookingText ?? undefined,
    bankReference: transaction.bankReference ?? undefined,
    endToEndId: transaction.endToEndId ?? undefined,
    batchReference: transaction.batchReference ?? undefined,
    mandateId: transaction.mandateId ?? undefined,
    creditorId: transaction.creditorId ?? undefined,
    returnReason: transaction.returnReason ?? undefined,
    originalAmount: transaction.originalAmount ?? undefined,
    accountLabel,
    splits,
    ...line,
  };
}

/** Returns the booked transactions of the period with their categories and splits, oldest first. */
export async function loadExportEntries(
  database: Database,
  { account, period, transactionCount }: ExportSummary,
  options: ProgressOptions,
): Promise<CsvExportEntry[]> {
  const accountLabel = account.iban ?? account.number ?? account.name;
  const buildLine = await createLineBuilder(database);
  const mapTransactions = createSlicedMapper(transactionCount, options);
  const entries: CsvExportEntry[] = [];
  let page = await listBookedPage(database, account.id, period);
  while (page.length > 0) {
    const splitIds = page.filter(({ hasSplits }) => hasSplits).map(({ id }) => id);
    const linesById = groupBy(await listSplitLines(database, splitIds), line => line.transactionId);
    const pageEntries = await mapTransactions(page, transaction => {
      const splits = linesById.get(transaction.id)?.map(buildLine);
      return buildExportEntry(transaction, buildLine(transaction), accountLabel, splits);
    });
    entries.push(...pageEntries);
    page = await listBookedPage(database, account.id, period, page[page.length - 1]);
  }
  return entries;
}
