import { getLogin } from '../../database/loginRepository';
import { findStoredAccount } from '../../../test/helpers/bankContext';
import {
  connectFakeCard,
  enrolAndActivateKeyFile,
  importSampleKeyFile,
} from '../../../test/helpers/keyLogins';
import { createPaymentContext } from '../../../test/helpers/paymentContext';

describe.each([
  ['an imported key file', 'RAH', 10, 'musterbank', importSampleKeyFile],
  ['an imported key file', 'RDH', 10, 'buergerbank', importSampleKeyFile],
  ['a new key file', 'RAH', 10, 'musterbank', enrolAndActivateKeyFile],
  ['a new key file', 'RDH', 10, 'buergerbank', enrolAndActivateKeyFile],
  ['a chip card', 'RAH', 9, 'musterbank', connectFakeCard],
  ['a chip card', 'RDH', 9, 'buergerbank', connectFakeCard],
])('a login with %s and %s-%d', (_medium, method, version, bankId, connectLogin) => {
  let setup;

  beforeAll(async () => {
    setup = await createPaymentContext({ bankId, connectLogin });
  });

  it('uses the profile that the bank announces', async () => {
    const login = await getLogin(setup.context.database, setup.loginId);

    expect(login.keyAccess.profile).toEqual({ method, version });
  });

  it('fetches a new booking and the balance', async () => {
    const { context, bank, fakeAccount, refreshBank } = setup;
    bank.addBooking(fakeAccount, { amountMinor: -12_34, purpose: 'Bakery' });

    const result = await refreshBank();

    expect(result).toMatchObject({ insertedCount: 1, accountFailures: [] });
    expect((await findStoredAccount(context, fakeAccount)).balanceMinor).toBe(
      bank.getBalance(fakeAccount),
    );
  });

  it('sends a transfer once and without a TAN', async () => {
    const order = await setup.sendNewOrder();

    expect(order.status).toBe('sent');
    expect(setup.bank.listExecutedOrders('HKCCS')).toHaveLength(1);
    expect(setup.prompts.tan).not.toHaveBeenCalled();
  });
});
