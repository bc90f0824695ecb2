import { FAKE_ACCOUNTS } from '../../../dev/fake-bank/data/accounts';
import { TEST_LOGINS, TEST_PIN } from '../../../dev/fake-bank/testLogins';
import {
  answerPrompts,
  connectFakeLogin,
  createBankContext,
  findStoredAccount,
  selectAllAccounts,
} from '../../../test/helpers/bankContext';
import { decodeLatin1, encodeLatin1 } from '../../../test/helpers/scriptedBank';
import { createAccount } from '../../../test/helpers/testData';
import { listAccounts } from '../../database/accountRepository';
import { getLogin, listLogins, updateLogin } from '../../database/loginRepository';
import { changeTanMethod, listLoginSummaries, reenterPin, removeLogin } from './manageLogins';
import { runInDialog } from './runInDialog';

const LOCK_WARNING = "HNHBK:1:3+000000000000+300+D+1'HIRMS:2:2+3938::Gesperrt'HNHBS:3:1+1'";

let context, bank, exchangeMessage, prompts;

beforeEach(async () => {
  ({ context, bank, exchangeMessage } = await createBankContext());
  prompts = answerPrompts(context);
});

const runEmptyDialog = loginId => runInDialog(context, loginId, async () => {});
const countMessages = text =>
  exchangeMessage.mock.calls.filter(([message]) => decodeLatin1(message).includes(text)).length;

describe('connectLogin', () => {
  it('lists and fetches the accounts with one login', async () => {
    await connectFakeLogin(context, { testLogin: TEST_LOGINS.standard });

    expect(countMessages('+4+HKIDN')).toBe(1);
  });

  it('continues an account that was kept by hand instead of counting it twice', async () => {
    const { iban } = FAKE_ACCOUNTS.current;
    const { id } = await createAccount(context, { iban, isManual: true });

    await connectFakeLogin(context);

    const accounts = await listAccounts(context.database);
    expect(accounts.filter(account => account.iban === iban)).toMatchObject([
      { id, isManual: false, balanceMinor: bank.getBalance(FAKE_ACCOUNTS.current) },
    ]);
  });

  it('logs in again with the typed PIN after a slow selection', async () => {
    const selectAccounts = accounts => {
      context.clock.advance(180_000);
      return selectAllAccounts(accounts);
    };

    await connectFakeLogin(context, { selectAccounts, shouldSavePin: false });

    expect(countMessages('+4+HKIDN')).toBe(2);
    expect(prompts.pin).not.toHaveBeenCalled();
  });

  it('accepts a PIN with FinTS syntax characters', async () => {
    await connectFakeLogin(context, { testLogin: TEST_LOGINS.specialPin });

    expect(await listLogins(context.database)).toMatchObject([{ status: 'ok' }]);
  });

  it('stores nothing after a wrong PIN', async () => {
    const connection = connectFakeLogin(context, { testLogin: { userId: 'demo', pin: 'wrong' } });

    await expect(connection).rejects.toMatchObject({ code: 'fints.pinRejected' });
    expect(await listLogins(context.database)).toEqual([]);
  });

  it('reports an HTML page as not a FinTS response', async () => {
    const connection = connectFakeLogin(context, { testLogin: TEST_LOGINS.htmlPage });

    await expect(connection).rejects.toMatchObject({ code: 'fints.notFintsResponse' });
  });

  it('reuses a login that is connected again', async () => {
    const loginId = await connectFakeLogin(context);

    expect(await connectFakeLogin(context)).toBe(loginId);
  });

  it('stores a joint account once', async () => {
    await connectFakeLogin(context);
    const accounts = await listAccounts(context.database);

    await connectFakeLogin(context, { testLogin: TEST_LOGINS.standard });

    expect(await listAccounts(context.database)).toEqual(accounts);
  });
});

