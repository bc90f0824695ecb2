import { getAccount } from '../../database/accountRepository';
import { transitionOrder } from '../../database/orderRepository';
import { getLocalDate } from '../../domain/dates';
import { writeTransfers } from '../../formats/pain/writeTransfers';
import type { TransferBlock } from '../../types/paymentDocument';
import type { UnlockedContext } from '../context';
import { buildTransferBlock, getAccountOwner } from './kinds/transferDocument';
import { getSendableDraft, type SubmitOptions } from './submitOrder';

/** Shares the foreign transfer `orderId` as a pain.001 file, for a bank that does not offer HKAUB. */
export async function exportForeignOrder(
  context: Pick<UnlockedContext, 'clock' | 'database' | 'session' | 'sharing'>,
  orderId: string,
  options: Pick<SubmitOptions, 'isRestoreWarningAccepted'> = {},
): Promise<void> {
  const { clock, database, session, sharing } = context;
  const order = await getSendableDraft(context, orderId, options);
  if (order.kind !== 'foreign') {
    throw new RangeError(`order ${orderId} has kind ${order.kind}, expected foreign`);
  }
  const account = await getAccount(database, order.accountId);
  const createdAt = clock.getTimestamp();
  const block: TransferBlock = {
    ...buildTransferBlock(account, order),
    owner: { ...getAccountOwner(account), address: order.payload.ownerAddress },
    requestedDate: getLocalDate(createdAt),
    service: 'foreign',
    chargeBearer: order.payload.chargeBearer,
  };
  const content = await writeTransfers(
    { messageId: order.reference, blocks: [block] },
    { version: 'pain.001.001.09', createdAt },
  );
  const file = { name: `Kontor-${order.reference}.xml`, mimeType: 'application/xml', content };
  if (await session.suspendAutoLock(() => sharing.shareFile(file))) {
    await transitionOrder(database, orderId, 'draft', {
      status: 'exported',
      submittedAt: createdAt,
    });
  }
}
