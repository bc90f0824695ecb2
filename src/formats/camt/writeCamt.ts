import { utf8fromString } from '@exodus/bytes/utf8.js';
import { sumAmounts } from '../../domain/money';
import type { DatedBalance, StatementEntry } from '../../types/statement';
import { concatenateBytes } from '../../utils/concatenateBytes';
import type { StatementContent } from '../accountStatement';
import { collapseWhitespace, readBic, readIban } from '../fieldValues';
import { mapInSlices, type ProgressOptions } from '../progress';
import {
  buildAmountElement,
  buildCreationTimeElement,
  buildElement,
  buildIsoDocument,
  buildTextElement,
} from '../xml/buildXml';

const ELEMENT_NAMES = {
  'camt.052.001.08': { message: 'BkToCstmrAcctRpt', statement: 'Rpt' },
  'camt.053.001.08': { message: 'BkToCstmrStmt', statement: 'Stmt' },
};

export type CamtVersion = keyof typeof ELEMENT_NAMES;

/** Entries are encoded one by one, because encoding a whole document would block the UI. */
const ENTRY_PLACEHOLDER = '<Ntry/>';
const MAX_ACCOUNT_NUMBER_LENGTH = 34;
const MAX_REFERENCE_LENGTH = 35;
const MAX_TEXT_LENGTH = 140;
/** Up to 140 characters, ending at a space if there is one. */
const PURPOSE_LINE_PATTERN = /\S.{0,139}(?= |$)|\S{140}/gu;

function buildReference(path: string, reference: string | undefined): string {
  return buildTextElement(path, reference?.slice(0, MAX_REFERENCE_LENGTH));
}

function buildDirection(amountMinor: number): string {
  return buildTextElement('CdtDbtInd', amountMinor < 0 ? 'DBIT' : 'CRDT');
}

function buildParties(entry: StatementEntry): string {
  // A returned payment keeps the debtor and the creditor of the original one.
  const isDebit = entry.amountMinor < 0;
  const role = isDebit === Boolean(entry.returnReason) ? 'Dbtr' : 'Cdtr';
  const name = buildTextElement('Nm', entry.counterpartyName.slice(0, MAX_TEXT_LENGTH));
  const account = buildTextElement(`${role}Acct/Id/IBAN`, readIban(entry.counterpartyIban));
  const creditorId = buildReference('Id/PrvtId/Othr/Id', entry.creditorId);
  const parties =
    role === 'Cdtr'
      ? [buildElement('Cdtr/Pty', [name, creditorId]), account]
      : [buildElement('Dbtr/Pty', [name]), account, buildElement('Cdtr/Pty', [creditorId])];
  return (
    buildElement('RltdPties', parties) +
    buildTextElement(`RltdAgts/${role}Agt/FinInstnId/BICFI`, readBic(entry.counterpartyBic))
  );
}

function buildEntry(entry: StatementEntry): string {
  const purposeLines = collapseWhitespace(entry.purpose).match(PURPOSE_LINE_PATTERN) ?? [];
  const originalAmount = entry.originalAmount && buildAmountElement('Amt', entry.originalAmount);
  // A shortened reference would no longer be unique, so one that does not fit is left out.
  const { bankReference = '' } = entry;
  return buildElement('Ntry', [
    buildAmountElement('Amt', entry),
    buildDirection(entry.amountMinor),
    buildTextElement('Sts/Cd', entry.status === 'booked' ? 'BOOK' : 'PDNG'),
    buildTextElement('BookgDt/Dt', entry.bookingDate),
    buildTextElement('ValDt/Dt', entry.valueDate),
    buildTextElement(
      'AcctSvcrRef',
      bankReference.length <= MAX_REFERENCE_LENGTH ? bankReference : '',
    ),
    '<BkTxCd/>',
    buildElement('NtryDtls/TxDtls', [
      buildElement('Refs', [
        buildReference('PmtInfId', entry.batchReference),
        buildReference('EndToEndId', entry.endToEndId),
        buildReference('MndtId', entry.mandateId),
      ]),
      buildAmountElement('Amt', entry),
      buildElement('AmtDtls/InstdAmt', [originalAmount ?? '']),
      buildParties(entry),
      buildElement(
        'RmtInf',
        purposeLines.map(line => buildTextElement('Ustrd', line)),
      ),
      buildTextElement('RtrInf/Rsn/Cd', entry.returnReason),
    ]),
    buildTextElement('AddtlNtryInf', entry.bookingText?.slice(0, MAX_TEXT_LENGTH)),
  ]);
}

function buildBalance(typeCode: 'OPBD' | 'CLBD', balance: DatedBalance): string {
  return buildElement('Bal', [
    buildTextElement('Tp/CdOrPrtry/Cd', typeCode),
    buildAmountElement('Amt', balance),
    buildDirection(balance.amountMinor),
    buildTextElement('Dt/Dt', balance.date),
  ]);
}

function buildAccount(account: StatementContent['account']): string {
  const number = account.number?.slice(0, MAX_ACCOUNT_NUMBER_LENGTH) || 'NOTPROVIDED';
  return buildElement('Acct', [
    buildTextElement('Id/IBAN', readIban(account.iban ?? '')) ||
      buildTextElement('Id/Othr/Id', number),
    buildTextElement('Ccy', account.currency),
    buildTextElement('Ownr/Nm', account.holderName?.slice(0, MAX_TEXT_LENGTH)),
    buildTextElement('Svcr/FinInstnId/BICFI', readBic(account.bic ?? '')),
  ]);
}

/** Returns one statement or report as UTF-8. Pending entries do not count towards the balance. */
export async function writeCamt(
  { account, period, openingBalanceMinor, entries, createdAt }: StatementContent,
  version: CamtVersion,
  options: ProgressOptions = {},
): Promise<Uint8Array> {
  const { currency } = account;
  const closingBalanceMinor =
    openingBalanceMinor + sumAmounts(entries.filter(entry => entry.status === 'booked'));
  const id = `KONTOR-${createdAt}`;
  const message = buildElement(ELEMENT_NAMES[version].message, [
    buildElement('GrpHdr', [buildTextElement('MsgId', id), buildCreationTimeElement(createdAt)]),
    buildElement(ELEMENT_NAMES[version].statement, [
      buildTextElement('Id', id),
      buildCreationTimeElement(createdAt),
      buildElement('FrToDt', [
        buildTextElement('FrDtTm', `${period.startDate}T00:00:00`),
        buildTextElement('ToDtTm', `${period.endDate}T23:59:59`),
      ]),
      buildAccount(account),
      buildBalance('OPBD', { amountMinor: openingBalanceMinor, currency, date: period.startDate }),
      buildBalance('CLBD', { amountMinor: closingBalanceMinor, currency, date: period.endDate }),
      ENTRY_PLACEHOLDER,
    ]),
  ]);
  const [head, tail] = buildIsoDocument(version, message).split(ENTRY_PLACEHOLDER);
  const body = await mapInSlices(
    entries,
    entry => utf8fromString(`${buildEntry(entry)}\n`),
    options,
  );
  return concatenateBytes([utf8fromString(head), ...body, utf8fromString(tail)]);
}
