import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { BANK_PROFILES } from '../../dev/fake-bank/bankProfiles';
import { createFakeBank } from '../../dev/fake-bank/createFakeBank';
import { runSampleDialog } from '../../dev/fake-bank/runSampleDialog';
import { readResponse } from '../../src/fints/dialog/bankResponse';
import { applyResponse, createClientState } from '../../src/fints/dialog/clientState';
import { findTlvValue } from '../../src/fints/security/card/tlv';
import { createPinTanProfile } from '../../src/fints/security/pinTanProfile';
import * as balanceSegments from '../../src/fints/segments/balance';
import * as cardSegments from '../../src/fints/segments/creditCard';
import * as payeeSegments from '../../src/fints/segments/payeeVerification';
import * as accountSegments from '../../src/fints/segments/sepaAccounts';
import * as standingOrderSegments from '../../src/fints/segments/standingOrders';
import * as statementSegments from '../../src/fints/segments/statements';
import * as tanSegments from '../../src/fints/segments/tan';
import * as transactionSegments from '../../src/fints/segments/transactions';
import * as transferSegments from '../../src/fints/segments/transfers';
import { parseMessage } from '../../src/fints/syntax/message';
import { parseSegments } from '../../src/fints/syntax/parseSegments';
import { serialiseSegments } from '../../src/fints/syntax/serialiseSegments';
import { readChallenge } from '../../src/fints/tan/challenge';
import { buildFlickerFrames, encodeFlickerCode } from '../../src/fints/tan/flickerCode';
import { readTanMethods } from '../../src/fints/tan/tanMethods';
import { createFakeClock } from '../fakes/fakeClock';

const FLICKER_CHALLENGE = '0248A0120452019980812345678';
const FLICKER_METHOD = { id: '911', name: 'chipTAN', kind: 'flicker' };
const SEGMENT_DEFINITIONS = [
  accountSegments,
  balanceSegments,
  cardSegments,
  payeeSegments,
  standingOrderSegments,
  statementSegments,
  tanSegments,
  transactionSegments,
  transferSegments,
].flatMap(Object.values);

async function recordResponses() {
  const clock = createFakeClock();
  const { transport } = createFakeBank({ clock, historyDayCount: 3 });
  const dialogs = await Promise.all(
    Object.values(BANK_PROFILES).map(bank => runSampleDialog(bank, { clock, transport })),
  );
  return dialogs.flat().map(exchange => exchange.response);
}

/** Returns one segment of each code and version. */
async function recordSegments() {
  const samples = new Map();
  for (const response of await recordResponses()) {
    const content = await createPinTanProfile('').decrypt(parseMessage(response).segments);
    for (const segment of parseSegments(content)) {
      samples.set(segment.code + segment.version, latin1toString(serialiseSegments([segment])));
    }
  }
  return [...samples.values()];
}

function decodeSegments(text) {
  const segments = parseSegments(latin1fromString(text));
  const state = createClientState({ bankCode: '99990001', userId: 'demo', customerId: null });
  applyResponse(state, readResponse(segments));
  readTanMethods(segments);
  for (const segment of segments) {
    SEGMENT_DEFINITIONS.find(
      ({ code, versions }) => code === segment.code && versions.includes(segment.version),
    )?.decode(segment);
  }
}

export const FINTS_TARGETS = {
  'fints-message': {
    createSamples: async () => (await recordResponses()).map(bytes => latin1toString(bytes)),
    parse: text => parseMessage(latin1fromString(text)),
  },
  'fints-segments': { createSamples: recordSegments, parse: decodeSegments },
  'challenge-text': {
    createSamples: () => [
      `CHLGUC  0027${FLICKER_CHALLENGE}CHLGTEXT0019<b>Betrag</b><br />`,
      'CHLGUC  0012iVBORw0KGgoACHLGTEXT0007Scannen',
    ],
    parse: challengeText => readChallenge({ challengeText }, FLICKER_METHOD),
  },
  'challenge-data': {
    createSamples: () => ['\x00\x09image/png\x00\x03abc', FLICKER_CHALLENGE],
    parse: text =>
      readChallenge({ challengeText: '', challengeData: latin1fromString(text) }, FLICKER_METHOD),
  },
  'flicker-code': {
    createSamples: () => [FLICKER_CHALLENGE],
    parse: text => buildFlickerFrames(encodeFlickerCode(text) ?? ''),
  },
  'card-record': {
    createSamples: () => ['\xf0\x81\x0c\xe1\x0a\xc3\x0899990003'],
    parse: text => findTlvValue(latin1fromString(text), 0xf0, 0xe1, 0xc3),
  },
};
