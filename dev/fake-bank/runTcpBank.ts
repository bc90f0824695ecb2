import { createFakeBank } from './createFakeBank';
import { startTcpBankServer } from './startTcpBankServer';
import { KEY_BANKS } from './testKeys';

/** Serves the fake banks that accept keys, for a check with another FinTS client. */
async function runTcpBanks(): Promise<void> {
  const bank = createFakeBank();
  for (const { code, keyMethod } of KEY_BANKS) {
    const { address } = await startTcpBankServer(bank, code);
    console.log(`${keyMethod}-10 ${code} ${address}`);
  }
}

runTcpBanks();
