import type { BankProfile } from '../bankProfiles';
import { TEST_LOGINS, type TestLogin } from '../testLogins';
import type { Signature } from './envelope';
import { DialogAbort } from './reply';
import type { BankState } from './state';

const MAX_WRONG_PIN_COUNT = 3;

export function checkCredentials(
  state: BankState,
  bank: BankProfile,
  signature: Signature,
): TestLogin {
  if (signature.bankCode !== bank.code) {
    throw new DialogAbort('9210', 'Bankleitzahl ungültig.');
  }
  const key = `${bank.code}/${signature.userId}`;
  const wrongPinCount = state.wrongPinCounts.get(key) ?? 0;
  const login = Object.values(TEST_LOGINS).find(({ userId }) => userId === signature.userId);
  if (login === TEST_LOGINS.locked || wrongPinCount >= MAX_WRONG_PIN_COUNT) {
    throw new DialogAbort('3938', 'Ihr Zugang ist vorläufig gesperrt - Bitte PIN-Sperre aufheben.');
  }
  if (login?.pin !== signature.pin) {
    state.wrongPinCounts.set(key, wrongPinCount + 1);
    throw new DialogAbort('9942', 'Anmeldename oder PIN ist falsch.');
  }
  state.wrongPinCounts.delete(key);
  return login;
}
