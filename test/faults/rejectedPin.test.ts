import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { updateLogin } from '../../src/database/loginRepository';
import { refreshLogins } from '../../src/services/sync/refreshLogins';
import { createSyncHarness } from './syncHarness';

describe('a PIN that the bank rejects', () => {
  it('is not sent again although a full disk prevents its deletion', async () => {
    const harness = await createSyncHarness(FAKE_ACCOUNTS.household);
    const { context, exchangeMessage, faults, loginId } = harness;
    await updateLogin(context.database, loginId, { pin: 'outdated' });
    exchangeMessage.mockClear();
    faults.fillDisk();

    await refreshLogins(context);
    await refreshLogins(context);

    expect(exchangeMessage).toHaveBeenCalledTimes(1);
  });
});
