import type { Segment } from '../../../src/fints/syntax/segment';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { findOrder, type BankRequest } from './envelope';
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

function answerPreparation({ bank, login }: Dialog, preparation: Segment): Reply {
  const reply = buildSuccessReply();
  if (login) {
    const securityFunctions = bank.tanMethods.map(method => method.securityFunction);
    reply.push(buildReturnCodes(['3920', 'Zugelassene TAN-Verfahren.', ...securityFunctions]));
  }
  if (getText(preparation, 1) !== getBpdVersion(bank)) {
    reply.push(buildReturnCodes(['3050', 'BPD nicht mehr aktuell.']), ...buildBankParameters(bank));
  }
  return attachReply(preparation, reply);
}

function answerLogin(
  state: BankState,
  dialog: Dialog,
  login: TestLogin,
  request: BankRequest,
): Reply {
  const { bank } = dialog;
  const systemId = getText(findOrder(request, 'HKIDN'), 3);
  // Any ID of this form is known, so that stored logins survive a restart of the server.
  if (!systemId.startsWith(SYSTEM_ID_PREFIX)) {
    throw new DialogAbort('9391', 'Kundensystem-ID unbekannt. Bitte synchronisieren.');
  }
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
    return reply;
  }
  const synchronisation = findOrder(request, 'HKSYN');
  if (synchronisation) {
    const systemId = buildSegment('HISYN', 4, [state.createId(SYSTEM_ID_PREFIX)]);
    return [...reply, ...attachReply(synchronisation, buildSuccessReply(systemId))];
  }
  return [...reply, ...answerLogin(state, dialog, dialog.login, request)];
}
