import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { files } from '../../../test/mocks/reactNativeFs';
import { deviceDatabaseDriver } from './deviceDatabaseDriver';

jest.mock('react-native-fs', () => require('../../../test/mocks/reactNativeFs'));
jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(), open: jest.fn() }));

const KEY = new Uint8Array(32).fill(0xab);

describe('deviceDatabaseDriver', () => {
  let database;

  beforeEach(() => {
    database = { execute: jest.fn(async () => ({ rows: [] })), close: jest.fn() };
    open.mockReset().mockReturnValue(database);
    isSQLCipher.mockReturnValue(true);
  });

  it("passes the key in SQLCipher's raw form", async () => {
    await deviceDatabaseDriver.open(KEY);

    expect(open).toHaveBeenCalledWith({
      name: 'kontor.db',
      location: '/documents/kontor',
      encryptionKey: `x'${'ab'.repeat(32)}'`,
    });
  });

  it('refuses to open without SQLCipher', async () => {
    isSQLCipher.mockReturnValue(false);

    await expect(deviceDatabaseDriver.open(KEY)).rejects.toThrow('no cipher');
    expect(open).not.toHaveBeenCalled();
  });

  it('refuses an empty key', async () => {
    await expect(deviceDatabaseDriver.open(new Uint8Array())).rejects.toThrow('32 bytes');
  });

  it('rekeys with the raw form of the new key', async () => {
    const connection = await deviceDatabaseDriver.open(KEY);

    await connection.changeKey(new Uint8Array(32).fill(1));

    expect(database.execute).toHaveBeenCalledWith(`PRAGMA rekey = "x'${'01'.repeat(32)}'"`, []);
  });

  it('lets a running statement finish before closing', async () => {
    const connection = await deviceDatabaseDriver.open(KEY);
    database.execute.mockImplementation(async () => {
      await new Promise(setImmediate);
      return { rows: [{ closeCount: database.close.mock.calls.length }] };
    });

    const [rows] = await Promise.all([connection.execute('COMMIT'), connection.close()]);

    expect(rows).toEqual([{ closeCount: 0 }]);
    expect(database.close).toHaveBeenCalled();
  });

  it('removes the database with its journal', async () => {
    files.set('/documents/kontor/kontor.db', '').set('/documents/kontor/kontor.db-wal', '');

    await deviceDatabaseDriver.remove();

    expect(files.size).toBe(0);
  });
});
