import { importHistory } from '../../src/services/import/importHistory';
import { readHistoryFile } from '../../src/services/import/readHistoryFile';
import { buildMt940File } from '../helpers/bankFiles';
import { createAccount } from '../helpers/testData';
import { createFaultContext, dumpVault, runWithEachFault } from './faultContext';

describe('a file import into a stored and a new account', () => {
  let context;
  let faults;
  let assignments;
  let expected;

  beforeEach(async () => {
    ({ context, faults } = await createFaultContext());
    const account = await createAccount(context, { isManual: true });
    const files = [await buildMt940File([{}, {}]), await buildMt940File([{}], { number: '42' })];
    const { fileAccounts } = await readHistoryFile(Buffer.concat(files));
    assignments = [
      { fileAccount: fileAccounts[0], target: { accountId: account.id } },
      { fileAccount: fileAccounts[1], target: { name: 'New account' } },
    ];
    expected = await dumpVault(context);
  });

  it('changes nothing, whichever statement fails', () =>
    runWithEachFault({
      faults,
      run: () => importHistory(context, assignments),
      async verify(errorCode) {
        expect(errorCode).toBe('common.storageFailed');
        expect(await dumpVault(context)).toEqual(expected);
      },
    }));

  it('reports a full disk', async () => {
    faults.fillDisk();

    await expect(importHistory(context, assignments)).rejects.toMatchObject({
      code: 'common.storageFull',
    });
  });
});
