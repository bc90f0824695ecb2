import {
  ACCEPTED,
  buildBankParameters,
  createScriptedSession,
  DECOUPLED_METHOD,
  TYPED_METHOD,
} from '../../../test/helpers/scriptedBank';
import { logIn } from './logIn';

const buildSynchronisation = (methodIds, options) =>
  `HIRMS:2:2+3920::Verfahren:${methodIds}'${buildBankParameters(options)}HISYN:9:4+SYSTEM?+2'`;

describe('logIn', () => {
  it('logs in with the system ID and the parameter version of the synchronisation', async () => {
    const responses = [buildSynchronisation('942'), ACCEPTED, ACCEPTED];
    const { session, requests } = createScriptedSession(responses, { parameters: null });

    await logIn(session);

    expect(requests[2]).toContain(
      "HKIDN:3:2+280:99999999+user+SYSTEM?+2+1'HKVVB:4:3+7+0+0+PRODUCT+1.0.0'HKTAN:5:7+4+HKIDN'",
    );
  });

  it('leaves a state that survives JSON serialisation', async () => {
    const { session } = createScriptedSession([ACCEPTED]);

    await logIn(session);

    expect(JSON.parse(JSON.stringify(session.state))).toEqual(session.state);
  });

  it('escapes syntax characters in the PIN', async () => {
    const { session, requests } = createScriptedSession([ACCEPTED], { pin: "@+:'?" });

    await logIn(session);

    expect(requests[0]).toContain("++?@?+?:?'??'");
  });

  it('asks for the TAN method if several are permitted', async () => {
    const parameters = buildBankParameters({ methods: [TYPED_METHOD, DECOUPLED_METHOD] });
    const { session, requests } = createScriptedSession([ACCEPTED], { parameters });

    await logIn(session);

    expect(requests[0]).toContain('HNSHK:2:4+PIN:2+946+');
  });

  it('names the active TAN medium if the method requires one', async () => {
    const parameters = buildBankParameters({
      methods: [TYPED_METHOD.replace('00:0:N', '00:2:N')],
      announcements: "HITABS:8:4+1+1+0'",
    });
    const media = `${ACCEPTED}HITAB:3:4+0+A:1:::::::::::Handy+A:2:::::::::::Altes Handy'`;
    const { session, requests } = createScriptedSession([ACCEPTED, media, ACCEPTED, ACCEPTED], {
      parameters,
    });

    await logIn(session);

    expect(requests[3]).toContain("HKTAN:5:7+4+HKIDN+++++++++Handy'");
  });

  it('sends no HKTAN to a bank that announces no current version of it', async () => {
    const responses = [buildSynchronisation('900', { methods: [] }), ACCEPTED, ACCEPTED];
    const { session, requests } = createScriptedSession(responses, { parameters: null });

    await logIn(session);

    expect(requests[2]).toContain('HNSHK:2:4+PIN:1+999+');
    expect(requests[2]).not.toContain('HKTAN');
  });

  it('synchronises again if the bank does not know the system ID', async () => {
    const responses = [
      "HIRMG:2:2+9391::Unbekannt'",
      buildSynchronisation('942'),
      ACCEPTED,
      ACCEPTED,
    ];
    const { session } = createScriptedSession(responses);

    await logIn(session);

    expect(session.state.systemId).toBe('SYSTEM+2');
  });

  it('stores the user ID and customer ID of return code 3072', async () => {
    const { session } = createScriptedSession(["HIRMS:2:2+3072::Neu:user2:customer2'"]);

    await logIn(session);

    expect(session.state).toMatchObject({ userId: 'user2', customerId: 'customer2' });
  });

  it.each([
    ['9942', 'fints.pinRejected'],
    ['9340', 'fints.pinRejected'],
    ['3938', 'fints.accessLocked'],
    ['9931', 'fints.accessLocked'],
  ])('sends no further message after return code %s', async (returnCode, code) => {
    const { session, requests } = createScriptedSession([
      `HIRMS:2:2+${returnCode}::Nein+9391::ID'`,
    ]);

    await expect(logIn(session)).rejects.toMatchObject({ code });
    expect(requests).toHaveLength(1);
  });

  it('reports the specific message verbatim with the name of the bank', async () => {
    const { session } = createScriptedSession([
      "HIRMG:2:2+9800::Abbruch+9078::Nicht registriert.'",
    ]);

    await expect(logIn(session)).rejects.toMatchObject({
      parameters: { bankName: 'Testbank', bankMessage: 'Nicht registriert. (9078)' },
    });
  });
});
