import type { IsoDate, Money } from '../../types/primitives';
import {
  buildClampedDate,
  collapseWhitespace,
  readCurrency,
  readUnsignedAmount,
} from '../fieldValues';
import { createFieldError, type SourceLocation } from '../formatErrors';
import { findText, getChildren, getChildTexts, type XmlNode } from './xmlNode';

/** Creditor or debtor, as element names abbreviate them. */
export type PartyRole = 'Cdtr' | 'Dbtr';

/** Reads an element such as `<Amt Ccy="EUR">12.50</Amt>`. */
export function readMoney(node: XmlNode | undefined, location: SourceLocation): Money {
  if (!node) {
    throw createFieldError('amount', undefined, location);
  }
  const currency = readCurrency(findText(node, '@Ccy'), location);
  return { amountMinor: readUnsignedAmount(findText(node), currency, location), currency };
}

/** Returns the text of a date that stands in `node` itself, in its `Dt` or in its `DtTm`. */
export function findDateText(node: XmlNode | undefined): string | undefined {
  return findText(node, 'Dt') ?? findText(node, 'DtTm') ?? findText(node);
}

/** Returns the date part as written, whatever time and zone follow it. */
export function readOptionalDate(
  node: XmlNode | undefined,
  location: SourceLocation,
): IsoDate | null {
  const text = findDateText(node);
  if (!text) {
    return null;
  }
  const match = /^(\d{4})-(\d\d)-(\d\d)(?!\d)/.exec(text);
  const date = match && buildClampedDate(Number(match[1]), Number(match[2]), Number(match[3]));
  if (!date) {
    throw createFieldError('date', text, location);
  }
  return date;
}

/** The element is `BIC` in the message versions of 2009 and `BICFI` in later ones. */
export function findAgentBic(agent: XmlNode | undefined): string | undefined {
  return findText(agent, 'FinInstnId', 'BICFI') ?? findText(agent, 'FinInstnId', 'BIC');
}

export function findCreditorId(party: XmlNode | undefined): string | undefined {
  return (
    findText(party, 'Id', 'PrvtId', 'Othr', 'Id') ?? findText(party, 'Id', 'OrgId', 'Othr', 'Id')
  );
}

export function readUnstructuredPurpose(remittance: XmlNode | undefined): string {
  return collapseWhitespace(getChildTexts(remittance, 'Ustrd').join(' '));
}

export function findCreditorReference(remittance: XmlNode | undefined): string | undefined {
  return getChildren(remittance, 'Strd')
    .map(node => findText(node, 'CdtrRefInf', 'Ref'))
    .find(Boolean);
}
