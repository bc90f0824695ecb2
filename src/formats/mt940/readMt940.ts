import type { CurrencyCode } from '../../types/primitives';
import type { AccountStatement, StatementAccount } from '../accountStatement';
import { decodeText, type TextSource } from '../decodeText';
import { readCurrency, readIban, readReference } from '../fieldValues';
import { createFieldError, createTruncationError, createWrongFormatError } from '../formatErrors';
import { createSlicedMapper, type ProgressOptions, type SlicedMapper } from '../progress';
import { readBalance, readEntry, type EntryFields } from './readEntry';
import { splitStatements, type Mt940Field } from './splitStatements';

export interface Mt940Options extends ProgressOptions {
  /** The account's currency, for an MT942 report that lacks its `:34F:` field. */
  defaultCurrency?: CurrencyCode;
}

/** Field `:25:` is `bankCode/number`, `bic/number` or an IBAN, each with an optional currency. */
function readAccount(text: string, currency: CurrencyCode | null): StatementAccount {
  const identifier = currency && text.endsWith(currency) ? text.slice(0, -3).trim() : text;
  const parts = identifier.split('/');
  const accountPart = parts[1] ?? parts[0];
  const iban = readIban(accountPart) ?? null;
  return {
    iban,
    bankCode: parts.length > 1 && /^\d{8}$/.test(parts[0]) ? parts[0] : null,
    number: iban ? null : (readReference(accountPart) ?? null),
    currency,
  };
}

function groupEntryFields(fields: Mt940Field[]): EntryFields[] {
  const entries: EntryFields[] = [];
  let entry: EntryFields | undefined;
  for (const field of fields) {
    if (field.tag === '61') {
      entry = { statementLine: field, detailLines: [] };
      entries.push(entry);
    } else if (field.tag === '86') {
      for (const line of field.lines) {
        entry?.detailLines.push(line);
      }
    } else if (field.tag !== 'NS') {
      // A `:86:` after the closing balance describes the statement, not its last entry.
      entry = undefined;
    }
  }
  return entries;
}

async function readStatement(
  fields: Mt940Field[],
  mapEntries: SlicedMapper,
  defaultCurrency: CurrencyCode | undefined,
): Promise<AccountStatement> {
  const findField = (tagPrefix: string): Mt940Field | undefined =>
    fields.find(field => field.tag.startsWith(tagPrefix));
  const openingField = findField('60');
  const closingField = findField('62');
  if (openingField && !closingField) {
    throw createTruncationError('the closing balance');
  }
  if (closingField && !openingField) {
    throw createFieldError('balance', undefined, fields[0].location);
  }
  const entryFields = groupEntryFields(fields);
  if (!openingField && !findField('34F') && !findField('13') && entryFields.length === 0) {
    throw createTruncationError('the opening balance');
  }
  const openingBalance = openingField ? readBalance(openingField) : null;
  const currency =
    openingBalance?.currency ?? findField('34F')?.lines[0].slice(0, 3) ?? defaultCurrency;
  // Only MT942 interim reports have no balances.
  const status = openingBalance ? 'booked' : 'pending';
  return {
    account: readAccount(findField('25')?.lines[0].trim() ?? '', currency ?? null),
    openingBalance,
    closingBalance: closingField ? readBalance(closingField) : null,
    entries: await mapEntries(entryFields, entry =>
      readEntry(entry, readCurrency(currency, entry.statementLine.location), status),
    ),
  };
}

/** Reads MT940 statements and MT942 interim reports. The entries of the latter are pending. */
export async function readMt940(
  source: TextSource,
  options: Mt940Options = {},
): Promise<AccountStatement[]> {
  const fieldLists = await splitStatements(await decodeText(source));
  if (fieldLists.length === 0) {
    throw createWrongFormatError('MT940');
  }
  const entryCount = fieldLists.flat().filter(field => field.tag === '61').length;
  const mapEntries = createSlicedMapper(entryCount, options);
  const statements: AccountStatement[] = [];
  for (const fields of fieldLists) {
    statements.push(await readStatement(fields, mapEntries, options.defaultCurrency));
  }
  return statements;
}
