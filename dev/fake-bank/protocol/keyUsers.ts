import { buildPublicKey, getExponent, getModulus } from '../../../src/domain/rsaKeys';
import type { Segment } from '../../../src/fints/syntax/segment';
import type { RsaPublicKey } from '../../../src/types/keys';
import {
  CARD_USER_ID,
  KEY_ACTIVATION_DELAY_MS,
  KEY_BANKS,
  KEY_FILE_USER_ID,
  TEST_KEYS,
} from '../testKeys';
import { verifyData } from './bankCryptography';
import { findOrder, type BankRequest, type KeySignature } from './envelope';
import { formatBankKeyName, readKeyEnvelope } from './keyEnvelope';
import { attachReply, buildSegment, buildSuccessReply, DialogAbort, type Reply } from './reply';
import type { BankState, Dialog, KeyUser } from './state';
import { getBinary, getText } from './values';

function createKeyUser(userId: string, keys: KeyUser['keys'], activatedAt: number): KeyUser {
  return {
    login: { userId, pin: '', description: 'Customer with keys' },
    keys,
    activatedAt,
    lastCounters: new Map(),
  };
}

export function createKeyUsers(): BankState['keyUsers'] {
  return new Map(
    KEY_BANKS.flatMap(bank =>
      [KEY_FILE_USER_ID, CARD_USER_ID].map(
        userId => [`${bank.code}/${userId}`, createKeyUser(userId, TEST_KEYS.customer, 0)] as const,
      ),
    ),
  );
}

function checkSignature(key: RsaPublicKey, { signedData, value }: KeySignature): void {
  if (!verifyData(key, signedData, value)) {
    throw new DialogAbort('9340', 'Elektronische Signatur falsch.');
  }
}

/** Verifies the signature of `request`, and uses up its counter unless it is a synchronisation. */
export function authenticateKeyUser(
  state: BankState,
  request: BankRequest,
  signature: KeySignature,
): KeyUser {
  const user = state.keyUsers.get(`${signature.envelope.bank.code}/${signature.userId}`);
  if (!user) {
    throw new DialogAbort('9310', 'Elektronische Signatur noch nicht hinterlegt.');
  }
  checkSignature(user.keys.signing, signature);
  if (state.clock.getTimestamp() < user.activatedAt) {
    throw new DialogAbort('9320', 'Elektronische Signatur noch nicht freigeschaltet.');
  }
  if (!findOrder(request, 'HKSYN')) {
    if (signature.counter <= (user.lastCounters.get(signature.senderId) ?? -1)) {
      throw new DialogAbort('9390', 'Doppeleinreichung.');
    }
    // Every client that still lacks a system ID sends 0, so their counters are unrelated.
    if (signature.senderId !== '0') {
      user.lastCounters.set(signature.senderId, signature.counter);
    }
  }
  return user;
}

function readSubmittedKey(submissions: Segment[], keyType: string): RsaPublicKey {
  const submission = submissions.find(segment => getText(segment, 4, 4) === keyType);
  if (!submission) {
    throw new DialogAbort('9110', 'Signier- und Chiffrierschlüssel erwartet.');
  }
  return buildPublicKey(getBinary(submission, 5, 4), getBinary(submission, 5, 6));
}

/** Answers a message with HKSAK, which is signed with the key that it submits. */
export function enrolKeyUser(
  state: BankState,
  request: BankRequest,
  signature: KeySignature,
): Reply {
  const submissions = request.orders.filter(segment => segment.code === 'HKSAK');
  const keys = {
    signing: readSubmittedKey(submissions, 'S'),
    encryption: readSubmittedKey(submissions, 'V'),
  };
  checkSignature(keys.signing, signature);
  const userKey = `${signature.envelope.bank.code}/${signature.userId}`;
  if (state.keyUsers.has(userKey)) {
    throw new DialogAbort('9010', 'Für diese Benutzerkennung sind bereits Schlüssel hinterlegt.');
  }
  const activatedAt = state.clock.getTimestamp() + KEY_ACTIVATION_DELAY_MS;
  state.keyUsers.set(userKey, createKeyUser(signature.userId, keys, activatedAt));
  return submissions.flatMap(submission => attachReply(submission, buildSuccessReply()));
}

/** Answers each HKISA in `request` with one of the bank's public keys. */
export function answerKeyRequests(dialog: Dialog, request: BankRequest): Reply {
  return request.orders
    .filter(segment => segment.code === 'HKISA')
    .flatMap(keyRequest => {
      const keyType = getText(keyRequest, 4, 4);
      const key = keyType === 'S' ? TEST_KEYS.bank.signing : TEST_KEYS.bank.encryption;
      const usageAndMode = keyType === 'S' ? ['6', '19'] : ['5', '2'];
      const response = buildSegment('HIISA', 3, [
        '1',
        dialog.id,
        '1',
        '224',
        formatBankKeyName(readKeyEnvelope(dialog.bank, keyRequest, 3), keyType),
        [...usageAndMode, '10', getModulus(key), '12', getExponent(key), '13'],
      ]);
      return attachReply(keyRequest, buildSuccessReply(response));
    });
}
