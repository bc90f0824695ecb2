import { getAccount } from '../../database/accountRepository';
import { transitionOrder } from '../../database/orderRepository';
import type { UnlockedContext } from '../context';
import type { EntitlementContext } from '../purchases/entitlements';
import { getKindDefinition } from './kinds';
import { getSendableDraft, type SubmitOptions } from './submitOrder';

/** Shares the draft `orderId` as a file, which the user uploads in the bank's online banking. */
export async function exportOrder(
  context: EntitlementContext & Pick<UnlockedContext, 'session' | 'sharing'>,
  orderId: string,
  options: Pick<SubmitOptions, 'isRestoreWarningAccepted'> = {},
): Promise<void> {
  const { clock, database, session, sharing } = context;
  const order = await getSendableDraft(context, orderId, options);
  const { checkOrder, writeFile } = getKindDefinition(order.kind);
  if (!writeFile) {
    throw new RangeError(`order ${orderId} has kind ${order.kind}, which has no file format`);
  }
  const account = await getAccount(database, order.accountId);
  await checkOrder?.(context, order, account);
  const createdAt = clock.getTimestamp();
  const content = await writeFile(account, order, createdAt);
  const file = { name: `Kontor-${order.reference}.xml`, mimeType: 'application/xml', content };
  if (await session.suspendAutoLock(() => sharing.shareFile(file))) {
    await transitionOrder(database, orderId, 'draft', {
      status: 'exported',
      submittedAt: createdAt,
    });
  }
}
