import { files, getFSInfo, mkdir, writeFile } from '../../../test/mocks/reactNativeFs';
import { createDeviceFileStore } from './deviceFileStore';

jest.mock('react-native-fs', () => require('../../../test/mocks/reactNativeFs'));

const OLD_CONTENT = Uint8Array.of(0, 255);
const NEW_CONTENT = Uint8Array.of(1, 2, 3);

describe('device file store', () => {
  let store;

  beforeEach(async () => {
    files.clear();
    store = createDeviceFileStore();
    await store.put('salt', OLD_CONTENT);
  });

  it('replaces an existing file', async () => {
    await store.put('salt', NEW_CONTENT);

    expect(await store.get('salt')).toEqual(NEW_CONTENT);
  });

  it('keeps the old content when a write fails', async () => {
    writeFile.mockImplementationOnce(async path => {
      files.set(path, 'AQ==');
      throw new Error('ENOSPC');
    });

    await expect(store.put('salt', NEW_CONTENT)).rejects.toThrow('ENOSPC');
    expect(await store.get('salt')).toEqual(OLD_CONTENT);
  });

  it('completes a replacement that a crash interrupted', async () => {
    files.clear();
    files.set('/documents/kontor/staging/salt', 'AQID');

    expect(await createDeviceFileStore().get('salt')).toEqual(NEW_CONTENT);
  });

  it('reports a full disk', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOENT'));
    getFSInfo.mockResolvedValueOnce({ freeSpace: 0 });

    await expect(store.put('salt', NEW_CONTENT)).rejects.toMatchObject({
      code: 'common.storageFull',
    });
  });

  it('keeps concurrent writes separate', async () => {
    await Promise.all([store.put('first', OLD_CONTENT), store.put('second', NEW_CONTENT)]);

    expect([await store.get('first'), await store.get('second')]).toEqual([
      OLD_CONTENT,
      NEW_CONTENT,
    ]);
  });

  it('returns null for a removed file', async () => {
    await store.remove('salt');

    expect(await store.get('salt')).toBeNull();
  });

  it('lists the stored files', async () => {
    expect(await store.list()).toEqual(['salt']);
  });

  it('rejects a name that leaves its directory', async () => {
    await expect(store.remove('../kontor.db')).rejects.toThrow('plain file name');
  });

  it('excludes its directory from iOS backups', () => {
    expect(mkdir).toHaveBeenCalledWith('/documents/kontor', { NSURLIsExcludedFromBackupKey: true });
  });
});
