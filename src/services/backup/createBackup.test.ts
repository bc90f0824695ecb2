import { createTestContext, TEST_PASSWORD } from '../../../test/helpers/testContext';
import { MAX_FILE_BYTES } from '../../constants/limits';
import { SCHEMA_VERSION } from '../../database/migrateDatabase';
import { writeBackupFile } from '../../formats/backup/backupFile';
import { getEncryptedFileStore } from '../vault/encryptedFileStore';
import { createBackup, findLastBackupTime, shareBackup } from './createBackup';
import { openBackup } from './restoreBackup';

const REQUEST = { appPassword: TEST_PASSWORD };
const OTHER_PASSWORD = 'another password';

let source;
let content;
let backup;

beforeAll(async () => {
  source = await createTestContext();
  await getEncryptedFileStore(source).put('key-file', Buffer.from('private key'));
  await source.fileStore.put('damaged-file', new Uint8Array(40));
  content = await createBackup(source, REQUEST);
  backup = await openBackup(source, content, TEST_PASSWORD);
});

describe('openBackup', () => {
  it('rejects a wrong password', async () => {
    await expect(openBackup(source, content, OTHER_PASSWORD)).rejects.toMatchObject({
      code: 'backup.wrongPassword',
    });
  });

  it.each([
    ['a truncated file', 'backup.damaged', bytes => bytes.subarray(0, -1)],
    [
      'a changed byte',
      'backup.damaged',
      bytes => bytes.map((byte, index) => (index === 12 ? ~byte : byte)),
    ],
    ['another kind of file', 'backup.notABackup', () => Buffer.from('%PDF-1.7')],
  ])('rejects %s with %s', async (_name, code, modifyContent) => {
    await expect(openBackup(source, modifyContent(content), TEST_PASSWORD)).rejects.toMatchObject({
      code,
    });
  });

  it('rejects a backup of a later schema', async () => {
    const laterContent = await writeBackupFile(
      source.crypto,
      { ...backup, schemaVersion: SCHEMA_VERSION + 1 },
      TEST_PASSWORD,
    );

    await expect(openBackup(source, laterContent, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'backup.newerVersion',
    });
  });
});

describe('making a backup', () => {
  it('writes no plaintext', () => {
    expect(Buffer.from(content).toString('latin1')).not.toMatch(/private key|key-file|accounts/);
  });

  it('skips a stored file that is damaged', () => {
    expect(backup.files).toMatchObject([{ name: 'key-file' }]);
  });

  it('needs the password of the app', async () => {
    await expect(createBackup(source, { appPassword: OTHER_PASSWORD })).rejects.toMatchObject({
      code: 'unlock.wrongPassword',
    });
  });

  it('can use a password of its own', async () => {
    const ownContent = await createBackup(source, { ...REQUEST, backupPassword: OTHER_PASSWORD });

    expect((await openBackup(source, ownContent, OTHER_PASSWORD)).files).toEqual(backup.files);
  });

  it('fails if a restore would refuse the file as too large', async () => {
    const context = await createTestContext();
    const largeContent = new Uint8Array(MAX_FILE_BYTES);
    jest.spyOn(context.crypto, 'encrypt').mockResolvedValue(largeContent);

    await expect(createBackup(context, REQUEST)).rejects.toMatchObject({ code: 'backup.tooLarge' });
  });

  it('does not count if the share sheet is dismissed', async () => {
    source.sharing.shareFile.mockResolvedValueOnce(false);

    await shareBackup(source, REQUEST);

    expect(await findLastBackupTime(source)).toBeNull();
  });
});
