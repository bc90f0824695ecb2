import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { BANK_PROFILES } from '../../dev/fake-bank/bankProfiles';
import { startFakeBankServer } from '../../dev/fake-bank/startFakeBankServer';
import { TEST_LOGINS, TEST_TAN } from '../../dev/fake-bank/testLogins';

/**
 * Returns `{ balanceMinor, amountsMinor, holdings }` of `account`, as an independent client reads
 * them from `bank`. lib-fints can only be imported as an ES module, so it runs in a child process.
 */
export async function readWithLibFints(bank, account) {
  const server = await startFakeBankServer({ bank });
  const { code, tanMethods } = BANK_PROFILES[account.bankId];
  const request = {
    ...TEST_LOGINS.standard,
    url: `${server.origin}/${code}`,
    bankCode: code,
    tan: TEST_TAN,
    tanMethodId: Number(tanMethods.find(({ kind }) => kind !== 'decoupled').securityFunction),
    accountNumber: account.number,
  };
  try {
    const scriptPath = path.join(__dirname, 'libFintsClient.mjs');
    const { stdout } = await promisify(execFile)(process.execPath, [
      scriptPath,
      JSON.stringify(request),
    ]);
    return JSON.parse(stdout);
  } finally {
    await server.close();
  }
}
