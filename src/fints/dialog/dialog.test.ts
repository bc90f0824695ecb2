import {
  ACCEPTED,
  buildBankParameters,
  createScriptedSession,
  TEST_ACCOUNT,
} from '../../../test/helpers/scriptedBank';
import { fetchBalance } from '../jobs/fetchBalance';
import { defineSegment } from '../syntax/defineSegment';
import { logIn } from './logIn';

const BALANCE = `${ACCEPTED}HISAL:3:7+DE01+Giro+EUR+D:12,5:EUR:20270109'`;
const AUTHENTICATION_REQUIRED = "HIRMS:2:2+9075::Starke Authentifizierung erforderlich'";
const HKCCS = defineSegment('HKCCS', [1], {});

async function openScriptedDialog(responses, announcements = '') {
  const parameters = buildBankParameters({ announcements });
  const { session, requests } = createScriptedSession([ACCEPTED, ...responses], { parameters });
  return { dialog: await logIn(session), requests };
}

describe('runReadJob', () => {
  it('uses the highest version that both sides support', async () => {
    const { dialog, requests } = await openScriptedDialog(
      [BALANCE],
      "HISALS:8:9+1+1+0'HISALS:9:5+1+1'",
    );

    await fetchBalance(dialog, TEST_ACCOUNT);

    expect(requests[1]).toContain("HKSAL:3:7+DE01:BIC+N'");
  });

  it('adds the national account if HISPAS allows it', async () => {
    const { dialog, requests } = await openScriptedDialog([BALANCE], "HISPAS:8:1+1+1+0+J:J:N'");

    await fetchBalance(dialog, TEST_ACCOUNT);

    expect(requests[1]).toContain("HKSAL:3:7+DE01:BIC:1::280:99999999+N'");
  });

  it('reads a debit balance as negative', async () => {
    const { dialog } = await openScriptedDialog([BALANCE]);

    expect((await fetchBalance(dialog, TEST_ACCOUNT)).booked.amountMinor).toBe(-1250);
  });

  it('repeats the order with HKTAN after 9075', async () => {
    const { dialog, requests } = await openScriptedDialog([AUTHENTICATION_REQUIRED, BALANCE]);

    await fetchBalance(dialog, TEST_ACCOUNT);

    expect(requests[2]).toContain("HKTAN:4:7+4+HKSAL'");
  });

  it('rejects a response that has neither data nor a code for an empty result', async () => {
    const { dialog } = await openScriptedDialog(["HIRMG:2:2+0010::Entgegengenommen'"]);

    await expect(fetchBalance(dialog, TEST_ACCOUNT)).rejects.toMatchObject({
      code: 'fints.responseUnreadable',
    });
  });
});

describe('runWriteJob', () => {
  it('does not repeat the order after 3040', async () => {
    const { dialog, requests } = await openScriptedDialog(["HIRMS:2:2+0020::OK+3040::Mehr:T1'"]);

    await dialog.runWriteJob(HKCCS, {});

    expect(requests).toHaveLength(2);
  });

  it('does not repeat the order after 9075', async () => {
    const { dialog, requests } = await openScriptedDialog([AUTHENTICATION_REQUIRED]);

    await expect(dialog.runWriteJob(HKCCS, {})).rejects.toMatchObject({ returnCodes: ['9075'] });
    expect(requests).toHaveLength(2);
  });

  it('reports a success code that accompanies an error', async () => {
    const { dialog } = await openScriptedDialog(["HIRMS:2:2+0020::OK+9210::Fehler'"]);

    await expect(dialog.runWriteJob(HKCCS, {})).rejects.toMatchObject({
      responseCodes: ['0020', '9210'],
    });
  });

  it('rejects a job that the bank does not announce', async () => {
    const { dialog } = await openScriptedDialog([]);

    await expect(dialog.runWriteJob(defineSegment('HKIPZ', [1], {}), {})).rejects.toMatchObject({
      code: 'fints.jobNotOffered',
    });
  });
});
