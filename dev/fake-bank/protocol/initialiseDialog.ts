import type { Segment } from '../../../src/fints/syntax/segment';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { findOrder, type BankRequest } from './envelope';
import { KEY_PROFILE_VERSIONS } from './keyEnvelope';
import { answerKeyRequests } from './keyUsers';
import { buildBankParameters, buildUserParameters, getBpdVersion, UPD_VERSION } from './parameters';
import {
  attachReply,
  buildReturnCodes,
  buildSegment,
  buildSuccessReply,
  DialogAbort,
  type Reply,
} from './reply';
import type { BankState, Dialog } from './state';
import { buildExemption, checkTanRequest, startChallenge } from './tanProcess';
import { getText } from './values';

const SYSTEM_ID_PREFIX = 'SYS';
const SIGNATURE_COUNTER_MODE = '2';

function answerPreparation({ bank, login, keyUser }: Dialog, preparation: Segment): Reply {
  const reply = buildSuccessReply();
  if (login && !keyUser) {
    const securityFunctions = bank.tanMethods.map(method => method.securityFunction);
    reply.push(buildReturnCodes(['3920', 'Zugelassene TAN-Verfahren.', ...securityFunctions]));
  }
  if (getText(preparation, 1) !== getBpdVersion(bank)) {
    reply.push(buildReturnCodes(['3050', 'BPD nicht mehr aktuell.']), ...buildBankParameters(bank));
  }
  return attachReply(preparation, reply);
}

/** Any ID of this form is known, so that stored logins survive a restart of the server. */
function checkSystemId(systemId: string): void {
  if (!systemId.startsWith(SYSTEM_ID_PREFIX)) {
    throw new DialogAbort('9391', 'Kundensystem-ID unbekannt. Bitte synchronisieren.');
  }
}

/** A chip card has no system ID, and a signature needs no TAN. */
function answerKeyLogin(dialog: Dialog, login: TestLogin, request: BankRequest): Reply {
  if (request.keySignature?.envelope.version !== KEY_PROFILE_VERSIONS.card) {
    checkSystemId(getText(findOrder(request, 'HKIDN'), 3));
  }
  dialog.isAuthenticated = true;
  return buildUserParameters(dialog.bank, login.userId);
}

function answerSynchronisation(
  state: BankState,
  { keyUser }: Dialog,
  request: BankRequest,
  synchronisation: Segment,
): Reply {
  const lastCounter = keyUser?.lastCounters.get(request.keySignature?.senderId ?? '') ?? 0;
  const elements =
    getText(synchronisation, 1) === SIGNATURE_COUNTER_MODE
      ? ['', '', String(lastCounter)]
      : [state.createId(SYSTEM_ID_PREFIX)];
  return attachReply(synchronisation, buildSuccessReply(buildSegment('HISYN', 4, elements)));
}

function answerLogin(
  state: BankState,
  dialog: Dialog,
  login: TestLogin,
  request: BankRequest,
): Reply {
  const { bank } = dialog;
  const systemId = getText(findOrder(request, 'HKIDN'), 3);
  checkSystemId(systemId);
  const tanOrder = findOrder(request, 'HKTAN');
  const isMediaQuery = getText(tanOrder, 2) === 'HKTAB';
  checkTanRequest(dialog, tanOrder, isMediaQuery ? 'HKTAB' : 'HKIDN');
  if (isMediaQuery) {
    return attachReply(tanOrder, buildExemption(dialog));
  }
  const completeLogin = (): Reply => {
    dialog.isAuthenticated = true;
    state.authenticatedSystemIds.add(systemId);
    const preparation = findOrder(request, 'HKVVB');
    const isCurrent =
      getText(preparation, 1) === getBpdVersion(bank) && getText(preparation, 2) === UPD_VERSION;
    return buildSuccessReply(...(isCurrent ? [] : buildUserParameters(bank, login.userId)));
  };
  const needsTan =
    bank.requiresLoginTan &&
    login !== TEST_LOGINS.withoutLoginTan &&
    !state.authenticatedSystemIds.has(systemId);
  return attachReply(
    tanOrder,
    needsTan
      ? startChallenge(state, dialog, 'Anmeldung zum Online-Banking', completeLogin)
      : [...buildExemption(dialog), ...completeLogin()],
  );
}

/** Answers the first message of an anonymous, a synchronisation or an ordinary dialog. */
export function initialiseDialog(state: BankState, dialog: Dialog, request: BankRequest): Reply {
  const preparation = findOrder(request, 'HKVVB');
  if (!preparation || getText(findOrder(request, 'HKIDN'), 1, 2) !== dialog.bank.code) {
    throw new DialogAbort('9110', 'Dialoginitialisierung unvollständig.');
  }
  if (!getText(preparation, 4) || !/^.{1,5}$/.test(getText(preparation, 5))) {
    throw new DialogAbort('9078', 'Das Banking-Programm ist nicht registriert.');
  }
  const reply = answerPreparation(dialog, preparation);
  if (!dialog.login) {
    return [...reply, ...answerKeyRequests(dialog, request)];
  }
  const synchronisation = findOrder(request, 'HKSYN');
  if (synchronisation) {
    return [...reply, ...answerSynchronisation(state, dialog, request, synchronisation)];
  }
  if (dialog.keyUser) {
    return [...reply, ...answerKeyLogin(dialog, dialog.login, request)];
  }
  return [...reply, ...answerLogin(state, dialog, dialog.login, request)];
}
