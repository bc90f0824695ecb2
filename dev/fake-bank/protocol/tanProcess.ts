import type { Segment } from '../../../src/fints/syntax/segment';
import type { TanMethodProfile } from '../bankProfiles';
import { TEST_TAN } from '../testLogins';
import { buildChallengeData } from './challengeData';
import {
  buildReturnCodes,
  buildSegment,
  OrderRejection,
  type Reply,
  type ReturnCode,
} from './reply';
import type { BankState, Challenge, Dialog } from './state';
import { getText } from './values';

const INSTRUCTIONS: Record<TanMethodProfile['kind'], string> = {
  typed: 'Bitte geben Sie die TAN ein.',
  flicker: 'Halten Sie Ihren TAN-Generator an die Grafik und geben Sie die TAN ein.',
  photo: 'Scannen Sie die Grafik mit Ihrer photoTAN-App und geben Sie die TAN ein.',
  qr: 'Scannen Sie den QR-Code mit Ihrem TAN-Generator und geben Sie die TAN ein.',
  decoupled: 'Bitte bestätigen Sie den Auftrag in Ihrer App.',
};

function getTanMethod(dialog: Dialog): TanMethodProfile {
  if (!dialog.tanMethod) {
    throw new OrderRejection('9955', 'Ein-Schritt-Verfahren nicht zugelassen.');
  }
  return dialog.tanMethod;
}

/** Checks the HKTAN that must accompany the order `jobCode`. */
export function checkTanRequest(
  dialog: Dialog,
  tanOrder: Segment | undefined,
  jobCode: string,
): asserts tanOrder {
  if (!tanOrder) {
    throw new OrderRejection('9075', 'Starke Kundenauthentifizierung erforderlich.');
  }
  const { tanVersion, tanMediumNames } = dialog.bank;
  const isExpected = tanOrder.version === tanVersion && getText(tanOrder, 1) === '4';
  if (!isExpected || !dialog.tanMethod || getText(tanOrder, 2) !== jobCode) {
    throw new OrderRejection('9210', 'HKTAN passt nicht zum Auftrag.');
  }
  const needsMedium = tanMediumNames.length > 0 && jobCode !== 'HKTAB';
  if (needsMedium && !tanMediumNames.includes(getText(tanOrder, 11))) {
    throw new OrderRejection('9955', 'Bezeichnung des TAN-Mediums fehlt oder ist unbekannt.');
  }
}

export function buildExemption(dialog: Dialog): Reply {
  return [
    buildReturnCodes(['3076', 'Starke Kundenauthentifizierung nicht notwendig.']),
    buildSegment('HITAN', dialog.bank.tanVersion, ['4', '', 'noref', 'nochallenge']),
  ];
}

export function startChallenge(
  state: BankState,
  dialog: Dialog,
  subject: string,
  complete: Challenge['complete'],
): Reply {
  const method = getTanMethod(dialog);
  const orderReference = state.createId('TAN');
  let result: Promise<Reply> | Reply | undefined;
  dialog.challenge = {
    orderReference,
    decision: 'open',
    pollCount: 0,
    complete: () => (result ??= complete()),
  };
  const codes: ReturnCode[] = [['0030', 'Auftrag empfangen - Sicherheitsfreigabe erforderlich.']];
  if (method.kind === 'decoupled') {
    codes.push(['3955', 'Sicherheitsfreigabe erfolgt über anderen Kanal.']);
  }
  return [
    buildReturnCodes(...codes),
    buildSegment('HITAN', dialog.bank.tanVersion, [
      '4',
      '',
      orderReference,
      `<b>${subject}</b><br>${INSTRUCTIONS[method.kind]}`,
      buildChallengeData(method, orderReference),
    ]),
  ];
}

/** Handles HKTAN process 2, which carries a TAN, and process S, which polls for an approval. */
export async function continueChallenge(
  state: BankState,
  dialog: Dialog,
  tanOrder: Segment,
  tan: string,
): Promise<Reply> {
  const { challenge } = dialog;
  const isDecoupled = getTanMethod(dialog).kind === 'decoupled';
  const tanProcess = isDecoupled ? 'S' : '2';
  if (getText(tanOrder, 1) !== tanProcess || challenge?.orderReference !== getText(tanOrder, 5)) {
    throw new OrderRejection('9210', 'TAN-Prozess oder Auftragsreferenz ungültig.');
  }
  const tanResponse = buildSegment('HITAN', dialog.bank.tanVersion, [
    tanProcess,
    '',
    challenge.orderReference,
  ]);
  challenge.pollCount += 1;
  if (
    isDecoupled &&
    challenge.decision === 'open' &&
    challenge.pollCount < state.autoApprovalPollCount
  ) {
    return [
      buildReturnCodes(['3956', 'Starke Kundenauthentifizierung noch ausstehend.']),
      tanResponse,
    ];
  }
  dialog.challenge = null;
  if (challenge.decision === 'declined') {
    throw new OrderRejection('9210', 'Der Auftrag wurde in der App abgelehnt.');
  }
  if (!isDecoupled && tan !== TEST_TAN) {
    throw new OrderRejection('9941', 'TAN ungültig.');
  }
  return [tanResponse, ...(await challenge.complete())];
}
