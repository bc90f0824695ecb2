import { MAX_ORDERS_PER_FILE } from '../../constants/limits';
import { KontorError } from '../../domain/errors';
import { MAX_SEPA_REFERENCE_LENGTH } from '../../domain/sepaText';
import type {
  DebitDocumentOrder,
  DebitTerms,
  DocumentOrder,
  PaymentBlock,
  PaymentDocument,
  TransferTerms,
} from '../../types/paymentDocument';
import { groupBy } from '../../utils/collections';
import { decodeText, type TextSource } from '../decodeText';
import { createWrongFormatError, type SourceLocation } from '../formatErrors';
import { createSlicedMapper, type ProgressOptions } from '../progress';
import type { PartyRole } from '../xml/isoValues';
import { findMessages, parseXml, type XmlDocument } from '../xml/parseXml';
import { findNode, findText, getChildren, type XmlNode } from '../xml/xmlNode';
import { checkOrder, checkParty, isSepaService, requireReference } from './checkOrder';
import { checkDeclaredTotals } from './controlSum';
import {
  findInheritedText,
  readExactDate,
  readMandate,
  readOrder,
  readParty,
  type OrderSource,
} from './readOrder';
import { readDebitTerms, readTransferTerms } from './readTerms';

/** What differs between reading pain.001 and pain.008. */
interface MessageLayout<Order, Terms> {
  orderName: string;
  dateName: string;
  ownerRole: PartyRole;
  readOrderAndTerms(source: OrderSource): { order: Order; terms: Terms };
}

const FORMAT_NAME = 'SEPA XML';

const TRANSFER_LAYOUT: MessageLayout<DocumentOrder, TransferTerms> = {
  orderName: 'CdtTrfTxInf',
  dateName: 'ReqdExctnDt',
  ownerRole: 'Dbtr',
  readOrderAndTerms(source) {
    const order = readOrder(source, 'Cdtr');
    const terms = readTransferTerms(source, order);
    checkOrder(order, isSepaService(terms), source.location);
    return { order, terms };
  },
};

const DEBIT_LAYOUT: MessageLayout<DebitDocumentOrder, DebitTerms> = {
  orderName: 'DrctDbtTxInf',
  dateName: 'ReqdColltnDt',
  ownerRole: 'Cdtr',
  readOrderAndTerms(source) {
    const order = { ...readOrder(source, 'Dbtr'), mandate: readMandate(source) };
    checkOrder(order, true, source.location);
    return { order, terms: readDebitTerms(source) };
  },
};

/** Counts start tags, so that an oversized file is refused before parsing exhausts the memory. */
function checkOrderCount(text: string): void {
  const startTagPattern = /<(?:[\w.-]+:)?(?:CdtTrfTxInf|DrctDbtTxInf)[\s/>]/g;
  let orderCount = 0;
  while (startTagPattern.test(text)) {
    orderCount++;
  }
  if (orderCount > MAX_ORDERS_PER_FILE) {
    throw new KontorError(
      'formats.tooManyOrders',
      `orderCount ${orderCount} exceeds ${MAX_ORDERS_PER_FILE}`,
      {
        orderCount,
        maxOrderCount: MAX_ORDERS_PER_FILE,
      },
    );
  }
}

function readBlockHeader(
  block: XmlNode,
  layout: MessageLayout<unknown, unknown>,
  location: SourceLocation,
): Omit<PaymentBlock, 'orders'> {
  const owner = readParty(block, layout.ownerRole);
  checkParty(owner, location);
  const batchBooking = findText(block, 'BtchBookg');
  return {
    id: requireReference('reference', findText(block, 'PmtInfId'), location),
    owner,
    requestedDate: readExactDate('date', findNode(block, layout.dateName), location),
    isBatchBooking: batchBooking ? ['true', '1'].includes(batchBooking) : undefined,
  };
}

function getPartId(blockId: string, partIndex: number): string {
  const suffix = partIndex === 0 ? '' : `-${partIndex + 1}`;
  return blockId.slice(0, MAX_SEPA_REFERENCE_LENGTH - suffix.length) + suffix;
}

/** A `PmtInf` whose orders state different terms becomes one block for each set of terms. */
async function readBlocks<Order extends DocumentOrder, Terms>(
  xml: XmlDocument,
  message: XmlNode,
  layout: MessageLayout<Order, Terms>,
  options: ProgressOptions,
): Promise<(PaymentBlock<Order> & Terms)[]> {
  const mapOrders = createSlicedMapper(xml.recordCount, options);
  const blocks: (PaymentBlock<Order> & Terms)[] = [];
  for (const [blockIndex, block] of getChildren(message, 'PmtInf').entries()) {
    const header = readBlockHeader(block, layout, { unit: 'block', position: blockIndex + 1 });
    const items = await mapOrders(getChildren(block, layout.orderName), (reference, position) => {
      const source: OrderSource = {
        block,
        order: xml.parseRecord(reference),
        location: { unit: 'order', position },
      };
      const { order, terms } = layout.readOrderAndTerms(source);
      const categoryPurposeCode = findInheritedText(source, 'PmtTpInf', 'CtgyPurp', 'Cd');
      return { order, terms: { ...terms, categoryPurposeCode } };
    });
    checkDeclaredTotals(
      block,
      items.map(item => item.order),
    );
    const parts = [...groupBy(items, item => JSON.stringify(item.terms)).values()];
    for (const [partIndex, part] of parts.entries()) {
      const orders = part.map(item => item.order);
      blocks.push({ ...header, ...part[0].terms, id: getPartId(header.id, partIndex), orders });
    }
  }
  const allOrders = blocks.flatMap(block => block.orders);
  if (allOrders.length !== xml.recordCount) {
    throw createWrongFormatError(FORMAT_NAME);
  }
  checkDeclaredTotals(findNode(message, 'GrpHdr'), allOrders);
  return blocks;
}

/** Reads and checks a pain.001 or pain.008 document. One faulty order rejects all of it. */
export async function readPain(
  source: TextSource,
  options: ProgressOptions = {},
): Promise<PaymentDocument> {
  const text = await decodeText(source);
  checkOrderCount(text);
  const xml = await parseXml(text, [TRANSFER_LAYOUT.orderName, DEBIT_LAYOUT.orderName]);
  const transferMessages = findMessages(xml, 'CstmrCdtTrfInitn');
  const messages = [...transferMessages, ...findMessages(xml, 'CstmrDrctDbtInitn')];
  if (messages.length !== 1) {
    throw createWrongFormatError(FORMAT_NAME);
  }
  if (xml.recordCount === 0) {
    throw new KontorError('formats.noOrders', 'document has no orders');
  }
  const [message] = messages;
  const messageId = findText(message, 'GrpHdr', 'MsgId') ?? '';
  if (transferMessages.length > 0) {
    const blocks = await readBlocks(xml, message, TRANSFER_LAYOUT, options);
    return { kind: 'transfer', messageId, blocks };
  }
  return {
    kind: 'debit',
    messageId,
    blocks: await readBlocks(xml, message, DEBIT_LAYOUT, options),
  };
}
