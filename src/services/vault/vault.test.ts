import { pbkdf2Sync } from 'node:crypto';
import fs from 'node:fs';
import {
  createTestContext,
  createTestServices,
  TEST_PASSWORD,
} from '../../../test/helpers/testContext';
import { createAccount } from '../../../test/helpers/testData';
import { listAccounts } from '../../database/accountRepository';
import { createAppContext, getUnlockedContext } from '../context';
import { changePassword } from './changePassword';
import { createVault } from './createVault';
import { getEncryptedFileStore } from './encryptedFileStore';
import { eraseVault } from './eraseVault';
import { getLockoutSeconds } from './lockout';
import { openVaultWithBiometrics, openVaultWithPassword } from './openVault';
import { hasVault, SALT_FILE_NAME } from './vaultKey';

const ACCOUNT_NAME = 'Haushaltskasse';
const NEW_PASSWORD = 'battery staple';

/** Returns the context of a restarted app whose vault holds one account. */
async function createLockedContext() {
  const context = await createTestContext();
  await createAccount(context, { name: ACCOUNT_NAME });
  await context.session.closeVault();
  return createAppContext(context);
}

async function failToUnlock(context, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await openVaultWithPassword(context, 'wrong password').catch(() => {});
  }
}

async function listAccountNames(context) {
  const accounts = await listAccounts(getUnlockedContext(context).database);
  return accounts.map(account => account.name);
}

describe('createVault', () => {
  it('writes no plaintext to the database file', async () => {
    const { databasePath } = await createLockedContext();

    const content = fs.readFileSync(databasePath, 'latin1');

    expect(content.length).toBeGreaterThan(4096);
    expect(content).not.toMatch(new RegExp(`SQLite format|CREATE TABLE|${ACCOUNT_NAME}`));
  });

  it('derives the key with 200,000 iterations of PBKDF2-SHA256', async () => {
    const { fileStore, session } = await createTestContext();
    const salt = await fileStore.get(SALT_FILE_NAME);

    const expectedKey = pbkdf2Sync(TEST_PASSWORD, salt, 200_000, 32, 'sha256');

    expect([...session.getVault().key]).toEqual([...expectedKey]);
  });

  it('rejects a password of 7 characters', async () => {
    const context = createAppContext(createTestServices());

    await expect(createVault(context, '1234567', jest.fn())).rejects.toMatchObject({
      code: 'unlock.passwordTooShort',
    });
  });

  it('refuses to overwrite a vault', async () => {
    const context = await createLockedContext();

    await expect(createVault(context, NEW_PASSWORD, jest.fn())).rejects.toThrow('existing vault');
  });

  it('leaves no vault if fillDatabase fails', async () => {
    const context = createAppContext(createTestServices());

    await createVault(context, TEST_PASSWORD, () => Promise.reject(new Error())).catch(() => {});

    expect(await hasVault(context)).toBe(false);
  });
});

describe('openVaultWithPassword', () => {
  it('opens the stored data with the correct password', async () => {
    const context = await createLockedContext();

    await openVaultWithPassword(context, TEST_PASSWORD);

    expect(await listAccountNames(context)).toEqual([ACCOUNT_NAME]);
  });

  it('rejects a wrong password', async () => {
    const context = await createLockedContext();

    await expect(openVaultWithPassword(context, 'wrong password')).rejects.toMatchObject({
      code: 'unlock.wrongPassword',
    });
  });

  it('refuses a database of a newer schema version', async () => {
    const context = await createTestContext();
    await context.database.execute('PRAGMA user_version = 9999');
    await context.session.closeVault();

    await expect(openVaultWithPassword(context, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'unlock.newerFormat',
    });
  });
});

describe('lockout', () => {
  it('does not start after 4 failures', async () => {
    const context = await createLockedContext();

    await failToUnlock(context, 4);

    expect(await getLockoutSeconds(context)).toBe(0);
  });

  it('rejects the correct password after 5 failures and a restart', async () => {
    const context = await createLockedContext();
    await failToUnlock(context, 5);

    await expect(
      openVaultWithPassword(createAppContext(context), TEST_PASSWORD),
    ).rejects.toMatchObject({
      code: 'unlock.lockedOut',
      parameters: { secondCount: 30 },
    });
  });

  it('ends after 30 seconds', async () => {
    const context = await createLockedContext();
    await failToUnlock(context, 5);

    context.clock.advance(30_000);

    expect(await getLockoutSeconds(context)).toBe(0);
  });

  it('is not extended by setting the clock back', async () => {
    const context = await createLockedContext();
    await failToUnlock(context, 5);

    context.clock.advance(-3_600_000);

    expect(await getLockoutSeconds(context)).toBe(30);
  });
});

describe('openVaultWithBiometrics', () => {
  it('removes a stored key that no longer fits', async () => {
    const context = await createLockedContext();
    await context.keystore.saveKey(new Uint8Array(32));

    await openVaultWithBiometrics(context, {}).catch(() => {});

    expect(await context.keystore.hasKey()).toBe(false);
  });
});

describe('changePassword', () => {
  async function changePasswordAndLock(context) {
    await changePassword(context, TEST_PASSWORD, NEW_PASSWORD);
    await context.session.closeVault();
  }

  it('keeps stored files readable under the new password', async () => {
    const context = await createTestContext();
    await getEncryptedFileStore(context).put('statement', Uint8Array.of(1, 2, 3));

    await changePasswordAndLock(context);
    await openVaultWithPassword(context, NEW_PASSWORD);

    const content = await getEncryptedFileStore(getUnlockedContext(context)).get('statement');
    expect([...content]).toEqual([1, 2, 3]);
  });

  it('invalidates the previous password', async () => {
    const context = await createTestContext();

    await changePasswordAndLock(context);

    await expect(openVaultWithPassword(context, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'unlock.wrongPassword',
    });
  });

  it('requires the current password', async () => {
    const context = await createTestContext();

    await expect(changePassword(context, 'wrong password', NEW_PASSWORD)).rejects.toMatchObject({
      code: 'unlock.wrongPassword',
    });
  });
});

describe('getEncryptedFileStore', () => {
  it('stores no plaintext', async () => {
    const context = await createTestContext();

    await getEncryptedFileStore(context).put('statement', Buffer.from('%PDF Kontoauszug'));

    const storedContent = Buffer.from(await context.fileStore.get('statement'));
    expect(storedContent.includes('Kontoauszug')).toBe(false);
  });
});

describe('eraseVault', () => {
  it('deletes the database and all files', async () => {
    const context = await createTestContext();
    await getEncryptedFileStore(context).put('statement', Uint8Array.of(1));

    await eraseVault(context);

    expect(fs.existsSync(context.databasePath)).toBe(false);
    expect(await context.fileStore.list()).toEqual([]);
  });
});
