import { normaliseText } from '../../../src/domain/text';
import type { PaymentParty } from '../../../src/types/paymentDocument';
import { BANK_PROFILES } from '../bankProfiles';
import { FAKE_ACCOUNTS } from './accounts';
import { buildIban } from './identifiers';

/** A part of this name is a close match, and any other name is no match. */
export const REGISTERED_PAYEE = {
  name: 'Radwerk Nord GmbH',
  iban: buildIban(BANK_PROFILES.nordbank.code, '12345678'),
};

/** This payee's bank does not answer the verification, and refuses instant transfers. */
export const UNREACHABLE_PAYEE = { name: 'Ferienhof Alpenblick', iban: 'AT611904300234573201' };

export interface PayeeVerdict {
  resultCode: 'RCVC' | 'RVMC' | 'RVNM' | 'RVNA';
  registeredName?: string;
  reason?: string;
}

/** Every name matches at an IBAN that the fake banks do not know. */
export function verifyPayee({ name, iban }: PaymentParty): PayeeVerdict {
  if (iban === UNREACHABLE_PAYEE.iban) {
    return { resultCode: 'RVNA', reason: 'Die Empfängerbank antwortet nicht.' };
  }
  const ownAccount = Object.values(FAKE_ACCOUNTS).find(account => account.iban === iban);
  const registeredName =
    iban === REGISTERED_PAYEE.iban ? REGISTERED_PAYEE.name : (ownAccount?.holderName ?? name);
  if (normaliseText(registeredName) === normaliseText(name)) {
    return { resultCode: 'RCVC' };
  }
  return normaliseText(registeredName).includes(normaliseText(name))
    ? { resultCode: 'RVMC', registeredName }
    : { resultCode: 'RVNM' };
}
