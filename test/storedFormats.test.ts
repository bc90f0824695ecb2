import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { openBackup, restoreIntoNewVault } from '../src/services/backup/restoreBackup';
import { createAppContext, getUnlockedContext } from '../src/services/context';
import { getEncryptedFileStore } from '../src/services/vault/encryptedFileStore';
import { openVaultWithPassword } from '../src/services/vault/openVault';
import { createTestServices } from './helpers/testContext';

/** Each directory holds what one released version stored. Its files never change. */
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_PASSWORD = 'correct horse';

async function readContent(appContext, tableNames) {
  const context = getUnlockedContext(appContext);
  const fileStore = getEncryptedFileStore(context);
  const content = { tables: {}, fileHashes: {} };
  for (const name of tableNames) {
    content.tables[name] = await context.database.execute(`SELECT * FROM ${name}`);
  }
  for (const name of await fileStore.list()) {
    content.fileHashes[name] = createHash('sha256')
      .update(await fileStore.get(name))
      .digest('hex');
  }
  return content;
}

describe.each(fs.readdirSync(FIXTURE_DIRECTORY))('what version %s stored', version => {
  const getPath = (...names) => path.join(FIXTURE_DIRECTORY, version, ...names);
  const expectedContent = JSON.parse(fs.readFileSync(getPath('content.generated.json'), 'utf8'));
  const tableNames = Object.keys(expectedContent.tables);

  it('opens with every row and file of its database', async () => {
    const context = createAppContext(createTestServices());
    fs.copyFileSync(getPath('kontor.db'), context.databasePath);
    for (const name of fs.readdirSync(getPath('files'))) {
      await context.fileStore.put(name, fs.readFileSync(getPath('files', name)));
    }

    await openVaultWithPassword(context, FIXTURE_PASSWORD);

    expect(await readContent(context, tableNames)).toMatchObject(expectedContent);
  });

  it('restores every row and file of its backup', async () => {
    const context = createAppContext(createTestServices());
    const backup = await openBackup(
      context,
      Uint8Array.from(fs.readFileSync(getPath('backup.kontor'))),
      FIXTURE_PASSWORD,
    );

    await restoreIntoNewVault(context, backup, FIXTURE_PASSWORD);

    expect(await readContent(context, tableNames)).toMatchObject(expectedContent);
  });
});
