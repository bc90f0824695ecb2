import { latin1fromString } from '@exodus/bytes/single-byte.js';
import type { BankProfile } from '../bankProfiles';
import { SLOW_RESPONSE_DELAY_MS, TEST_LOGINS } from '../testLogins';
import { checkCredentials } from './checkCredentials';
import { parseRequest, serialiseResponse, type BankRequest } from './envelope';
import { initialiseDialog } from './initialiseDialog';
import { processOrder } from './processOrder';
import { DialogAbort, OrderRejection, type Reply, type ReturnCode } from './reply';
import type { BankState, Dialog } from './state';

const MAINTENANCE_PAGE = '<!DOCTYPE html><html><body><h1>Wartungsarbeiten</h1></body></html>';
const ONE_STEP_SECURITY_FUNCTION = '999';

function createDialog(state: BankState, bank: BankProfile, { signature }: BankRequest): Dialog {
  return {
    id: state.createId('DLG'),
    bank,
    login: signature ? checkCredentials(state, bank, signature) : null,
    tanMethod:
      bank.tanMethods.find(method => method.securityFunction === signature?.securityFunction) ??
      null,
    lastMessageNumber: 0,
    isAuthenticated: false,
    challenge: null,
    verification: null,
    touchdownOffsets: new Map(),
  };
}

function checkMessage(
  state: BankState,
  dialog: Dialog,
  { messageNumber, signature }: BankRequest,
): void {
  if (messageNumber !== dialog.lastMessageNumber + 1) {
    throw new DialogAbort('9120', 'Nachrichtennummer nicht erwartet.');
  }
  if ((signature ? checkCredentials(state, dialog.bank, signature) : null) !== dialog.login) {
    throw new DialogAbort('9340', 'Signatur passt nicht zum Dialog.');
  }
  const expectedFunction = dialog.tanMethod?.securityFunction ?? ONE_STEP_SECURITY_FUNCTION;
  if (signature && signature.securityFunction !== expectedFunction) {
    throw new DialogAbort('9955', 'TAN-Verfahren nicht zugelassen.');
  }
}

function summariseReply(reply: Reply): ReturnCode {
  const codes = reply
    .filter(segment => segment.code === 'HIRMS')
    .flatMap(segment => segment.elements.map(([code]) => String(code)));
  if (codes.some(code => code.startsWith('9'))) {
    return ['9050', 'Die Nachricht enthält Fehler.'];
  }
  if (codes.some(code => code.startsWith('3'))) {
    return ['3060', 'Bitte beachten Sie die enthaltenen Hinweise.'];
  }
  return ['0010', 'Nachricht entgegengenommen.'];
}

async function answerRequest(
  state: BankState,
  bank: BankProfile,
  request: BankRequest,
): Promise<Uint8Array> {
  if (request.signature?.userId === TEST_LOGINS.htmlPage.userId) {
    return latin1fromString(MAINTENANCE_PAGE);
  }
  if (request.signature?.userId === TEST_LOGINS.slow.userId) {
    await state.clock.sleep(SLOW_RESPONSE_DELAY_MS);
  }
  const isFirstMessage = request.dialogId === '0';
  const dialog = isFirstMessage
    ? createDialog(state, bank, request)
    : state.dialogs.get(request.dialogId);
  if (dialog?.bank !== bank) {
    throw new DialogAbort('9120', 'Dialog-ID unbekannt.');
  }
  checkMessage(state, dialog, request);
  dialog.lastMessageNumber = request.messageNumber;
  const reply = isFirstMessage
    ? initialiseDialog(state, dialog, request)
    : await processOrder(state, dialog, request);
  if (isFirstMessage) {
    state.dialogs.set(dialog.id, dialog);
  }
  return serialiseResponse({ ...request, dialogId: dialog.id }, [summariseReply(reply)], reply);
}

export async function processMessage(
  state: BankState,
  bank: BankProfile,
  message: Uint8Array,
): Promise<Uint8Array> {
  let request: BankRequest = { dialogId: '0', messageNumber: 1, orders: [] };
  try {
    request = parseRequest(message);
    return await answerRequest(state, bank, request);
  } catch (error) {
    if (!(error instanceof OrderRejection)) {
      throw error;
    }
    state.dialogs.delete(request.dialogId);
    return serialiseResponse(request, [['9800', 'Dialog abgebrochen.'], error.returnCode], []);
  }
}