describe('runInDialog', () => {
  it('asks for a PIN that is not saved, and names the bank', async () => {
    const loginId = await connectFakeLogin(context, { shouldSavePin: false });

    await runEmptyDialog(loginId);

    expect(prompts.pin.mock.calls).toMatchObject([[{ bankName: 'Musterbank' }]]);
  });

  it('sends a wrong PIN once and then deletes it', async () => {
    const loginId = await connectFakeLogin(context);
    await updateLogin(context.database, loginId, { pin: 'outdated' });

    await expect(runEmptyDialog(loginId)).rejects.toMatchObject({ code: 'fints.pinRejected' });

    expect(countMessages('outdated')).toBe(1);
    expect(await getLogin(context.database, loginId)).toMatchObject({ status: 'error', pin: null });
  });

  it('makes no further attempt after warning 3938', async () => {
    const loginId = await connectFakeLogin(context);
    exchangeMessage.mockClear().mockResolvedValueOnce(encodeLatin1(LOCK_WARNING));

    await expect(runEmptyDialog(loginId)).rejects.toMatchObject({ code: 'fints.accessLocked' });
    await expect(runEmptyDialog(loginId)).rejects.toMatchObject({ code: 'logins.locked' });

    expect(exchangeMessage).toHaveBeenCalledTimes(1);
  });

  it('runs one dialog of a login at a time', async () => {
    const loginId = await connectFakeLogin(context);
    exchangeMessage.mockClear();
    const countEndedDialogs = () =>
      runInDialog(context, loginId, async () => countMessages('HKEND'));

    expect(await Promise.all([countEndedDialogs(), countEndedDialogs()])).toEqual([0, 1]);
  });

  it('suspends auto-lock during an approval', async () => {
    prompts.tanMethod.mockImplementation(prompt => prompt.submit('940'));
    prompts.approval.mockImplementation(() => context.session.isAutoLockSuspended());

    await connectFakeLogin(context, { testLogin: TEST_LOGINS.standard });

    expect(prompts.approval).toHaveReturnedWith(true);
    expect(context.session.isAutoLockSuspended()).toBe(false);
  });

  it('stops polling when the user cancels an approval', async () => {
    prompts.tanMethod.mockImplementation(prompt => prompt.submit('940'));
    prompts.approval.mockImplementation(prompt => prompt.cancel());

    const connection = connectFakeLogin(context, { testLogin: TEST_LOGINS.standard });

    await expect(connection).rejects.toMatchObject({ code: 'common.cancelled' });
    expect(countMessages(':7+S+')).toBe(0);
  });
});

describe('managing logins', () => {
  it('leaves the PIN out of the summaries', async () => {
    await connectFakeLogin(context, { testLogin: TEST_LOGINS.specialPin });

    const summaries = await listLoginSummaries(context.database);

    expect(JSON.stringify(summaries)).not.toContain(TEST_LOGINS.specialPin.pin);
  });

  it('clears a lock when the bank accepts a newly entered PIN', async () => {
    const loginId = await connectFakeLogin(context);
    await updateLogin(context.database, loginId, { status: 'locked', pin: null });
    prompts.pin.mockImplementation(prompt => prompt.submit({ pin: TEST_PIN, shouldSavePin: true }));

    await reenterPin(context, loginId);

    expect(await getLogin(context.database, loginId)).toMatchObject({
      status: 'ok',
      pin: TEST_PIN,
    });
  });

  it('changes the TAN method', async () => {
    const loginId = await connectFakeLogin(context);
    prompts.tanMethod.mockImplementation(prompt => prompt.submit('940'));

    await changeTanMethod(context, loginId);

    expect(await listLoginSummaries(context.database)).toMatchObject([
      { tanMethodName: 'Musterbank App' },
    ]);
  });

  it('keeps the TAN method if the change is cancelled', async () => {
    const loginId = await connectFakeLogin(context);
    prompts.tanMethod.mockImplementation(prompt => prompt.cancel());

    await expect(changeTanMethod(context, loginId)).rejects.toThrow('cancelled');

    expect(await listLoginSummaries(context.database)).toMatchObject([
      { status: 'ok', tanMethodName: 'smsTAN' },
    ]);
  });

  it('keeps the accounts of a removed login', async () => {
    await removeLogin(context, await connectFakeLogin(context));

    expect(await findStoredAccount(context, FAKE_ACCOUNTS.current)).toMatchObject({
      loginId: null,
      balanceMinor: bank.getBalance(FAKE_ACCOUNTS.current),
    });
  });

  it('continues the accounts of a removed login when it is connected again', async () => {
    await removeLogin(context, await connectFakeLogin(context));
    const { id } = await findStoredAccount(context, FAKE_ACCOUNTS.current);

    const loginId = await connectFakeLogin(context);

    expect(await findStoredAccount(context, FAKE_ACCOUNTS.current)).toMatchObject({ id, loginId });
  });

  it('moves a joint account to the remaining login', async () => {
    const firstLoginId = await connectFakeLogin(context);
    const secondLoginId = await connectFakeLogin(context, { testLogin: TEST_LOGINS.standard });

    await removeLogin(context, firstLoginId);

    expect((await findStoredAccount(context, FAKE_ACCOUNTS.current)).loginId).toBe(secondLoginId);
  });
});
