import type { DocumentOrder } from '../../types/paymentDocument';
import type { IsoDate } from '../../types/primitives';
import type { TextSource } from '../decodeText';
import { createWrongFormatError, type SourceLocation } from '../formatErrors';
import { findMessages, parseXml } from '../xml/parseXml';
import { findNode } from '../xml/xmlNode';
import { readExactDate, readOrder } from './readOrder';

const LOCATION: SourceLocation = { unit: 'order', position: 1 };

/**
 * Reads the one transfer of a pain.001 document in a bank's order list. Unlike `readPain`, it
 * does not validate the order: the bank has accepted it already.
 */
export async function readListedTransfer(
  source: TextSource,
): Promise<{ transfer: DocumentOrder; requestedDate: IsoDate }> {
  const xml = await parseXml(source, ['CdtTrfTxInf']);
  const block = findNode(findMessages(xml, 'CstmrCdtTrfInitn')[0], 'PmtInf');
  const reference = findNode(block, 'CdtTrfTxInf');
  if (!block || reference === undefined) {
    throw createWrongFormatError('pain.001');
  }
  return {
    transfer: readOrder({ block, order: xml.parseRecord(reference), location: LOCATION }, 'Cdtr'),
    requestedDate: readExactDate('date', findNode(block, 'ReqdExctnDt'), LOCATION),
  };
}
