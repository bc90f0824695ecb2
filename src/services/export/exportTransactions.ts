import { KontorError } from '../../domain/errors';
import { buildFileName } from '../../domain/fileNames';
import { writeCamt } from '../../formats/camt/writeCamt';
import { writeCsv } from '../../formats/csv/writeCsv';
import { writeMt940 } from '../../formats/mt940/writeMt940';
import type { ProgressOptions } from '../../formats/progress';
import type { SharedFile } from '../../platform/sharing';
import type { Language } from '../../types/primitives';
import { loadExportEntries } from './loadExportEntries';
import {
  type ExportContext,
  type ExportScope,
  type ExportSummary,
  summariseExport,
} from './summariseExport';

export const EXPORT_FORMATS = ['csv', 'camt', 'mt940'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest extends ExportScope, ProgressOptions {
  format: ExportFormat;
  /** The language of the CSV headings. */
  language: Language;
}

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  camt: { extension: 'xml', mimeType: 'application/xml' },
  mt940: { extension: 'sta', mimeType: 'application/octet-stream' },
};

/** Returns the opening balance, or throws if a statement with true balances cannot be written. */
function requireOpeningBalance(summary: ExportSummary): number {
  const { account, foreignCurrencyCount, openingBalanceMinor } = summary;
  if (foreignCurrencyCount > 0) {
    throw new KontorError(
      'files.mixedCurrencies',
      `${foreignCurrencyCount} transactions are not in ${account.currency}`,
    );
  }
  if (openingBalanceMinor === null) {
    throw new KontorError('files.balanceUnknown', `account ${account.id} has no balance`);
  }
  return openingBalanceMinor;
}

/** Returns a file with the booked transactions of one account and date range. */
export async function exportTransactions(
  { database, clock }: ExportContext,
  request: ExportRequest,
): Promise<SharedFile> {
  const { format, language, onProgress } = request;
  const loadOptions: ProgressOptions = { onProgress: fraction => onProgress?.(fraction / 2) };
  const writeOptions: ProgressOptions = {
    onProgress: fraction => onProgress?.((1 + fraction) / 2),
  };
  const [summary, entries] = await database.runAtomically(async scope => {
    const scopeSummary = await summariseExport({ database: scope, clock }, request);
    return [scopeSummary, await loadExportEntries(scope, scopeSummary, loadOptions)] as const;
  });
  const { account, period } = summary;

  function writeContent(): Promise<Uint8Array> {
    if (format === 'csv') {
      return writeCsv(entries, language, writeOptions);
    }
    const statement = {
      account,
      period,
      entries,
      openingBalanceMinor: requireOpeningBalance(summary),
      createdAt: clock.getTimestamp(),
    };
    return format === 'camt'
      ? writeCamt(statement, 'camt.053.001.08', writeOptions)
      : writeMt940(statement, writeOptions);
  }

  const { extension, mimeType } = FILE_TYPES[format];
  return {
    name: buildFileName([account.name, period.startDate, period.endDate], extension),
    mimeType,
    content: await writeContent(),
  };
}
