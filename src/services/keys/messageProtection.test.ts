import { TEST_KEYS } from '../../../dev/fake-bank/testKeys';
import { importSampleKeyFile } from '../../../test/helpers/keyLogins';
import { createPaymentContext } from '../../../test/helpers/paymentContext';
import { decodeLatin1 } from '../../../test/helpers/scriptedBank';
import { getLogin, updateLogin } from '../../database/loginRepository';
import { parseMessage, serialiseMessage } from '../../fints/syntax/message';
import { renewBankKeys } from './bankKeys';

function createKeyFileContext() {
  return createPaymentContext({ connectLogin: importSampleKeyFile });
}

/** The offset lies in the encrypted signature, so the message stays well-formed. */
function flipBit(message) {
  const modifiedMessage = Uint8Array.from(message);
  modifiedMessage[message.length - 120] ^= 1;
  return modifiedMessage;
}

function buildPlainResponse(request, returnCode) {
  const segments = [{ code: 'HIRMS', number: 2, version: 2, elements: [[returnCode, '', 'Text']] }];
  return serialiseMessage({ ...parseMessage(request), segments, trailerNumber: 3 });
}

async function replaceBankSigningKey({ database }, loginId) {
  const { keyAccess } = await getLogin(database, loginId);
  keyAccess.bankKeys.signing.key.n = TEST_KEYS.customer.signing.n;
  await updateLogin(database, loginId, { keyAccess });
}

describe('message protection', () => {
  it('sends no account data in plaintext', async () => {
    const { exchangeMessage, fakeAccount, sendNewOrder } = await createKeyFileContext();

    await sendNewOrder();

    const traffic = exchangeMessage.mock.calls.map(([message]) => decodeLatin1(message)).join();
    expect(traffic).toContain('HNVSD');
    expect(traffic).not.toContain(fakeAccount.number);
  });

  it('makes the bank reject a modified request', async () => {
    const { exchangeMessage, refreshBank } = await createKeyFileContext();
    exchangeMessage.mockImplementationOnce((message, connection) =>
      connection.exchangeMessage(flipBit(message)),
    );

    await expect(refreshBank()).rejects.toMatchObject({ returnCodes: ['9800', '9340'] });
  });

  it('rejects a modified response', async () => {
    const { exchangeMessage, refreshBank } = await createKeyFileContext();
    exchangeMessage.mockImplementationOnce(async (message, connection) =>
      flipBit(await connection.exchangeMessage(message)),
    );

    await expect(refreshBank()).rejects.toMatchObject({ code: 'keys.responseForged' });
  });

  it('rejects a response that is signed with another key', async () => {
    const { context, loginId, refreshBank } = await createKeyFileContext();
    await replaceBankSigningKey(context, loginId);

    await expect(refreshBank()).rejects.toMatchObject({ code: 'keys.responseForged' });
  });

  it('accepts a changed bank key after the user has confirmed it', async () => {
    const { context, loginId, prompts, refreshBank } = await createKeyFileContext();
    await replaceBankSigningKey(context, loginId);

    await renewBankKeys(context, loginId);

    expect(prompts.bankKey.mock.calls).toMatchObject([[{ hasChanged: true }]]);
    await expect(refreshBank()).resolves.toMatchObject({ accountFailures: [] });
  });

  it.each(['0020', '9230'])('leaves an order unknown after an unsigned %s', async returnCode => {
    const { bank, exchangeMessage, sendNewOrder } = await createKeyFileContext();
    exchangeMessage.mockImplementation(async (message, connection) => {
      const response = await connection.exchangeMessage(message);
      const isExecuted = bank.listExecutedOrders('HKCCS').length > 0;
      return isExecuted ? buildPlainResponse(message, returnCode) : response;
    });

    expect((await sendNewOrder()).status).toBe('unknown');
  });
});

describe('signature counter', () => {
  it('makes the bank reject a replayed message', async () => {
    const { exchangeMessage, refreshBank } = await createKeyFileContext();
    await refreshBank();
    const [message, connection] = exchangeMessage.mock.calls[0];

    const response = await connection.exchangeMessage(message);

    expect(decodeLatin1(response)).toContain('9390');
  });

  it('is stored before each message is sent', async () => {
    const { context, exchangeMessage, loginId, refreshBank } = await createKeyFileContext();
    const loadCounter = async () => (await getLogin(context.database, loginId)).signatureCounter;
    const initialCounter = await loadCounter();
    const increments = [];
    exchangeMessage.mockImplementation(async (message, connection) => {
      increments.push((await loadCounter()) - initialCounter);
      return connection.exchangeMessage(message);
    });

    await refreshBank();

    expect(increments.slice(0, 3)).toEqual([1, 2, 3]);
  });

  it('is synchronised when an older state of the login was restored', async () => {
    const { context, bank, loginId, refreshBank, sendNewOrder } = await createKeyFileContext();
    const { signatureCounter } = await getLogin(context.database, loginId);
    await refreshBank();
    await updateLogin(context.database, loginId, { signatureCounter });

    expect((await sendNewOrder()).status).toBe('sent');
    expect(bank.listExecutedOrders('HKCCS')).toHaveLength(1);
  });
});
