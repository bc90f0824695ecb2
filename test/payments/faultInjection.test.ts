import { openDatabase } from '../../src/database/openDatabase';
import { getOrder } from '../../src/database/orderRepository';
import { createAppContext, getUnlockedContext } from '../../src/services/context';
import { saveDraft } from '../../src/services/payments/drafts';
import { submitOrder } from '../../src/services/payments/submitOrder';
import { syncLogin } from '../../src/services/sync/syncLogin';
import { answerPrompts } from '../helpers/bankContext';
import {
  acceptPayees,
  buildItem,
  createConnectionError,
  createPaymentContext,
} from '../helpers/paymentContext';

const DIALOGS = [
  { bankId: 'musterbank', tanKind: 'typed', kind: 'transfer', jobCode: 'HKCCS' },
  { bankId: 'musterbank', tanKind: 'decoupled', kind: 'transfer', jobCode: 'HKCCS' },
  { bankId: 'musterbank', tanKind: 'decoupled', kind: 'instant', jobCode: 'HKIPZ' },
  { bankId: 'nordbank', tanKind: 'photo', kind: 'transfer', jobCode: 'HKCCS' },
  { bankId: 'buergerbank', tanKind: 'flicker', kind: 'batch', jobCode: 'HKCCM' },
];
const FAULTS = ['lost message', 'lost connection', 'restart', 'lock'];

/** Opens the database in a new context, as after a restart or an unlock. */
async function reopenApp(context, key) {
  await context.session.closeVault();
  const appContext = createAppContext(context);
  appContext.session.setVault({
    database: await openDatabase(context.databaseDriver, key),
    key: key.slice(),
  });
  answerPrompts(appContext);
  return getUnlockedContext(appContext);
}

async function createHarness({ kind, jobCode, ...options }) {
  const payments = await createPaymentContext(options);
  const { bank, exchangeMessage, account } = payments;
  const key = payments.context.session.getVault().key.slice();
  const content = {
    kind,
    accountId: account.id,
    executeOn: null,
    payload: { items: [buildItem({ amountMinor: 1_00 })] },
  };
  let { context } = payments;

  const trySubmission = orderId =>
    submitOrder(context, orderId, { confirmPayees: acceptPayees }).catch(() => {});

  /** Resolves when the submission has ended or, for a restart, when its process is gone. */
  function submitWithFault(orderId, { fault, messageIndex, isDelivered }) {
    return new Promise(resolve => {
      let nextIndex = 0;
      exchangeMessage.mockImplementation(async (message, connection) => {
        const index = nextIndex++;
        if (index > messageIndex && fault === 'lost connection') {
          throw createConnectionError();
        }
        if (index !== messageIndex) {
          return connection.exchangeMessage(message);
        }
        const response = isDelivered ? await connection.exchangeMessage(message) : null;
        if (fault === 'restart') {
          resolve();
          return new Promise(() => {});
        }
        if (fault === 'lock') {
          await context.session.closeVault();
          return response ?? connection.exchangeMessage(message);
        }
        throw createConnectionError();
      });
      trySubmission(orderId).then(resolve);
    });
  }

  return {
    async countMessages() {
      await trySubmission(await saveDraft(context, content));
      return exchangeMessage.mock.calls.length;
    },

    /** Injects one fault. The user then approves in the bank's app, taps Send again and refreshes. */
    async runCase(faultCase) {
      const previousCount = bank.listExecutedOrders(jobCode).length;
      const countExecutions = () => bank.listExecutedOrders(jobCode).length - previousCount;
      const orderId = await saveDraft(context, content);
      const describeState = async () =>
        `${(await getOrder(context.database, orderId)).status}, executed ${countExecutions()}`;

      await submitWithFault(orderId, faultCase);
      exchangeMessage.mockImplementation((message, connection) =>
        connection.exchangeMessage(message),
      );
      await bank.executeOpenApprovals();
      if (faultCase.fault === 'restart' || faultCase.fault === 'lock') {
        context = await reopenApp(context, key);
      }
      const afterFault = await describeState();

      await trySubmission(orderId);
      await syncLogin(context, account.loginId);
      return { ...faultCase, afterFault, afterRetry: await describeState() };
    },
  };
}

describe.each(DIALOGS)('a $kind at $bankId with a $tanKind TAN', dialog => {
  it.each(FAULTS)(
    'is executed at most once and never shown as failed after a %s at any message',
    async fault => {
      const harness = await createHarness(dialog);
      const messageCount = await harness.countMessages();
      const results = [];

      for (let messageIndex = 0; messageIndex < messageCount; messageIndex++) {
        results.push(await harness.runCase({ fault, messageIndex, isDelivered: false }));
        results.push(await harness.runCase({ fault, messageIndex, isDelivered: true }));
      }

      for (const result of results) {
        expect(result).toEqual({
          ...result,
          afterFault: expect.stringMatching(
            /^(draft, executed 0|unknown, executed [01]|sent, executed 1)$/,
          ),
          afterRetry: expect.stringMatching(/^(unknown, executed 0|sent, executed 1)$/),
        });
      }
      expect(results.map(result => result.afterFault)).toContain('unknown, executed 1');
    },
  );
});
