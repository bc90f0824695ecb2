import { TEST_LOGINS, TEST_PIN, TEST_TAN } from '../../dev/fake-bank/testLogins';
import { buildLogText } from '../../src/services/support/problemReport';
import { buildItem, createPaymentContext } from '../helpers/paymentContext';

describe('the log of a problem report', () => {
  it('holds no credential and no payment data after a sync and a payment', async () => {
    const { context, account, refreshBank, sendNewOrder } = await createPaymentContext();
    const { counterparty, purpose } = buildItem();
    await sendNewOrder({ items: [buildItem({ amountMinor: 248_57 })] });
    await refreshBank();
    const privateValues = [
      ...[TEST_PIN, TEST_TAN, TEST_LOGINS.withoutLoginTan.userId],
      ...['Mustermann', account.iban, account.number],
      ...[counterparty.name, counterparty.iban, purpose, '248,57', '248.57', '24857'],
    ];

    const logText = buildLogText(context, 'Android 16');

    expect(logText).toContain('HKCCS');
    expect(privateValues.filter(value => logText.includes(value))).toEqual([]);
  });
});
