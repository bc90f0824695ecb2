import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { saveSetting } from '../../src/database/settingsRepository';
import { createBackup } from '../../src/services/backup/createBackup';
import {
  openBackup,
  restoreIntoNewVault,
  restoreIntoOpenVault,
} from '../../src/services/backup/restoreBackup';
import { changePassword, verifyPassword } from '../../src/services/vault/changePassword';
import { getEncryptedFileStore } from '../../src/services/vault/encryptedFileStore';
import { deriveVaultKey } from '../../src/services/vault/vaultKey';
import { TEST_PASSWORD } from '../helpers/testContext';
import { createAccount, importEntries } from '../helpers/testData';
import { createFaultContext, dumpVault, reopenVault, runWithEachFault } from './faultContext';
import { DISK_FULL } from './faultyStorage';

const NEW_PASSWORD = 'another password';

let appContext;
let context;
let faults;

async function addData(fileNames) {
  await importEntries(context, await createAccount(context), [{}]);
  for (const name of fileNames) {
    await getEncryptedFileStore(context).put(name, Uint8Array.of(fileNames.length));
  }
}

beforeEach(async () => {
  ({ appContext, context, faults } = await createFaultContext());
  await addData(['first', 'second']);
});

describe('a password change', () => {
  describe.each(['reported failure', 'silent failure'])('with a %s of the rekey', outcome => {
    let change;

    beforeEach(async () => {
      faults.failRekey(outcome);
      change = changePassword(appContext, TEST_PASSWORD, NEW_PASSWORD);
      await Promise.allSettled([change]);
    });

    it('says that the password is unchanged', async () => {
      await expect(change).rejects.toMatchObject({ code: 'unlock.passwordUnchanged' });
    });

    it('keeps later changes readable with the old password', async () => {
      await createAccount(context);
      const expected = await dumpVault(context);

      expect(await dumpVault(await reopenVault(appContext))).toEqual(expected);
    });
  });

  it('asks the user to try the new password if a statement after the rekey fails', async () => {
    const expected = await dumpVault(context);
    let password = TEST_PASSWORD;

    await runWithEachFault({
      faults,
      run: () => changePassword(appContext, password, `${password}!`),
      async verify(errorCode) {
        password += '!';
        expect(errorCode).toBe('unlock.passwordUncertain');
        expect(await dumpVault(await reopenVault(appContext, password))).toEqual(expected);
      },
    });
  });

  it('succeeds although the old key cannot be removed from the keystore', async () => {
    jest.spyOn(appContext.keystore, 'removeKey').mockRejectedValue(new Error('keystore error'));

    await changePassword(appContext, TEST_PASSWORD, NEW_PASSWORD);

    await expect(verifyPassword(appContext, NEW_PASSWORD)).resolves.toBeUndefined();
  });

  it('does not undo a lock that happens meanwhile', async () => {
    const { changeKey } = context.database;
    jest
      .spyOn(context.database, 'changeKey')
      .mockImplementation(key => Promise.all([changeKey(key), appContext.session.closeVault()]));

    await changePassword(appContext, TEST_PASSWORD, NEW_PASSWORD);

    expect(() => appContext.session.getVault()).toThrow('closed');
  });
});

describe('a migration', () => {
  async function createFirstSchemaVersion() {
    const { databaseDriver, session } = appContext;
    await session.closeVault();
    await databaseDriver.remove();
    const key = await deriveVaultKey(appContext, TEST_PASSWORD);
    const database = createDatabase(await databaseDriver.open(key));
    await migrateDatabase(database, 1);
    await saveSetting(database, 'lastBackupAt', '1');
    await database.close();
  }

  it('is completed by the next unlock, whichever statement fails', async () => {
    await createFirstSchemaVersion();
    const expected = await dumpVault(await reopenVault(appContext));

    await runWithEachFault({
      faults,
      async injectFault(index) {
        await createFirstSchemaVersion();
        faults.failStatement(index);
      },
      run: () => reopenVault(appContext),
      async verify(errorCode) {
        expect(errorCode).toBe('common.storageFailed');
        expect(await dumpVault(await reopenVault(appContext))).toEqual(expected);
      },
    });
  });
});

describe('a restore', () => {
  let backup;
  let expected;

  beforeEach(async () => {
    const content = await createBackup(context, { appPassword: TEST_PASSWORD });
    backup = await openBackup(context, content, TEST_PASSWORD);
    await addData(['first', 'second', 'third']);
    expected = await dumpVault(context);
  });

  it.each(['failStatement', 'failFileWrite'])('leaves a locked vault intact after %s', faultName =>
    runWithEachFault({
      faults,
      async injectFault(index) {
        await appContext.session.closeVault();
        faults[faultName](index);
      },
      run: () => restoreIntoNewVault(appContext, backup, NEW_PASSWORD),
      verify: async () => expect(await dumpVault(await reopenVault(appContext))).toEqual(expected),
    }),
  );

  it('leaves an open vault intact, whichever file write fails', () =>
    runWithEachFault({
      faults,
      injectFault: faults.failFileWrite,
      run: () => restoreIntoOpenVault(context, backup),
      verify: async () => expect(await dumpVault(context)).toEqual(expected),
    }));

  it('reports a full disk and changes nothing', async () => {
    faults.fillDisk();

    await expect(restoreIntoOpenVault(context, backup)).rejects.toMatchObject({
      code: 'common.storageFull',
    });
    expect(await dumpVault(context)).toEqual(expected);
  });
});

describe('unlocking', () => {
  it('succeeds although a full disk keeps the failure count from being cleared', async () => {
    const expected = await dumpVault(context);
    jest.spyOn(appContext.keyValueStore, 'removeItem').mockRejectedValue(new Error(DISK_FULL));

    expect(await dumpVault(await reopenVault(appContext))).toEqual(expected);
  });
});
