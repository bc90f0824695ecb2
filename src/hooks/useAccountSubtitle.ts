import { useTranslation } from 'react-i18next';
import type { Account } from '../types/account';

/** Returns a function that gives the line below an account's name, such as `Musterbank · 3000`. */
export function useAccountSubtitle(): (account: Account) => string {
  const { t } = useTranslation('accounts');
  return account => {
    const origin = account.bankName ?? t('keptByHand');
    const lastDigits = (account.iban ?? account.number)?.slice(-4);
    return lastDigits ? `${origin} · ${lastDigits}` : origin;
  };
}
