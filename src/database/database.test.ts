import { createTestContext } from '../../test/helpers/testContext';
import { findSetting, saveSetting } from './settingsRepository';

describe('database', () => {
  it('hides the writes of a transaction that later fails', async () => {
    const { database } = await createTestContext();
    let concurrentRead;

    await database
      .runAtomically(async scope => {
        await saveSetting(scope, 'defaultCurrency', 'CHF');
        concurrentRead = findSetting(database, 'defaultCurrency');
        throw new Error('injected failure');
      })
      .catch(() => {});

    expect(await concurrentRead).toBeNull();
  });

  it('finishes queued work before it closes', async () => {
    const { database } = await createTestContext();
    const write = database.runAtomically(async scope => {
      await saveSetting(scope, 'defaultCurrency', 'CHF');
      return findSetting(scope, 'defaultCurrency');
    });

    await database.close();

    expect(await write).toBe('CHF');
  });

  it('rejects work after closing', async () => {
    const { database } = await createTestContext();

    await database.close();

    await expect(database.execute('SELECT 1')).rejects.toMatchObject({ code: 'unlock.locked' });
  });

  it('reports a full disk', async () => {
    const { database } = await createTestContext();
    await database.execute('PRAGMA max_page_count = 1');

    await expect(saveSetting(database, 'fileKey', 'x'.repeat(100_000))).rejects.toMatchObject({
      code: 'common.storageFull',
    });
  });
});
