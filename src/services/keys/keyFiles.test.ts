import { createConnection } from 'node:net';
import { PDFDocument } from 'pdf-lib';
import { BANK_PROFILES } from '../../../dev/fake-bank/bankProfiles';
import { startTcpBankServer } from '../../../dev/fake-bank/startTcpBankServer';
import {
  KEY_FILE_PASSWORD,
  KEY_FILE_USER_ID,
  nameKeys,
  TEST_KEYS,
} from '../../../dev/fake-bank/testKeys';
import {
  answerPrompts,
  createBankContext,
  selectAllAccounts,
} from '../../../test/helpers/bankContext';
import { enrolKeyFile, importSampleKeyFile } from '../../../test/helpers/keyLogins';
import { createConnectionError, createPaymentContext } from '../../../test/helpers/paymentContext';
import { decodeLatin1 } from '../../../test/helpers/scriptedBank';
import { listAccounts } from '../../database/accountRepository';
import { getLogin, listLogins } from '../../database/loginRepository';
import { readKeyFile } from '../../formats/keyFile/readKeyFile';
import { writeKeyFile } from '../../formats/keyFile/writeKeyFile';
import { createTcpFintsTransport } from '../../platform/tcpFintsTransport';
import { connectFurtherAccounts } from '../logins/connectLogin';
import { listLoginSummaries, removeLogin } from '../logins/manageLogins';
import { listUserFiles } from '../vault/encryptedFileStore';
import { submitKeys } from './enrolment';
import { exportIniLetter, exportKeyFile } from './keyDocuments';

async function createKeyContext() {
  const setup = await createBankContext();
  return { ...setup, prompts: answerPrompts(setup.context) };
}

function dropSignedMessages(exchangeMessage) {
  exchangeMessage.mockImplementation((message, connection) =>
    decodeLatin1(message).includes('HNVSK')
      ? Promise.reject(createConnectionError())
      : connection.exchangeMessage(message),
  );
}

async function expectNothingStored({ database, fileStore }) {
  expect(await listLogins(database)).toEqual([]);
  expect(await listUserFiles(fileStore)).toEqual([]);
}

describe('importKeyFile', () => {
  it('rejects a wrong password without contacting the bank', async () => {
    const { context, exchangeMessage } = await createKeyContext();

    await expect(importSampleKeyFile(context, { pin: 'wrong' })).rejects.toMatchObject({
      code: 'keys.wrongPassword',
    });

    expect(exchangeMessage).not.toHaveBeenCalled();
  });

  it('names the bank codes of a file that is for other banks', async () => {
    const { context } = await createKeyContext();

    await expect(importSampleKeyFile(context, { bankId: 'nordbank' })).rejects.toMatchObject({
      code: 'keys.otherBank',
      parameters: { bankCodes: '99990001, 99990003' },
    });
  });

  it('imports the selected one of two logins at the same bank', async () => {
    const { context, prompts } = await createKeyContext();
    const logins = ['partner', KEY_FILE_USER_ID].map(userId => ({
      bankCode: BANK_PROFILES.musterbank.code,
      bankName: '',
      address: '',
      userId,
      userKeys: nameKeys(userId, TEST_KEYS.customer),
    }));
    const content = await writeKeyFile(context.keyCryptography, logins, {
      password: KEY_FILE_PASSWORD,
      createdAt: 0,
    });
    prompts.keyUser.mockImplementation(prompt => prompt.submit(1));

    const loginId = await importSampleKeyFile(context, { content });

    expect((await getLogin(context.database, loginId)).userId).toBe(KEY_FILE_USER_ID);
  });

  it('trusts the bank keys in the file without asking', async () => {
    const { context, prompts } = await createKeyContext();

    await importSampleKeyFile(context);

    expect(prompts.bankKey).not.toHaveBeenCalled();
  });

  it('stores nothing if the login fails', async () => {
    const { context, exchangeMessage } = await createKeyContext();
    dropSignedMessages(exchangeMessage);

    await expect(importSampleKeyFile(context)).rejects.toThrow();

    await expectNothingStored(context);
  });

  it('refuses to add the same login twice', async () => {
    const { context } = await createKeyContext();
    await importSampleKeyFile(context);

    await expect(importSampleKeyFile(context)).rejects.toMatchObject({ code: 'keys.loginExists' });
  });

  it('reaches a host name over TCP and not through the relay', async () => {
    const { context, bank, exchangeMessage } = await createKeyContext();
    const { address, close } = await startTcpBankServer(bank, BANK_PROFILES.musterbank.code);
    const tcpTransport = createTcpFintsTransport(createConnection);

    await importSampleKeyFile({ ...context, tcpTransport }, { address }).finally(close);

    expect(await listAccounts(context.database)).toHaveLength(5);
    expect(exchangeMessage).not.toHaveBeenCalled();
  });
});

