import { listOrdersBySource } from '../../database/orderRepository';
import { getLocalDate } from '../../domain/dates';
import { KontorError } from '../../domain/errors';
import { formatIban } from '../../domain/iban';
import { EFFECTIVE_STATUSES, type OrderListItem } from '../../domain/payments/orders';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { DebitBlock, PaymentBlock, TransferBlock } from '../../types/paymentDocument';
import type { OrderContent } from '../../types/paymentOrder';
import type { IsoDate } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { listDebitLimits, type AccountDebitLimits } from '../debits/debitLimits';
import { type OrderContext, saveDraft } from '../payments/drafts';
import { listPaymentAccounts } from '../payments/paymentAccounts';
import { planDebitBlock } from './planDebitBlock';
import { type BlockPlan, planTransferBlock } from './planTransferBlock';
import { getSourcePrefix, type SepaFile } from './readSepaFile';

/** The items of one block that go to the bank as one order. */
export interface SepaPart {
  sourceKey: string;
  content: OrderContent;
  account: PaymentAccount;
  requestedDate: IsoDate;
  /** The order that decides the part's status; `null` if none is stored. */
  order: OrderListItem | null;
}

export interface SepaPlanInput {
  accounts: readonly PaymentAccount[];
  debitLimits: readonly AccountDebitLimits[];
  /** The stored orders of this submission of the file, oldest first. */
  orders: readonly OrderListItem[];
  today: IsoDate;
}

/** Returns whether the bank has executed `order` or may still do so. */
export function isEffective(order: OrderListItem | null): boolean {
  return order !== null && EFFECTIVE_STATUSES.includes(order.status);
}

function getBlockAccount({ owner }: PaymentBlock, { accounts }: SepaPlanInput): PaymentAccount {
  const candidates = accounts.filter(account => account.iban === owner.iban);
  if (candidates.length === 0) {
    throw new KontorError('files.accountUnknown', 'no payment account has the IBAN of the block', {
      iban: formatIban(owner.iban ?? owner.accountNumber ?? ''),
    });
  }
  // Subaccounts can share an IBAN.
  return candidates.find(account => account.offeredKinds.length > 0) ?? candidates[0];
}

function planBlock(
  block: TransferBlock | DebitBlock,
  account: PaymentAccount,
  { debitLimits, today }: SepaPlanInput,
): BlockPlan {
  return 'scheme' in block
    ? planDebitBlock(block, account, debitLimits)
    : planTransferBlock(block, account, today);
}

/** Splits the file at the banks' batch limits. Throws if any of its orders cannot be sent. */
export function planSepaParts(file: SepaFile, input: SepaPlanInput): SepaPart[] {
  const ordersByKey = groupBy(input.orders, order => order.sourceKey);
  return file.document.blocks.flatMap((block, blockIndex) => {
    const account = getBlockAccount(block, input);
    const { maxItemCount, buildContent } = planBlock(block, account, input);
    const getSourceKey = (index: number): string =>
      `${getSourcePrefix(file)}${blockIndex}:${index}`;

    // A stored part keeps its items even if the bank's limit has changed, so none is sent twice.
    function findEndIndex(startIndex: number): number {
      const [storedOrder] = ordersByKey.get(getSourceKey(startIndex)) ?? [];
      if (storedOrder) {
        return startIndex + storedOrder.itemCount;
      }
      const maxEndIndex = Math.min(startIndex + maxItemCount, block.orders.length);
      let endIndex = startIndex + 1;
      while (endIndex < maxEndIndex && !ordersByKey.has(getSourceKey(endIndex))) {
        endIndex++;
      }
      return endIndex;
    }

    const parts: SepaPart[] = [];
    let startIndex = 0;
    while (startIndex < block.orders.length) {
      const endIndex = findEndIndex(startIndex);
      const content = buildContent(startIndex, endIndex);
      if (!account.offeredKinds.includes(content.kind)) {
        throw new KontorError('files.kindNotOffered', `kind ${content.kind} is not offered`, {
          accountName: account.name,
        });
      }
      const sourceKey = getSourceKey(startIndex);
      const orders = ordersByKey.get(sourceKey) ?? [];
      const order = orders.find(isEffective) ?? orders[orders.length - 1] ?? null;
      parts.push({ sourceKey, content, account, requestedDate: block.requestedDate, order });
      startIndex = endIndex;
    }
    return parts;
  });
}

export async function loadSepaParts(
  { database, clock }: OrderContext,
  file: SepaFile,
): Promise<SepaPart[]> {
  return planSepaParts(file, {
    accounts: await listPaymentAccounts(database),
    debitLimits: await listDebitLimits({ database, clock }),
    orders: await listOrdersBySource(database, getSourcePrefix(file)),
    today: getLocalDate(clock.getTimestamp()),
  });
}

/** Replaces an earlier draft, whose date may have passed or whose names the file has corrected. */
function savePartDraft(
  context: OrderContext,
  { sourceKey, content, order }: SepaPart,
): Promise<string> {
  return saveDraft(
    context,
    { ...content, sourceKey },
    order?.status === 'draft' ? order.id : undefined,
  );
}

/**
 * Returns the ID of a draft for the part `sourceKey`, which must not have been accepted. The other
 * parts become drafts too, so that they stay in the order list if the user is interrupted.
 */
export function prepareSepaPart(
  { database, clock }: OrderContext,
  file: SepaFile,
  sourceKey: string,
): Promise<string> {
  return database.runAtomically(async scope => {
    const context = { database: scope, clock };
    const parts = await loadSepaParts(context, file);
    const chosenPart = parts.find(part => part.sourceKey === sourceKey);
    if (!chosenPart || isEffective(chosenPart.order)) {
      throw new KontorError('payments.alreadySubmitted', 'the part is not open');
    }
    for (const part of parts.filter(other => other !== chosenPart && other.order === null)) {
      await savePartDraft(context, part);
    }
    return savePartDraft(context, chosenPart);
  });
}
