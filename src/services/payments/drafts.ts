import { customAlphabet } from 'nanoid';
import {
  deleteDraft,
  getOrder,
  insertOrder,
  listOrdersBySource,
} from '../../database/orderRepository';
import { KontorError } from '../../domain/errors';
import {
  findMismatchIndex,
  listIdentifiedItems,
  summariseItems,
} from '../../domain/payments/orders';
import { MAX_SEPA_NAME_LENGTH, transliterateName } from '../../domain/sepaText';
import type {
  OrderContent,
  OrderStatus,
  OrderSummary,
  PayeeMismatch,
} from '../../types/paymentOrder';
import { generateId } from '../../utils/ids';
import type { UnlockedContext } from '../context';
import { getKindDefinition } from './kinds';

export type OrderContext = Pick<UnlockedContext, 'database' | 'clock'>;

// Statements may change the case of a reference and cut it after 16 characters.
const generateReference = customAlphabet('0123456789ABCDEFGHJKLMNPQRSTUVWXYZ', 16);

const COPYABLE_STATUSES: OrderStatus[] = ['sent', 'rejected', 'failed', 'exported'];

/**
 * Stores `content` as a draft and returns its ID. An edit replaces the draft `replacedDraftId`
 * under a new ID, so an ID always stands for the content that the user reviewed.
 */
export function saveDraft(
  { database, clock }: OrderContext,
  content: OrderContent,
  replacedDraftId?: string,
): Promise<string> {
  const { summarisePayload = summariseItems } = getKindDefinition(content.kind);
  return database.runAtomically(async scope => {
    const replacedDraft = replacedDraftId ? await deleteDraft(scope, replacedDraftId) : null;
    const id = generateId();
    await insertOrder(scope, {
      ...content,
      ...summarisePayload(content.payload),
      id,
      status: 'draft',
      reference: generateReference(),
      sourceKey: content.sourceKey ?? null,
      bankMessage: null,
      error: null,
      resolvedBy: null,
      isRestored: replacedDraft?.isRestored ?? false,
      isVerifiableByList: false,
      createdAt: clock.getTimestamp(),
      submittedAt: null,
    });
    return id;
  });
}

/** A part of a file or of a collection is due once, so only its latest attempt can be repeated. */
async function checkLatestAttempt({ database }: OrderContext, order: OrderSummary): Promise<void> {
  const { id, sourceKey, amountMinor, itemCount } = order;
  const attempts = (sourceKey ? await listOrdersBySource(database, sourceKey) : []).filter(
    other =>
      other.sourceKey === sourceKey &&
      other.amountMinor === amountMinor &&
      other.itemCount === itemCount,
  );
  if (attempts.length > 0 && attempts[attempts.length - 1].id !== id) {
    throw new KontorError('payments.alreadyRepeated', `order ${id} has a later attempt`);
  }
}

/**
 * Stores a new draft with the content of an order whose outcome is known, and returns its ID.
 * The registered names among `mismatches` replace those of their items.
 */
export async function copyOrder(
  context: OrderContext,
  orderId: string,
  mismatches: readonly PayeeMismatch[] = [],
): Promise<string> {
  const order = await getOrder(context.database, orderId);
  if (!COPYABLE_STATUSES.includes(order.status)) {
    throw new KontorError('payments.outcomeOpen', `order ${orderId} has status ${order.status}`);
  }
  await checkLatestAttempt(context, order);
  const identifiedItems = listIdentifiedItems(order);
  for (const mismatch of mismatches) {
    const item = order.payload.items[findMismatchIndex(identifiedItems, mismatch)];
    if (item && mismatch.registeredName) {
      item.counterparty.name = transliterateName(mismatch.registeredName).slice(
        0,
        MAX_SEPA_NAME_LENGTH,
      );
    }
  }
  return saveDraft(context, order);
}
