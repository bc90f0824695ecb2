import { createDiagnosticLog } from '../../src/domain/diagnosticLog';
import { createClientState } from '../../src/fints/dialog/clientState';
import { logIn } from '../../src/fints/dialog/logIn';
import { fetchAccounts } from '../../src/fints/jobs/fetchAccounts';
import { fetchBalance } from '../../src/fints/jobs/fetchBalance';
import { fetchTransactions } from '../../src/fints/jobs/fetchTransactions';
import { createPinTanProfile } from '../../src/fints/security/pinTanProfile';
import type { TanPrompts } from '../../src/fints/tan/tanPrompts';
import type { Clock } from '../../src/platform/clock';
import type { FintsTransport } from '../../src/platform/fintsTransport';
import type { BankProfile } from './bankProfiles';
import { IN_PROCESS_ORIGIN } from './directory';
import { TEST_LOGINS, TEST_TAN } from './testLogins';

interface DialogOptions {
  clock: Clock;
  transport: FintsTransport;
  origin?: string;
}

export interface Exchange {
  request: Uint8Array;
  response: Uint8Array;
}

const PROMPTS: TanPrompts = {
  selectTanMethod: async methods => methods[0].id,
  selectTanMedium: async names => names[0],
  requestTan: async () => TEST_TAN,
  showApproval: () => ({ waitForConfirmation: async () => {}, close() {} }),
};

/** Logs in at `bank` with the app's client, fetches its accounts, and returns every exchange. */
export async function runSampleDialog(
  bank: BankProfile,
  { clock, transport, origin = IN_PROCESS_ORIGIN }: DialogOptions,
): Promise<Exchange[]> {
  const exchanges: Exchange[] = [];
  const recordingTransport: FintsTransport = {
    ...transport,
    async connect(address) {
      const connection = await transport.connect(address);
      return {
        ...connection,
        async exchangeMessage(request) {
          const response = await connection.exchangeMessage(request);
          exchanges.push({ request, response });
          return response;
        },
      };
    },
  };
  const { userId, pin } = TEST_LOGINS.withoutLoginTan;
  const dialog = await logIn({
    state: createClientState({ bankCode: bank.code, userId, customerId: null }),
    bankName: bank.name,
    address: `${origin}/${bank.code}`,
    product: { id: 'KONTORTESTPRODUCT00000000', version: '1.0.0' },
    security: createPinTanProfile(pin),
    prompts: PROMPTS,
    transport: recordingTransport,
    clock,
    log: createDiagnosticLog(clock.getTimestamp),
  });
  const accounts = await fetchAccounts(dialog);
  for (const account of accounts) {
    await fetchTransactions(dialog, account, null);
  }
  await fetchBalance(dialog, accounts[0]);
  await dialog.close();
  return exchanges;
}
