import { getGermanBankCode } from '../../domain/iban';
import { getDecimalCount, negateAmount, roundAmount } from '../../domain/money';
import type { DatedBalance } from '../../types/statement';
import type { AccountStatement, StatementAccount } from '../accountStatement';
import type { TextSource } from '../decodeText';
import { readCurrency, readReference } from '../fieldValues';
import { createFieldError, createWrongFormatError, type SourceLocation } from '../formatErrors';
import { createSlicedMapper, type ProgressOptions } from '../progress';
import { readOptionalDate } from '../xml/isoValues';
import { findMessages, parseXml } from '../xml/parseXml';
import { findNode, findText, getChildren, type XmlNode } from '../xml/xmlNode';
import { readCamtEntry, readIsDebit } from './readCamtEntry';

/** The statement element of camt.052, camt.053 and camt.054, by message element. */
const STATEMENT_NAMES = {
  BkToCstmrAcctRpt: 'Rpt',
  BkToCstmrStmt: 'Stmt',
  BkToCstmrDbtCdtNtfctn: 'Ntfctn',
};

/** Some banks write balances as floating-point numbers with 13 decimals, so these are rounded. */
function readBalance(balance: XmlNode, location: SourceLocation): DatedBalance {
  const amountText = findText(balance, 'Amt');
  if (!amountText || !/^(\d{1,13}(\.\d*)?|\.\d+)$/.test(amountText)) {
    throw createFieldError('balance', amountText, location);
  }
  const currency = readCurrency(findText(balance, 'Amt', '@Ccy'), location);
  const magnitude = roundAmount(Number(`${amountText}e${getDecimalCount(currency)}`));
  return {
    amountMinor: readIsDebit(balance, location) ? negateAmount(magnitude) : magnitude,
    currency,
    date: readOptionalDate(findNode(balance, 'Dt'), location),
  };
}

function findBalances(statement: XmlNode, typeCode: string): XmlNode[] {
  return getChildren(statement, 'Bal').filter(
    balance => findText(balance, 'Tp', 'CdOrPrtry', 'Cd') === typeCode,
  );
}

function readAccount(statement: XmlNode): StatementAccount {
  const account = findNode(statement, 'Acct');
  const iban = findText(account, 'Id', 'IBAN') ?? null;
  return {
    iban,
    bankCode: iban && getGermanBankCode(iban),
    number: readReference(findText(account, 'Id', 'Othr', 'Id')) ?? null,
    currency: findText(account, 'Ccy') ?? findText(statement, 'Bal', 'Amt', '@Ccy') ?? null,
  };
}

/** Reads camt.052 reports, camt.053 statements and camt.054 notifications of any version. */
export async function readCamt(
  source: TextSource,
  options: ProgressOptions = {},
): Promise<AccountStatement[]> {
  const xml = await parseXml(source, ['Ntry']);
  const statementNodes = Object.entries(STATEMENT_NAMES).flatMap(([messageName, statementName]) =>
    findMessages(xml, messageName).flatMap(message => getChildren(message, statementName)),
  );
  const entryCount = statementNodes.flatMap(node => getChildren(node, 'Ntry')).length;
  if (statementNodes.length === 0 || entryCount !== xml.recordCount) {
    throw createWrongFormatError('CAMT');
  }
  const mapEntries = createSlicedMapper(entryCount, options);
  const statements: AccountStatement[] = [];
  for (const node of statementNodes) {
    const location: SourceLocation = { unit: 'statement', position: statements.length + 1 };
    const opening = findBalances(node, 'OPBD')[0] ?? findBalances(node, 'PRCD')[0];
    const closing = findBalances(node, 'CLBD').pop();
    const entries = await mapEntries(getChildren(node, 'Ntry'), (reference, position) =>
      readCamtEntry(xml.parseRecord(reference), { unit: 'entry', position }),
    );
    statements.push({
      account: readAccount(node),
      openingBalance: opening ? readBalance(opening, location) : null,
      closingBalance: closing ? readBalance(closing, location) : null,
      entries: entries.filter(entry => entry !== null),
    });
  }
  return statements;
}
