import { isValidIsoDate } from '../../domain/dates';
import { compactIban } from '../../domain/iban';
import type {
  DebitDocumentOrder,
  DocumentOrder,
  MandateAmendment,
  PaymentParty,
  PostalAddress,
} from '../../types/paymentDocument';
import type { IsoDate } from '../../types/primitives';
import { collapseWhitespace, readReference } from '../fieldValues';
import { createFieldError, type FieldName, type SourceLocation } from '../formatErrors';
import {
  findAgentBic,
  findCreditorId,
  findCreditorReference,
  findDateText,
  readMoney,
  readUnstructuredPurpose,
  type PartyRole,
} from '../xml/isoValues';
import { findNode, findText, getChildTexts, type XmlNode } from '../xml/xmlNode';
import { requireReference } from './checkOrder';

/** "Same mandate, new debtor account". */
export const NEW_DEBTOR_ACCOUNT_CODE = 'SMNDA';

export interface OrderSource {
  block: XmlNode;
  order: XmlNode;
  location: SourceLocation;
}

/** Many elements may stand in the order or, for all its orders, in the payment block. */
export function findInheritedText(
  { block, order }: OrderSource,
  ...path: string[]
): string | undefined {
  return findText(order, ...path) ?? findText(block, ...path);
}

/** Unlike a statement's value date, a payment's date must exist in the calendar. */
export function readExactDate(
  field: FieldName,
  node: XmlNode | undefined,
  location: SourceLocation,
): IsoDate {
  const date = findDateText(node)?.slice(0, 10);
  if (!date || !isValidIsoDate(date)) {
    throw createFieldError(field, date, location);
  }
  return date;
}

function readAddress(node: XmlNode): PostalAddress {
  const lines = getChildTexts(node, 'AdrLine');
  return {
    street: findText(node, 'StrtNm'),
    buildingNumber: findText(node, 'BldgNb'),
    postalCode: findText(node, 'PstCd'),
    town: findText(node, 'TwnNm'),
    region: findText(node, 'CtrySubDvsn'),
    country: findText(node, 'Ctry'),
    lines: lines.length > 0 ? lines : undefined,
  };
}

export function readParty(node: XmlNode, role: PartyRole): PaymentParty {
  const iban = findText(node, `${role}Acct`, 'Id', 'IBAN');
  const address = findNode(node, role, 'PstlAdr');
  return {
    name: collapseWhitespace(findText(node, role, 'Nm') ?? ''),
    iban: iban && compactIban(iban),
    accountNumber: findText(node, `${role}Acct`, 'Id', 'Othr', 'Id'),
    bic: readReference(findAgentBic(findNode(node, `${role}Agt`)))?.toUpperCase(),
    address: address ? readAddress(address) : undefined,
  };
}

export function readOrder(source: OrderSource, counterpartyRole: PartyRole): DocumentOrder {
  const { order, location } = source;
  const remittance = findNode(order, 'RmtInf');
  return {
    ...readMoney(findNode(order, 'Amt', 'InstdAmt') ?? findNode(order, 'InstdAmt'), location),
    counterparty: readParty(order, counterpartyRole),
    purpose: readUnstructuredPurpose(remittance),
    creditorReference: findCreditorReference(remittance),
    endToEndId: readReference(findText(order, 'PmtId', 'EndToEndId')),
    purposeCode: findText(order, 'Purp', 'Cd'),
    ultimateDebtorName: findInheritedText(source, 'UltmtDbtr', 'Nm'),
    ultimateCreditorName: findInheritedText(source, 'UltmtCdtr', 'Nm'),
  };
}

function readAmendment(node: XmlNode): MandateAmendment {
  // Before 2016, the code stood in the debtor's agent.
  const accountCode =
    findText(node, 'OrgnlDbtrAcct', 'Id', 'Othr', 'Id') ??
    findText(node, 'OrgnlDbtrAgt', 'FinInstnId', 'Othr', 'Id');
  return {
    originalMandateId: findText(node, 'OrgnlMndtId'),
    originalCreditorName: findText(node, 'OrgnlCdtrSchmeId', 'Nm'),
    originalCreditorId: findCreditorId(findNode(node, 'OrgnlCdtrSchmeId')),
    originalDebtorIban: findText(node, 'OrgnlDbtrAcct', 'Id', 'IBAN'),
    hasNewDebtorAccount: accountCode === NEW_DEBTOR_ACCOUNT_CODE || undefined,
  };
}

export function readMandate({ order, location }: OrderSource): DebitDocumentOrder['mandate'] {
  const mandate = findNode(order, 'DrctDbtTx', 'MndtRltdInf');
  const amendment = findNode(mandate, 'AmdmntInfDtls');
  return {
    id: requireReference('mandateId', findText(mandate, 'MndtId'), location),
    signatureDate: readExactDate('mandateDate', findNode(mandate, 'DtOfSgntr'), location),
    amendment: amendment ? readAmendment(amendment) : undefined,
  };
}
