import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DebitAccess } from '../../services/debits/debitAccess';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { CreditorIdRow } from './CreditorIdRow';

interface Props {
  access: DebitAccess;
  /** The account that a direct debit was refused for. */
  accountId?: string;
  /** Set if a direct debit led to the Store. It is offered once nothing is missing. */
  onContinue?: () => void;
}

/** Says which of the add-on and the creditor ID is missing, and takes the creditor ID. */
export function DebitRequirements({ access, accountId, onContinue }: Props): ReactElement | null {
  const { t } = useTranslation(['store', 'common']);
  const { hasAddOn } = access;
  const accounts = access.accounts.filter(({ id }) => accountId === undefined || id === accountId);
  const hasCreditorId = accounts.some(account => account.creditorId !== null);
  if (!hasAddOn && !onContinue) {
    return null;
  }
  return (
    <>
      <Divider />
      {!hasAddOn && <Banner tone="warning" title={t('requirements.addOnMissing')} />}
      {hasCreditorId ? (
        <Banner tone="success" title={t('requirements.creditorIdSaved')} />
      ) : (
        <Banner tone="warning" title={t('requirements.creditorIdMissing')} />
      )}
      <View>
        {accounts.map(account => (
          <CreditorIdRow key={account.id} account={account} />
        ))}
        {accounts.length === 0 && (
          <AppText colour="textSecondary">{t('requirements.noAccount')}</AppText>
        )}
      </View>
      {hasAddOn && hasCreditorId && onContinue && (
        <Button label={t('common:continue')} onPress={onContinue} />
      )}
    </>
  );
}
