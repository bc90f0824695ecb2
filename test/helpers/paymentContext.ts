import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { REGISTERED_PAYEE } from '../../dev/fake-bank/data/payees';
import { getOrder } from '../../src/database/orderRepository';
import { KontorError } from '../../src/domain/errors';
import { saveDraft } from '../../src/services/payments/drafts';
import { submitOrder } from '../../src/services/payments/submitOrder';
import { syncLogin } from '../../src/services/sync/syncLogin';
import {
  answerPrompts,
  connectFakeLogin,
  createBankContext,
  findStoredAccount,
} from './bankContext';
import { decodeLatin1 } from './scriptedBank';

const PAYING_ACCOUNTS = {
  musterbank: FAKE_ACCOUNTS.current,
  nordbank: FAKE_ACCOUNTS.household,
  buergerbank: FAKE_ACCOUNTS.club,
};

export const TAN_MESSAGE_PATTERN = /HKTAN:\d+:\d\+2\+/;

export function buildItem({
  name = REGISTERED_PAYEE.name,
  iban = REGISTERED_PAYEE.iban,
  ...overrides
} = {}) {
  return {
    counterparty: { name, iban },
    amountMinor: 248_50,
    currency: 'EUR',
    purpose: 'Invoice 2027-0312',
    ...overrides,
  };
}

export const acceptPayees = async () => {};
export const declinePayees = () =>
  Promise.reject(new KontorError('common.cancelled', 'payees were declined'));
export const createConnectionError = () =>
  new KontorError('platform.relayUnreachable', 'connection was dropped');

/** Connects one fake bank, with prompts that are answered correctly, and binds the payment calls. */
export async function createPaymentContext({
  bankId = 'musterbank',
  tanKind = 'typed',
  connectLogin = connectFakeLogin,
  ...bankOptions
} = {}) {
  const { context, bank, exchangeMessage } = await createBankContext(bankOptions);
  const prompts = answerPrompts(context);
  prompts.tanMethod.mockImplementation(prompt =>
    prompt.submit(prompt.methods.find(method => method.kind === tanKind).id),
  );
  const loginId = await connectLogin(context, { bankId });
  const fakeAccount = PAYING_ACCOUNTS[bankId];
  const account = await findStoredAccount(context, fakeAccount);
  exchangeMessage.mockClear();

  function createDraft({
    kind = 'transfer',
    executeOn = null,
    items = [buildItem()],
    ...payload
  } = {}) {
    return saveDraft(context, {
      kind,
      accountId: account.id,
      executeOn,
      payload: { items, ...payload },
    });
  }

  /** Fails the next exchange whose request matches `pattern`; after delivery if `isDelivered`. */
  function dropConnectionAt(pattern, { isDelivered }) {
    let isDropped = false;
    exchangeMessage.mockImplementation(async (message, connection) => {
      if (isDropped || !pattern.test(decodeLatin1(message))) {
        return connection.exchangeMessage(message);
      }
      isDropped = true;
      if (isDelivered) {
        await connection.exchangeMessage(message);
      }
      throw createConnectionError();
    });
  }

  return {
    context,
    bank,
    exchangeMessage,
    prompts,
    loginId,
    account,
    fakeAccount,
    createDraft,
    dropConnectionAt,
    loadOrder: orderId => getOrder(context.database, orderId),
    refreshBank: () => syncLogin(context, loginId),
    /** Stores and submits an order, and returns it with its outcome. */
    async sendNewOrder(content, confirmPayees = acceptPayees) {
      const orderId = await createDraft(content);
      await submitOrder(context, orderId, { confirmPayees });
      return getOrder(context.database, orderId);
    },
  };
}
