import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { compareIdentities } from '../../domain/accountIdentity';
import { formatIban } from '../../domain/iban';
import { NEW_ACCOUNT } from '../../hooks/files/useHistoryForm';
import { type FileAccount, findMatchingAccount } from '../../services/import/fileAccounts';
import type { Account } from '../../types/account';
import { Banner } from '../common/Banner';

interface Props {
  fileAccount: FileAccount;
  accounts: Account[];
  target: string;
}

/** Warns if the chosen `target` contradicts the account that the file names. */
export function TargetWarning({ fileAccount, accounts, target }: Props): ReactElement | null {
  const { t } = useTranslation('files');
  const match = findMatchingAccount(fileAccount, accounts);
  if (target === NEW_ACCOUNT && match) {
    return (
      <Banner
        tone="warning"
        title={t('history.existsTitle')}
        message={t('history.existsMessage', { name: match.name })}
      />
    );
  }

  const account = accounts.find(({ id }) => id === target);
  const comparison = account && compareIdentities(fileAccount, account);
  const isOtherAccount = comparison === 'different' || (comparison === 'unknown' && match);
  const identifier = fileAccount.iban ? formatIban(fileAccount.iban) : fileAccount.number;
  return account && isOtherAccount ? (
    <Banner
      tone="warning"
      title={t('history.otherAccountTitle')}
      message={t('history.otherAccountMessage', { identifier, name: account.name })}
    />
  ) : null;
}
