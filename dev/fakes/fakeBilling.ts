import axios from 'axios';
import { KontorError } from '../../src/domain/errors';
import type { Billing } from '../../src/platform/billing';
import type { KeyValueStore } from '../../src/platform/keyValueStore';
import type { Receipt } from '../../src/types/purchase';

const STORAGE_KEY = 'fakeBilling.receipts';

const PAYMENT_OUTCOMES = [
  { label: 'Pay now', status: 'active' },
  { label: 'Leave the payment pending', status: 'pending' },
];
const SUBSCRIPTION_CHANGES = [
  { label: 'Renew', status: 'active', remainingDayCount: 365 },
  { label: 'Fail the renewal payment', status: 'gracePeriod', remainingDayCount: 16 },
  { label: 'Let it lapse', status: 'expired', remainingDayCount: 0 },
];

/** Stands in for a system dialog. Resolves with the chosen label, or `null` if it is cancelled. */
export type ShowDialog = (title: string, labels: string[]) => Promise<string | null>;

/** Buys at the fake store below `checkoutUrl`. `storage` plays the user's store account. */
export function createFakeBilling(
  checkoutUrl: string,
  storage: KeyValueStore,
  showDialog: ShowDialog,
): Billing {
  async function listReceipts(): Promise<Receipt[]> {
    return JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  async function selectOption<Option extends { label: string }>(
    title: string,
    options: Option[],
  ): Promise<Option> {
    const label = await showDialog(
      title,
      options.map(option => option.label),
    );
    const selected = options.find(option => option.label === label);
    if (!selected) {
      throw new KontorError('common.cancelled', 'the store dialog was cancelled');
    }
    return selected;
  }

  return {
    products: async () => [
      { productId: 'directDebit', price: '29,99 €', period: null },
      { productId: 'onlineService', price: '11,99 €', period: 'P1Y' },
    ],
    listReceipts,
    restore: listReceipts,

    async purchase(productId) {
      const { status } = await selectOption('Fake store: nothing is charged', PAYMENT_OUTCOMES);
      const { data } = await axios.post(`${checkoutUrl}/purchases`, { productId, status });
      const receipt: Receipt = { productId, store: 'playStore', token: data.id };
      const otherReceipts = (await listReceipts()).filter(other => other.productId !== productId);
      await storage.setItem(STORAGE_KEY, JSON.stringify([...otherReceipts, receipt]));
      return receipt;
    },

    async manageSubscription() {
      const change = await selectOption('Fake store: subscription', SUBSCRIPTION_CHANGES);
      const receipt = (await listReceipts()).find(({ productId }) => productId === 'onlineService');
      await axios.post(`${checkoutUrl}/purchases/${receipt?.token}/status`, change);
    },
  };
}
