import { createDiagnosticLog } from '../../src/domain/diagnosticLog';
import { readResponse } from '../../src/fints/dialog/bankResponse';
import { applyResponse, createClientState } from '../../src/fints/dialog/clientState';
import { createPinTanProfile } from '../../src/fints/security/pinTanProfile';
import { parseSegments } from '../../src/fints/syntax/parseSegments';

export const ACCEPTED = "HIRMG:2:2+0020::Ausgeführt'";
export const TYPED_METHOD = '942:2:MTAN2:::SMS:6:1:TAN:99:N:1:N:0:0:N:J:00:0:N:1:::::';
export const DECOUPLED_METHOD =
  '946:2:APP:Decoupled::App:::TAN:99:N:1:N:0:0:N:J:00:0:N:1:0:1:1:J:J';
export const TEST_ACCOUNT = {
  bankCode: '99999999',
  number: '1',
  subaccount: '',
  iban: 'DE01',
  bic: 'BIC',
};

export const encodeLatin1 = text => new Uint8Array(Buffer.from(text, 'latin1'));
export const decodeLatin1 = bytes => Buffer.from(bytes).toString('latin1');

/** Returns `text` as a binary member with UTF-8 content. */
export const formatBinary = text =>
  `@${Buffer.byteLength(text)}@${decodeLatin1(Buffer.from(text))}`;

export function buildBankParameters({ methods = [TYPED_METHOD], announcements = '' } = {}) {
  return (
    "HIBPA:3:3+7+280:99999999+Testbank'HISALS:4:7+1+1+0'HICCSS:5:1+1+1+0'" +
    "HIPINS:6:1+1+1+0+5:20:6:::HKSAL:N:HKKAZ:J:HKCCS:N'" +
    (methods.length > 0 ? `HITANS:7:7+1+1+0+N:N:0:${methods.join(':')}'` : '') +
    announcements
  );
}

/** Returns prompts that select the last option, enter the TAN 123456 and never cancel. */
export function createAnsweringPrompts() {
  return {
    selectTanMethod: jest.fn(async methods => methods.at(-1).id),
    selectTanMedium: jest.fn(async names => names.at(-1)),
    requestTan: jest.fn(async () => '123456'),
    showApproval: jest.fn(() => ({ waitForConfirmation: () => new Promise(() => {}), close() {} })),
  };
}

/** Returns a clock whose `sleep` advances the time and resolves at once. */
export function createInstantClock(startTimestamp = new Date(2027, 0, 9, 12).getTime()) {
  let timestamp = startTimestamp;
  return {
    getTimestamp: () => timestamp,
    sleep: jest.fn(async durationMs => {
      timestamp += durationMs;
    }),
  };
}

/**
 * Returns a session whose bank answers with `responses` (inner segments, or an error to throw) in
 * order, and the list of its requests. With `parameters` the session is already synchronised.
 */
export function createScriptedSession(
  responses,
  { parameters = buildBankParameters(), pin = '12345' } = {},
) {
  const requests = [];
  const connection = {
    async exchangeMessage(message) {
      const response = responses[requests.length];
      requests.push(decodeLatin1(message));
      if (typeof response !== 'string') {
        throw response ?? new Error(`no response is scripted for request ${requests.length}`);
      }
      return encodeLatin1(`HNHBK:1:3+000000000000+300+D1+1'${response}HNHBS:99:1+1'`);
    },
    close: async () => {},
  };
  const newState = createClientState({ bankCode: '99999999', userId: 'user', customerId: null });
  const synchronisation = encodeLatin1(`${parameters ?? ''}HISYN:9:4+SYSTEM1'`);
  const session = {
    state: parameters
      ? applyResponse(newState, readResponse(parseSegments(synchronisation)))
      : newState,
    bankName: 'Testbank',
    address: 'https://bank.invalid/',
    product: { id: 'PRODUCT', version: '1.0.0' },
    security: createPinTanProfile(pin),
    prompts: createAnsweringPrompts(),
    transport: { checkAddress: async () => {}, connect: async () => connection },
    clock: createInstantClock(),
    log: createDiagnosticLog(Date.now),
  };
  return { session, requests };
}
