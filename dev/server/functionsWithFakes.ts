import { startFakeOnlineBank, type FakeOnlineBank } from '../fakes/onlineBank/startFakeOnlineBank';
import { startFakeStore, type FakeStore } from '../fakes/store/startFakeStore';
import { startFunctionsEmulator, type FunctionsEmulator } from './firebaseEmulators';

export interface FunctionsWithFakes extends FunctionsEmulator {
  store: FakeStore;
  onlineBank: FakeOnlineBank;
}

function encodeSettings(settings: object): string {
  return Buffer.from(JSON.stringify(settings)).toString('base64');
}

/** Starts the functions from their development entry point, with the fakes that they call. */
export async function startFunctionsWithFakes(fintsBankOrigin = ''): Promise<FunctionsWithFakes> {
  const [store, onlineBank] = await Promise.all([startFakeStore(), startFakeOnlineBank()]);
  const stopFakes = (): Promise<unknown> => Promise.all([store.stop(), onlineBank.stop()]);
  const { entitlementPublicKey } = store;
  const emulator = await startFunctionsEmulator({
    entryPoint: 'dev/server/functionsEntryPoint.ts',
    environment: {
      ADDITIONAL_BANK_ORIGINS: fintsBankOrigin,
      PURCHASE_SETTINGS: encodeSettings(store.settings),
      AGGREGATION_SETTINGS: encodeSettings({ ...onlineBank.settings, entitlementPublicKey }),
    },
  }).catch(async error => {
    await stopFakes();
    throw error;
  });
  return {
    ...emulator,
    store,
    onlineBank,
    async stop() {
      await Promise.all([emulator.stop(), stopFakes()]);
    },
  };
}
