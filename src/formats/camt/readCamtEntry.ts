import { negateAmount } from '../../domain/money';
import type { Money } from '../../types/primitives';
import type { EntryStatus, StatementEntry } from '../../types/statement';
import { collapseWhitespace, readIban, readReference } from '../fieldValues';
import { createFieldError, type SourceLocation } from '../formatErrors';
import {
  findAgentBic,
  findCreditorId,
  findCreditorReference,
  readMoney,
  readOptionalDate,
  readUnstructuredPurpose,
  type PartyRole,
} from '../xml/isoValues';
import { findNode, findText, getChildren, type XmlNode } from '../xml/xmlNode';

const ENTRY_STATUSES = new Map<string | undefined, EntryStatus>([
  ['BOOK', 'booked'],
  ['PDNG', 'pending'],
  ['FUTR', 'pending'],
]);

/** Returns whether the `CdtDbtInd` of `node` marks a debit. */
export function readIsDebit(node: XmlNode, location: SourceLocation): boolean {
  const indicator = findText(node, 'CdtDbtInd');
  if (indicator !== 'CRDT' && indicator !== 'DBIT') {
    throw createFieldError('direction', indicator, location);
  }
  return indicator === 'DBIT';
}

function applySign(money: Money, isDebit: boolean): Money {
  return isDebit
    ? { amountMinor: negateAmount(money.amountMinor), currency: money.currency }
    : money;
}

/** From version 08 on, a party's data is nested in `Pty`. */
function findParty(details: XmlNode | undefined, role: string): XmlNode | undefined {
  const party = findNode(details, 'RltdPties', role);
  return findNode(party, 'Pty') ?? party;
}

/** A returned or reversed payment keeps the debtor and the creditor of the original one. */
function getCounterpartyRole(
  entry: XmlNode,
  details: XmlNode | undefined,
  isDebit: boolean,
): PartyRole {
  const isReturn = Boolean(findNode(details, 'RtrInf')) || findText(entry, 'RvslInd') === 'true';
  return isDebit === isReturn ? 'Dbtr' : 'Cdtr';
}

function readOriginalAmount(
  details: XmlNode | undefined,
  bookedCurrency: string,
  location: SourceLocation,
): Money | undefined {
  const amount = findNode(details, 'AmtDtls', 'InstdAmt', 'Amt');
  const currency = findText(amount, '@Ccy');
  return currency && currency !== bookedCurrency ? readMoney(amount, location) : undefined;
}

/** Reads one `Ntry`. Returns `null` for an `INFO` entry, which moves no money. */
export function readCamtEntry(entry: XmlNode, location: SourceLocation): StatementEntry | null {
  const statusCode = findText(entry, 'Sts', 'Cd') ?? findText(entry, 'Sts');
  if (statusCode === 'INFO') {
    return null;
  }
  const status = ENTRY_STATUSES.get(statusCode);
  if (!status) {
    throw createFieldError('status', statusCode, location);
  }
  const valueDate = readOptionalDate(findNode(entry, 'ValDt'), location);
  const bookingDate = readOptionalDate(findNode(entry, 'BookgDt'), location) ?? valueDate;
  if (!bookingDate && status === 'booked') {
    throw createFieldError('date', undefined, location);
  }
  const isDebit = readIsDebit(entry, location);
  const { amountMinor, currency } = applySign(readMoney(findNode(entry, 'Amt'), location), isDebit);
  const allDetails = getChildren(entry, 'NtryDtls').flatMap(node => getChildren(node, 'TxDtls'));
  // A batch is one booking; the parties and texts of its first payment do not describe it.
  const details = allDetails.length === 1 ? allDetails[0] : undefined;
  const role = getCounterpartyRole(entry, details, isDebit);
  const name =
    findText(findParty(details, role), 'Nm') ?? findText(findParty(details, `Ultmt${role}`), 'Nm');
  const remittance = findNode(details, 'RmtInf');
  const bookingText = findText(entry, 'AddtlNtryInf');
  const mandateId = readReference(findText(details, 'Refs', 'MndtId'));
  const originalAmount = readOriginalAmount(details, currency, location);
  return {
    bookingDate,
    valueDate,
    amountMinor,
    currency,
    status,
    counterpartyName: collapseWhitespace(name ?? ''),
    counterpartyIban: readIban(findText(details, 'RltdPties', `${role}Acct`, 'Id', 'IBAN')),
    counterpartyBic: findAgentBic(findNode(details, 'RltdAgts', `${role}Agt`)),
    purpose:
      readUnstructuredPurpose(remittance) ||
      (findCreditorReference(remittance) ?? findText(details, 'AddtlTxInf') ?? ''),
    bookingText,
    bankReference:
      readReference(findText(entry, 'AcctSvcrRef')) ??
      readReference(findText(details, 'Refs', 'AcctSvcrRef')),
    endToEndId: readReference(findText(details, 'Refs', 'EndToEndId')),
    batchReference:
      readReference(findText(entry, 'NtryDtls', 'Btch', 'PmtInfId')) ??
      readReference(findText(allDetails[0], 'Refs', 'PmtInfId')),
    mandateId,
    creditorId: findCreditorId(findParty(details, 'Cdtr')),
    returnReason: findText(details, 'RtrInf', 'Rsn', 'Cd'),
    originalAmount: originalAmount && applySign(originalAmount, isDebit),
  };
}
