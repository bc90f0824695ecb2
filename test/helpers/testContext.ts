import nodeCrypto, { webcrypto } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createFakeCardReader } from '../../dev/fakes/card/fakeCardReader';
import { createNodeDatabaseDriver } from '../../dev/sqlite/nodeDatabaseDriver';
import { createBankDirectory } from '../../src/platform/bundledBankDirectory';
import { createNodeKeyCryptography } from '../../src/platform/nodeKeyCryptography';
import { createWebCryptoProvider } from '../../src/platform/webCryptoProvider';
import { createAppContext, getUnlockedContext } from '../../src/services/context';
import { createVault } from '../../src/services/vault/createVault';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeNetworkStatus } from '../fakes/fakeNetworkStatus';
import { createMemoryStoreAccount, TEST_ENTITLEMENT_PUBLIC_KEY } from '../fakes/memoryStoreAccount';
import {
  createMemoryFileStore,
  createMemoryKeystore,
  createMemoryKeyValueStore,
} from '../fakes/memoryStores';

export const TEST_PASSWORD = 'correct horse';

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kontor-test-'));
let databaseCount = 0;

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

/** Does not wait for the disk on each commit, which would dominate the time of many tests. */
function createTestDriver(databasePath) {
  const driver = createNodeDatabaseDriver(databasePath);
  return {
    ...driver,
    async open(key, slot) {
      const connection = await driver.open(key, slot);
      await connection.execute('PRAGMA synchronous = OFF');
      return connection;
    },
  };
}

function rejectBankAccess() {
  return Promise.reject(new Error('this test passed no such transport'));
}

/** Returns the `AppServices` of a fresh install: real encryption and SQLite, fakes for the rest. */
export function createTestServices(overrides = {}) {
  const databasePath = path.join(temporaryDirectory, `${databaseCount++}.db`);
  const clock = overrides.clock ?? createFakeClock();
  const keyCryptography = createNodeKeyCryptography(nodeCrypto);
  return {
    ...createMemoryStoreAccount(clock),
    databasePath,
    bankDirectory: createBankDirectory(),
    biometrics: { getBiometryType: async () => null },
    browser: { openUrl: jest.fn(async () => {}) },
    cardReader: createFakeCardReader(keyCryptography, createMemoryKeyValueStore()),
    clipboard: { copyText: jest.fn() },
    clock,
    config: {
      appVersion: '1.0.0',
      fintsProductId: 'KONTORTESTPRODUCT00000000',
      relayUrl: 'http://127.0.0.1',
      entitlementPublicKey: TEST_ENTITLEMENT_PUBLIC_KEY,
      supportAddress: 'support@kontor.example',
    },
    crypto: createWebCryptoProvider(webcrypto),
    databaseDriver: createTestDriver(databasePath),
    deviceLocale: { getLanguageTag: () => 'en-GB' },
    documentPicker: { pickFile: jest.fn(async () => null) },
    fileStore: createMemoryFileStore(),
    fintsTransport: { checkAddress: rejectBankAccess, connect: rejectBankAccess },
    keyCryptography,
    keystore: createMemoryKeystore(),
    keyValueStore: createMemoryKeyValueStore(),
    networkStatus: createFakeNetworkStatus(),
    sharing: { shareFile: jest.fn(async () => true), openMailDraft: jest.fn(async () => {}) },
    tcpTransport: { checkAddress: rejectBankAccess, connect: rejectBankAccess },
    ...overrides,
  };
}

/** Returns an `UnlockedContext` with an empty database. */
export async function createTestContext(overrides = {}) {
  const context = createAppContext(createTestServices(overrides));
  await createVault(context, TEST_PASSWORD, async () => {});
  return getUnlockedContext(context);
}
