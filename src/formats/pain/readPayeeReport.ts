import type { TextSource } from '../decodeText';
import { collapseWhitespace, readReference } from '../fieldValues';
import { createFieldError, createWrongFormatError } from '../formatErrors';
import { mapInSlices, type ProgressOptions } from '../progress';
import { findMessages, parseXml } from '../xml/parseXml';
import { findNode, findText, getChildren, getChildTexts, type XmlNode } from '../xml/xmlNode';

/** Match, close match, no match, not applicable, pending. */
const PAYEE_RESULT_CODES = ['RCVC', 'RVMC', 'RVNM', 'RVNA', 'PDNG'] as const;

export type PayeeResultCode = (typeof PAYEE_RESULT_CODES)[number];

export interface PayeeReportItem {
  resultCode: PayeeResultCode;
  endToEndId: string | null;
  iban: string | null;
  submittedName: string | null;
  /** The account holder's name, which the bank discloses for a close match only. */
  registeredName: string | null;
  reason: string | null;
}

export interface PayeeReport {
  /** A result code, or `RVCM` if the results of the orders differ. */
  groupStatus: string | null;
  /** The bank's explanation of each result code. */
  explanations: Partial<Record<PayeeResultCode, string>>;
  resultCounts: Partial<Record<PayeeResultCode, number>>;
  /** The bank may omit orders whose payee matches. */
  items: PayeeReportItem[];
}

function findResultCode(text: string | undefined): PayeeResultCode | undefined {
  return PAYEE_RESULT_CODES.find(code => code === text);
}

function getInformationLines(node: XmlNode | undefined): string[] {
  return getChildren(node, 'StsRsnInf').flatMap(reason => getChildTexts(reason, 'AddtlInf'));
}

function readItem(node: XmlNode, position: number): PayeeReportItem {
  const status = findText(node, 'TxSts');
  const resultCode = findResultCode(status);
  if (!resultCode) {
    throw createFieldError('status', status, { unit: 'order', position });
  }
  const information = collapseWhitespace(getInformationLines(node).join(' ')) || null;
  const reasonCode = findText(node, 'StsRsnInf', 'Rsn', 'Cd') ?? null;
  const order = findNode(node, 'OrgnlTxRef');
  return {
    resultCode,
    endToEndId: readReference(findText(node, 'OrgnlEndToEndId')) ?? null,
    iban: findText(order, 'CdtrAcct', 'Id', 'IBAN') ?? null,
    submittedName: findText(order, 'Cdtr', 'Pty', 'Nm') ?? findText(order, 'Cdtr', 'Nm') ?? null,
    registeredName: resultCode === 'RVMC' ? information : null,
    reason: resultCode === 'RVMC' ? null : (information ?? reasonCode),
  };
}

/** Each line begins with the result code that it explains. */
function readExplanations(group: XmlNode | undefined): PayeeReport['explanations'] {
  const explanations: PayeeReport['explanations'] = {};
  for (const line of getInformationLines(group)) {
    const code = findResultCode(line.slice(0, 4));
    if (code) {
      explanations[code] = `${explanations[code] ?? ''} ${line.slice(4).trim()}`.trim();
    }
  }
  return explanations;
}

function readResultCounts(group: XmlNode | undefined): PayeeReport['resultCounts'] {
  const resultCounts: PayeeReport['resultCounts'] = {};
  for (const node of getChildren(group, 'NbOfTxsPerSts')) {
    const code = findResultCode(findText(node, 'DtldSts'));
    if (code) {
      resultCounts[code] = Number(findText(node, 'DtldNbOfTxs'));
    }
  }
  return resultCounts;
}

/** Reads a pain.002 report with the results of a Verification of Payee. */
export async function readPayeeReport(
  source: TextSource,
  options: ProgressOptions = {},
): Promise<PayeeReport> {
  const xml = await parseXml(source, ['TxInfAndSts']);
  const [message] = findMessages(xml, 'CstmrPmtStsRpt');
  if (!message) {
    throw createWrongFormatError('pain.002');
  }
  const group = findNode(message, 'OrgnlGrpInfAndSts');
  const references = getChildren(message, 'OrgnlPmtInfAndSts').flatMap(block =>
    getChildren(block, 'TxInfAndSts'),
  );
  return {
    groupStatus: findText(group, 'GrpSts') ?? null,
    explanations: readExplanations(group),
    resultCounts: readResultCounts(group),
    items: await mapInSlices(
      references,
      (reference, position) => readItem(xml.parseRecord(reference), position),
      options,
    ),
  };
}
