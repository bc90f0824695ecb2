import { hasErrorCode } from '../../domain/errors';
import type { AccountType } from '../../types/account';
import { isJobAnnounced } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import { isSameAccount, type UserAccount } from '../dialog/userParameters';
import { HKSAL } from '../segments/balance';
import { DKKKU, HKKKU } from '../segments/creditCard';
import { HKWPD } from '../segments/depot';
import type { AccountReference } from '../segments/groups';
import { HISPA, HKSPA } from '../segments/sepaAccounts';

const DEFAULT_CURRENCY = 'EUR';
const SAVINGS_PRODUCT_PATTERN = /tagesgeld|extra-konto|spar(konto|buch)/i;

/** By the tens digit of the HIUPD account type. */
const TYPES_BY_CODE_RANGE: AccountType[] = [
  'current',
  'savings',
  'fixedTerm',
  'depot',
  'loan',
  'creditCard',
  'depot',
  'buildingSavings',
  'savings',
];

export interface BankAccount extends AccountReference {
  type: AccountType;
  currency: string;
  holderName: string;
  productName: string;
}

/** comdirect and Consors send no type code, and DKB sends 1 for instant-access savings. */
export function classifyAccount(account: UserAccount): AccountType {
  const { typeCode, jobCodes, iban, currency, productName } = account;
  const declaredType = TYPES_BY_CODE_RANGE[Math.floor((typeCode ?? 0) / 10)] ?? 'current';
  if (declaredType !== 'current') {
    return declaredType;
  }
  if (jobCodes.includes(HKWPD.code) && !jobCodes.includes(HKSAL.code)) {
    return 'depot';
  }
  if (!iban && (jobCodes.includes(HKKKU.code) || jobCodes.includes(DKKKU.code))) {
    return 'creditCard';
  }
  if (currency && currency !== DEFAULT_CURRENCY) {
    return 'foreignCurrency';
  }
  return SAVINGS_PRODUCT_PATTERN.test(productName) ? 'savings' : 'current';
}

/** HKSPA only adds the BIC, so a bank's refusal, as at ING, does not fail the account list. */
async function fetchSepaAccounts(dialog: Dialog): Promise<AccountReference[]> {
  if (!isJobAnnounced(dialog.session.state, HKSPA)) {
    return [];
  }
  try {
    const results = await dialog.runReadJob(HKSPA, {}, HISPA);
    return results.flatMap(result => result.accounts).map(entry => entry.account);
  } catch (error) {
    if (hasErrorCode(error, 'fints.orderRejected') && dialog.isOpen()) {
      return [];
    }
    throw error;
  }
}

/** Returns the accounts of the user parameters, completed by HKSPA. */
export async function fetchAccounts(dialog: Dialog): Promise<BankAccount[]> {
  const sepaAccounts = await fetchSepaAccounts(dialog);
  return dialog.session.state.userParameters.accounts.map(account => {
    const { bankCode, number, subaccount, iban, holderName, productName } = account;
    const sepaAccount = sepaAccounts.find(candidate =>
      iban ? candidate.iban === iban : isSameAccount(candidate, account),
    );
    return {
      bankCode,
      number,
      subaccount,
      iban: iban ?? sepaAccount?.iban ?? null,
      bic: sepaAccount?.bic ?? null,
      type: classifyAccount(account),
      currency: account.currency ?? DEFAULT_CURRENCY,
      holderName,
      productName,
    };
  });
}
