import { utf8fromString } from '@exodus/bytes/utf8.js';
import { KontorError } from '../../domain/errors';
import type {
  DocumentOrder,
  PaymentBlock,
  PaymentParty,
  PostalAddress,
} from '../../types/paymentDocument';
import type { Timestamp } from '../../types/primitives';
import type { SourceLocation } from '../formatErrors';
import { createSlicedMapper, type ProgressOptions } from '../progress';
import {
  buildCreationTimeElement,
  buildElement,
  buildIsoDocument,
  buildTextElement,
} from '../xml/buildXml';
import type { PartyRole } from '../xml/isoValues';
import { checkParty, requireReference } from './checkOrder';
import { formatControlSum } from './controlSum';
import { isRelease2019, type PainVersion } from './painVersions';

export interface PainWriteOptions<Version extends PainVersion> extends ProgressOptions {
  version: Version;
  createdAt: Timestamp;
}

/** What differs between writing pain.001 and pain.008. */
export interface MessageBuilder<Block extends PaymentBlock> {
  messageName: string;
  paymentMethod: string;
  /** Returns the elements between a block's control sum and its orders. */
  buildTerms(block: Block, version: PainVersion, location: SourceLocation): string[];
  buildOrder(
    order: Block['orders'][number],
    block: Block,
    version: PainVersion,
    location: SourceLocation,
  ): string;
}

const NOT_PROVIDED = 'NOTPROVIDED';
const MAX_ADDRESS_LINE_COUNT = 2;
const MAX_ADDRESS_LINE_LENGTH = 70;

function buildAddressLines(lines: string[]): string[] {
  return lines
    .slice(0, MAX_ADDRESS_LINE_COUNT)
    .map(line => buildTextElement('AdrLine', line.slice(0, MAX_ADDRESS_LINE_LENGTH)));
}

function buildAddress(address: PostalAddress, version: PainVersion): string {
  const { street, buildingNumber, postalCode, town, region, country, lines } = address;
  if (!isRelease2019(version)) {
    const defaultLines = [[street, buildingNumber].join(' '), [postalCode, town].join(' ')];
    return buildElement('PstlAdr', [
      buildTextElement('Ctry', country),
      ...buildAddressLines(lines ?? defaultLines),
    ]);
  }
  // Banks reject an address without a structured town and country, but accept none at all.
  if (!town || !country) {
    return '';
  }
  return buildElement('PstlAdr', [
    buildTextElement('StrtNm', street),
    buildTextElement('BldgNb', buildingNumber),
    buildTextElement('PstCd', postalCode),
    buildTextElement('TwnNm', town),
    buildTextElement('CtrySubDvsn', region),
    buildTextElement('Ctry', country),
    ...buildAddressLines(lines ?? []),
  ]);
}

export function buildPartyAndAccount(
  role: PartyRole,
  party: PaymentParty,
  version: PainVersion,
): string {
  const accountId =
    buildTextElement('IBAN', party.iban) || buildTextElement('Othr/Id', party.accountNumber);
  return (
    buildElement(role, [
      buildTextElement('Nm', party.name),
      buildAddress(party.address ?? {}, version),
    ]) + buildElement(`${role}Acct/Id`, [accountId])
  );
}

export function buildAgent(role: PartyRole, { bic }: PaymentParty, version: PainVersion): string {
  return buildElement(`${role}Agt/FinInstnId`, [
    buildTextElement(isRelease2019(version) ? 'BICFI' : 'BIC', bic) ||
      buildTextElement('Othr/Id', NOT_PROVIDED),
  ]);
}

export function buildPaymentId(order: DocumentOrder): string {
  return buildTextElement('PmtId/EndToEndId', order.endToEndId || NOT_PROVIDED);
}

export function buildPurpose(order: DocumentOrder): string {
  const remittance = order.creditorReference
    ? buildElement('Strd/CdtrRefInf', [
        buildTextElement('Tp/CdOrPrtry/Cd', 'SCOR'),
        buildTextElement('Ref', order.creditorReference),
      ])
    : buildTextElement('Ustrd', order.purpose);
  return buildTextElement('Purp/Cd', order.purposeCode) + buildElement('RmtInf', [remittance]);
}

function buildTotals(orders: DocumentOrder[]): string {
  return (
    buildTextElement('NbOfTxs', String(orders.length)) +
    buildTextElement('CtrlSum', formatControlSum(orders))
  );
}

/** Returns the document as UTF-8. Equal arguments give equal bytes. */
export async function writePainDocument<Block extends PaymentBlock>(
  { messageId, blocks }: { messageId: string; blocks: Block[] },
  builder: MessageBuilder<Block>,
  options: PainWriteOptions<PainVersion>,
): Promise<Uint8Array> {
  if (blocks.length === 0 || blocks.some(block => block.orders.length === 0)) {
    throw new KontorError('formats.noOrders', 'document or block has no orders');
  }
  const { version, createdAt } = options;
  const allOrders = blocks.flatMap(block => block.orders);
  const mapOrders = createSlicedMapper(allOrders.length, options);
  const blockElements: string[] = [];
  for (const block of blocks) {
    const location: SourceLocation = { unit: 'block', position: blockElements.length + 1 };
    checkParty(block.owner, location);
    const orderElements = await mapOrders(block.orders, (order, position) =>
      builder.buildOrder(order, block, version, { unit: 'order', position }),
    );
    blockElements.push(
      buildElement('PmtInf', [
        buildTextElement('PmtInfId', requireReference('reference', block.id, location)),
        buildTextElement('PmtMtd', builder.paymentMethod),
        buildTextElement('BtchBookg', block.isBatchBooking?.toString()),
        buildTotals(block.orders),
        ...builder.buildTerms(block, version, location),
        ...orderElements,
      ]),
    );
  }
  const header = buildElement('GrpHdr', [
    buildTextElement(
      'MsgId',
      requireReference('reference', messageId, { unit: 'block', position: 1 }),
    ),
    buildCreationTimeElement(createdAt),
    buildTotals(allOrders),
    buildTextElement('InitgPty/Nm', blocks[0].owner.name),
  ]);
  const message = buildElement(builder.messageName, [header, ...blockElements]);
  return utf8fromString(buildIsoDocument(version, message));
}
