import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { listOrdersBySource } from '../../database/orderRepository';
import { KontorError } from '../../domain/errors';
import {
  findInvalidNameCharacters,
  MAX_SEPA_PURPOSE_LENGTH,
  transliterateName,
  transliteratePurpose,
} from '../../domain/sepaText';
import { decodeText } from '../../formats/decodeText';
import { detectFormat } from '../../formats/detectFormat';
import { readPain } from '../../formats/pain/readPain';
import { mapInSlices, type ProgressOptions } from '../../formats/progress';
import type { DocumentOrder, PaymentBlock, PaymentDocument } from '../../types/paymentDocument';
import type { UnlockedContext } from '../context';

export interface SepaFile {
  document: PaymentDocument;
  /** The same for every file with these payments, whatever its message ID or formatting. */
  fingerprint: string;
  /** Rises only when the user chooses to send a submitted file once more. */
  submissionNumber: number;
}

/** Every order of one submission of a file has a `sourceKey` that starts with this. */
export function getSourcePrefix({ fingerprint, submissionNumber }: SepaFile): string {
  return `sepa:${fingerprint}:${submissionNumber}:`;
}

export function listDocumentOrders(document: PaymentDocument): DocumentOrder[] {
  const blocks: PaymentBlock[] = document.blocks;
  return blocks.flatMap(block => block.orders);
}

/** Rewrites the texts of `order` as they will be sent, so that the preview shows them. */
function transliterateOrder(order: DocumentOrder, position: number): void {
  const name = transliterateName(order.counterparty.name);
  const spelledPurpose = transliteratePurpose(order.purpose);
  // Accounting systems fill all 140 characters and use those that German banks accept beyond SEPA's.
  const purpose =
    spelledPurpose.length > MAX_SEPA_PURPOSE_LENGTH
      ? transliterateName(order.purpose)
      : spelledPurpose;
  const characters = findInvalidNameCharacters(name + purpose).join(' ');
  if (characters) {
    throw new KontorError('files.charactersInvalid', `order ${position} has invalid characters`, {
      position,
      name,
      characters,
    });
  }
  order.counterparty.name = name;
  order.purpose = purpose;
}

function serialisePayments({ blocks }: PaymentDocument): string {
  return JSON.stringify(
    blocks.map(block => [
      'service' in block ? block.service : 'debit',
      block.owner.iban,
      block.requestedDate,
      block.orders.map(({ counterparty, amountMinor, currency, purpose, creditorReference }) => [
        counterparty.iban ?? counterparty.accountNumber,
        amountMinor,
        currency,
        creditorReference ?? purpose,
      ]),
    ]),
  );
}

/** Reads a pain.001 or pain.008 file and finds its latest submission. Stores nothing. */
export async function readSepaFile(
  { crypto, database }: Pick<UnlockedContext, 'crypto' | 'database'>,
  content: Uint8Array,
  options: ProgressOptions = {},
): Promise<SepaFile> {
  const text = await decodeText(content);
  if (detectFormat(text) !== 'pain') {
    throw new KontorError('files.notPaymentFile', 'content is not a pain document');
  }
  const document = await readPain(text, options);
  const orders = listDocumentOrders(document);
  await mapInSlices(orders, transliterateOrder);

  const payments = utf8fromStringLoose(serialisePayments(document));
  const file = {
    document,
    fingerprint: toHex(await crypto.computeSha256(payments)),
    submissionNumber: 1,
  };
  while ((await listOrdersBySource(database, getSourcePrefix(repeatSubmission(file)))).length > 0) {
    file.submissionNumber++;
  }
  return file;
}

/** Returns `file` as one of which no part has been sent. */
export function repeatSubmission(file: SepaFile): SepaFile {
  return { ...file, submissionNumber: file.submissionNumber + 1 };
}
