import { acceptPayees, declinePayees } from '../../../test/helpers/paymentContext';
import {
  ACCEPTED,
  buildBankParameters,
  createScriptedSession,
  DECOUPLED_METHOD,
  TYPED_METHOD,
} from '../../../test/helpers/scriptedBank';
import { logIn } from '../dialog/logIn';
import { sendOrder } from './sendOrder';

const VERIFICATION_PARAMETERS = "HIVPPS:8:1+1+1+0+999:N:V:N:N:pain.002:HKCCS'";
const TAN_SEGMENT = "HITAN:9:7:5+4++REF1+Bitte freigeben'";

const answer = (segmentNumber, ...codes) =>
  `HIRMS:3:2:${segmentNumber}+${codes.map(code => `${code}::Text`).join('+')}'`;
const buildResult = resultCode => `HIVPP:8:1:3+@2@ID+++++DE01::::${resultCode}'`;
const CHALLENGE = answer(5, '0030') + TAN_SEGMENT;

async function runScript(
  responses,
  { method = TYPED_METHOD, announcements = '', confirmPayees = acceptPayees } = {},
) {
  const parameters = buildBankParameters({ methods: [method], announcements });
  const { session, requests } = createScriptedSession([ACCEPTED, ...responses], { parameters });
  const segment = { code: 'HKCCS', version: 1, elements: [['DE01']] };
  const { status } = await sendOrder(await logIn(session), { segment }, confirmPayees);
  return {
    status,
    requests,
    transmissionCount: requests.filter(request => request.includes("'HKCCS:")).length,
  };
}

describe('sendOrder', () => {
  it.each([
    ['0020 with 3040', answer(3, '0020') + "HIRMS:4:2:3+3040::Mehr:POINT'", 'sent'],
    ['3040 alone', "HIRMS:4:2:3+3040::Mehr:POINT'", 'unknown'],
    ['0010 for the message only', "HIRMG:2:2+0010::Text'", 'unknown'],
    ['9210', answer(3, '9210'), 'rejected'],
    ['9075', answer(3, '9075'), 'rejected'],
    ['9210 with 9000', answer(3, '9210', '9000'), 'unknown'],
    ['9210 beside 0020', answer(3, '0020') + answer(4, '9210'), 'unknown'],
    ['a duplicate submission', answer(3, '9390'), 'unknown'],
    ['a technical error', answer(3, '9999'), 'unknown'],
    ['an abort without a cause', "HIRMG:2:2+9800::Text'", 'unknown'],
    ['a lock beside 0010', answer(3, '0010', '3938'), 'unknown'],
  ])('transmits once if the response is %s', async (_name, response, status) => {
    expect(await runScript([response])).toMatchObject({ status, transmissionCount: 1 });
  });

  it.each([
    ['an aborted dialog', answer(3, '9210', '9800')],
    ['an expired challenge', answer(3, '9951')],
  ])('does not take %s during an approval for a refusal', async (_name, response) => {
    const { status } = await runScript([CHALLENGE, response], { method: DECOUPLED_METHOD });

    expect(status).toBe('unknown');
  });
});

describe('sendOrder with Verification of Payee', () => {
  const options = { announcements: VERIFICATION_PARAMETERS };

  it('adds HKVPA to the TAN if the challenge came with the result', async () => {
    const result = await runScript([buildResult('RCVC') + CHALLENGE, answer(4, '0020')], options);

    expect(result).toMatchObject({ status: 'sent', transmissionCount: 1 });
    expect(result.requests[2]).toContain("HKVPA:3:1+@2@ID'HKTAN:4:7+2");
  });

  it('does not transmit again after the bank has accepted the order', async () => {
    const response = answer(3, '3090') + answer(4, '0020') + buildResult('RCVC');

    expect(await runScript([response], options)).toMatchObject({
      status: 'unknown',
      transmissionCount: 1,
    });
  });

  it('does not take the success of HKVPA for that of the order', async () => {
    const { status } = await runScript(
      [answer(5, '3945') + buildResult('RCVC'), answer(3, '0020')],
      options,
    );

    expect(status).toBe('unknown');
  });

  it('does not take a refused poll for a refusal of the order', async () => {
    const { status } = await runScript(
      [`HIVPP:8:1:3+++@4@POLL'${CHALLENGE}`, answer(3, '9210')],
      options,
    );

    expect(status).toBe('unknown');
  });

  it('asks the user if the bank states no result', async () => {
    const { status } = await runScript([`${answer(5, '3945')}HIVPP:8:1:3+@2@ID'`], {
      ...options,
      confirmPayees: declinePayees,
    });

    expect(status).toBe('failed');
  });

  it('is unknown if the user declines while the app of the bank offers the approval', async () => {
    const { status } = await runScript([buildResult('RVNM') + CHALLENGE], {
      ...options,
      method: DECOUPLED_METHOD,
      confirmPayees: declinePayees,
    });

    expect(status).toBe('unknown');
  });
});
