import {
  ACCEPTED,
  buildBankParameters,
  createScriptedSession,
  DECOUPLED_METHOD,
} from '../../../test/helpers/scriptedBank';
import { KontorError } from '../../domain/errors';
import { logIn } from './logIn';

const CHALLENGE = "HIRMS:2:2+0030::TAN nötig'HITAN:3:7+4++REF?+1+Bitte <b>TAN</b> eingeben'";
const APPROVAL_STARTED = "HIRMS:2:2+3955::App+0030::Freigabe'HITAN:3:7+4++REF+Bitte freigeben'";
const APPROVAL_PENDING = "HIRMS:2:2+3956::Ausstehend'HITAN:3:7+S++REF'";
const APPROVED = "HIRMG:2:2+0010::Entgegengenommen'HITAN:3:7+S++REF'";
const cancellation = new KontorError('common.cancelled', 'cancelled');
const connectionError = new KontorError('platform.relayUnreachable', 'connection lost');

function createDecoupledSession(pollResponses, pollingMembers = '0:1:1:J:J') {
  const methods = [DECOUPLED_METHOD.replace('0:1:1:J:J', pollingMembers)];
  return createScriptedSession([APPROVAL_STARTED, ...pollResponses], {
    parameters: buildBankParameters({ methods }),
  });
}

const countPolls = requests => requests.filter(request => request.includes('+S++++REF+N')).length;

describe('typed TAN', () => {
  it('sends the TAN with the order reference', async () => {
    const { session, requests } = createScriptedSession([CHALLENGE, ACCEPTED]);

    await logIn(session);

    expect(requests[1]).toMatch(/HKTAN:3:7\+2\+{4}REF\?\+1\+N'HNSHA:4:2\+\d+\+\+12345:123456'/);
  });

  it('ends the dialog if the user cancels', async () => {
    const { session, requests } = createScriptedSession([CHALLENGE, ACCEPTED]);
    session.prompts.requestTan.mockRejectedValue(cancellation);

    await expect(logIn(session)).rejects.toBe(cancellation);
    expect(requests[1]).toContain("HKEND:3:1+D1'");
  });
});

describe('decoupled approval', () => {
  it('treats process S without 3956 as approved', async () => {
    const { session } = createDecoupledSession([APPROVAL_PENDING, APPROVED]);

    expect((await logIn(session)).isOpen()).toBe(true);
  });

  it('polls every 2 s for 5 min', async () => {
    const { session, requests } = createDecoupledSession(new Array(200).fill(APPROVAL_PENDING));

    await expect(logIn(session)).rejects.toMatchObject({ code: 'fints.approvalTimeout' });
    expect(countPolls(requests)).toBe(150);
  });

  it('keeps the longer delays that the bank announces', async () => {
    const { session } = createDecoupledSession([APPROVAL_PENDING, APPROVED], '0:5:3:J:J');

    await logIn(session);

    expect(session.clock.sleep.mock.calls).toEqual([[5000], [3000]]);
  });

  it('keeps the poll limit that the bank announces', async () => {
    const { session, requests } = createDecoupledSession(
      new Array(9).fill(APPROVAL_PENDING),
      '3:2:2:J:J',
    );

    await expect(logIn(session)).rejects.toMatchObject({ code: 'fints.approvalTimeout' });
    expect(countPolls(requests)).toBe(3);
  });

  it('does not poll without confirmation if the bank forbids automatic polling', async () => {
    const { session, requests } = createDecoupledSession([ACCEPTED], '0:2:2:J:N');
    session.prompts.showApproval.mockReturnValue({
      waitForConfirmation: () => new Promise((_, reject) => setImmediate(reject, cancellation)),
      close() {},
    });

    await expect(logIn(session)).rejects.toBe(cancellation);
    expect(countPolls(requests)).toBe(0);
  });

  it('continues after one lost poll', async () => {
    const { session } = createDecoupledSession([connectionError, APPROVED]);

    expect((await logIn(session)).isOpen()).toBe(true);
  });

  it('reports the lost poll, not the refusal of the next one', async () => {
    const { session } = createDecoupledSession([
      connectionError,
      "HIRMS:2:2+9210::Unbekannt'",
      ACCEPTED,
    ]);

    await expect(logIn(session)).rejects.toBe(connectionError);
  });
});
