import { latin1fromString } from '@exodus/bytes/single-byte.js';
import type { BankProfile } from '../bankProfiles';
import { SLOW_RESPONSE_DELAY_MS, TEST_LOGINS } from '../testLogins';
import { checkCredentials } from './checkCredentials';
import {
  findOrder,
  parseRequest,
  serialiseResponse,
  type BankRequest,
  type ResponseProtection,
} from './envelope';
import { initialiseDialog } from './initialiseDialog';
import { readKeyEnvelope } from './keyEnvelope';
import { authenticateKeyUser, enrolKeyUser } from './keyUsers';
import { processOrder } from './processOrder';
import { DialogAbort, OrderRejection, type Reply, type ReturnCode } from './reply';
import type { BankState, Dialog } from './state';
import { COUNTRY_CODE } from './values';

const MAINTENANCE_PAGE = '<!DOCTYPE html><html><body><h1>Wartungsarbeiten</h1></body></html>';
const ONE_STEP_SECURITY_FUNCTION = '999';

type Sender = Pick<Dialog, 'login' | 'keyUser'>;

function authenticateSender(state: BankState, bank: BankProfile, request: BankRequest): Sender {
  const { signature, keySignature } = request;
  if (keySignature) {
    const keyUser = authenticateKeyUser(state, request, keySignature);
    return { login: keyUser.login, keyUser };
  }
  return { login: signature ? checkCredentials(state, bank, signature) : null, keyUser: null };
}

function createDialog(
  state: BankState,
  bank: BankProfile,
  { signature }: BankRequest,
  sender: Sender,
): Dialog {
  return {
    ...sender,
    id: state.createId('DLG'),
    bank,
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
  dialog: Dialog,
  { messageNumber, signature }: BankRequest,
  sender: Sender,
): void {
  if (messageNumber !== dialog.lastMessageNumber + 1) {
    throw new DialogAbort('9120', 'Nachrichtennummer nicht erwartet.');
  }
  if (sender.login !== dialog.login) {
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

function getProtection({ bank, keyUser }: Dialog, request: BankRequest): ResponseProtection {
  if (!keyUser || !request.keySignature) {
    const keyRequest = findOrder(request, 'HKISA');
    return { envelope: keyRequest && readKeyEnvelope(bank, keyRequest, 3) };
  }
  const { envelope, userId } = request.keySignature;
  const keyName = [COUNTRY_CODE, bank.code, userId, 'V', envelope.version, '1'];
  return { envelope, recipient: { keyName, key: keyUser.keys.encryption } };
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
  if (request.keySignature && findOrder(request, 'HKSAK')) {
    const confirmation = enrolKeyUser(state, request, request.keySignature);
    const { envelope } = request.keySignature;
    return serialiseResponse(
      { ...request, dialogId: state.createId('DLG') },
      [['0100', 'Dialog beendet.']],
      confirmation,
      { envelope },
    );
  }
  const sender = authenticateSender(state, bank, request);
  const isFirstMessage = request.dialogId === '0';
  const dialog = isFirstMessage
    ? createDialog(state, bank, request, sender)
    : state.dialogs.get(request.dialogId);
  if (dialog?.bank !== bank) {
    throw new DialogAbort('9120', 'Dialog-ID unbekannt.');
  }
  checkMessage(dialog, request, sender);
  dialog.lastMessageNumber = request.messageNumber;
  const reply = isFirstMessage
    ? initialiseDialog(state, dialog, request)
    : await processOrder(state, dialog, request);
  if (isFirstMessage) {
    state.dialogs.set(dialog.id, dialog);
  }
  return serialiseResponse(
    { ...request, dialogId: dialog.id },
    [summariseReply(reply)],
    reply,
    getProtection(dialog, request),
  );
}

export async function processMessage(
  state: BankState,
  bank: BankProfile,
  message: Uint8Array,
): Promise<Uint8Array> {
  let request: BankRequest = { dialogId: '0', messageNumber: 1, orders: [] };
  try {
    request = parseRequest(bank, message);
    return await answerRequest(state, bank, request);
  } catch (error) {
    if (!(error instanceof OrderRejection)) {
      throw error;
    }
    state.dialogs.delete(request.dialogId);
    return serialiseResponse(request, [['9800', 'Dialog abgebrochen.'], error.returnCode], []);
  }
}