describe('a stored key file', () => {
  const createKeyFileContext = () => createPaymentContext({ connectLogin: importSampleKeyFile });

  it('is opened with the saved password for a refresh', async () => {
    const { prompts, refreshBank } = await createKeyFileContext();

    await refreshBank();

    expect(prompts.keyPassword).not.toHaveBeenCalled();
  });

  it('needs its password for a payment although one is saved, and keeps that one', async () => {
    const { context, loginId, prompts, sendNewOrder } = await createKeyFileContext();

    await sendNewOrder();

    expect(prompts.keyPassword).toHaveBeenCalledTimes(1);
    expect((await getLogin(context.database, loginId)).pin).toBe(KEY_FILE_PASSWORD);
  });

  it('asks again after a wrong password', async () => {
    const { prompts, sendNewOrder } = await createKeyFileContext();
    prompts.keyPassword.mockImplementationOnce(prompt => prompt.submit({ pin: 'wrong' }));

    await sendNewOrder();

    expect(prompts.keyPassword.mock.calls).toMatchObject([
      [{ isRetry: false }],
      [{ isRetry: true }],
    ]);
  });

  it('is deleted with its login', async () => {
    const { context, loginId } = await createKeyFileContext();

    await removeLogin(context, loginId);

    await expectNothingStored(context);
  });
});

describe('createKeyFile', () => {
  it('stores nothing if the user does not confirm the fingerprint', async () => {
    const { context, prompts } = await createKeyContext();
    prompts.bankKey.mockImplementation(prompt => prompt.cancel());

    await expect(enrolKeyFile(context)).rejects.toMatchObject({ code: 'common.cancelled' });

    await expectNothingStored(context);
  });

  it('stores nothing if the bank refuses the keys', async () => {
    const { context } = await createKeyContext();

    await expect(enrolKeyFile(context, { userId: KEY_FILE_USER_ID })).rejects.toMatchObject({
      code: 'fints.orderRejected',
    });

    await expectNothingStored(context);
  });

  it('reports a bank that offers no key files', async () => {
    const { context } = await createKeyContext();

    await expect(enrolKeyFile(context, { bankId: 'nordbank' })).rejects.toMatchObject({
      code: 'keys.profileNotOffered',
    });
  });

  it('keeps the keys for another submission if the connection fails', async () => {
    const { context, exchangeMessage } = await createKeyContext();
    dropSignedMessages(exchangeMessage);
    const loginId = await enrolKeyFile(context);
    const loadEnrolment = async () =>
      (await getLogin(context.database, loginId)).keyAccess.enrolment;
    const { signingKey, isSubmitted: wasSubmitted } = await loadEnrolment();
    exchangeMessage.mockImplementation((message, connection) =>
      connection.exchangeMessage(message),
    );

    await submitKeys(context, loginId);

    expect(wasSubmitted).toBe(false);
    expect(await loadEnrolment()).toEqual({ signingKey, isSubmitted: true });
  });

  it('keeps waiting while the bank has not activated the keys', async () => {
    const { context } = await createKeyContext();
    const loginId = await enrolKeyFile(context);

    const connection = connectFurtherAccounts(context, loginId, {
      selectAccounts: selectAllAccounts,
    });

    await expect(connection).rejects.toMatchObject({ returnCodes: ['9800', '9320'] });
    expect((await getLogin(context.database, loginId)).status).toBe('awaitingActivation');
  });

  it('gives the screens no private key', async () => {
    const { context } = await createKeyContext();
    const { content } = await exportKeyFile(context, await enrolKeyFile(context));
    const [{ userKeys }] = await readKeyFile(context.keyCryptography, content, KEY_FILE_PASSWORD);

    const summaries = JSON.stringify(await listLoginSummaries(context.database));

    expect(summaries).toContain(userKeys.signing.key.n);
    expect(summaries).not.toContain(userKeys.signing.key.p);
  });

  it('provides an INI letter of one page', async () => {
    const { context } = await createKeyContext();

    const { content } = await exportIniLetter(context, await enrolKeyFile(context));

    expect((await PDFDocument.load(content)).getPageCount()).toBe(1);
  });
});
