import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Account } from '../../types/account';
import type { AddOn, StoreProduct } from '../../types/purchase';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Divider } from '../common/Card';
import { AddOnCard } from './AddOnCard';
import { CreditorIdRow } from './CreditorIdRow';

interface Props {
  addOn: AddOn;
  product: StoreProduct | undefined;
  /** The accounts of which one needs a creditor ID. */
  accounts: Account[];
  /** Set if a direct debit led to the Store. It is offered once nothing is missing. */
  onContinue?: () => void;
}

/** Says which of the add-on and the creditor ID is missing, and takes the creditor ID. */
export function DirectDebitCard({ addOn, product, accounts, onContinue }: Props): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const { isUnlocked } = addOn;
  const hasCreditorId = accounts.some(account => account.creditorId !== null);
  if (!isUnlocked && !onContinue) {
    return <AddOnCard addOn={addOn} product={product} />;
  }
  return (
    <AddOnCard
      addOn={addOn}
      product={product}
      notice={
        <>
          {!isUnlocked && <Banner tone="warning" title={t('requirements.addOnMissing')} />}
          {!hasCreditorId && <Banner tone="warning" title={t('requirements.creditorIdMissing')} />}
        </>
      }
    >
      <View>
        <Divider />
        {accounts.map(account => (
          <CreditorIdRow key={account.id} account={account} />
        ))}
      </View>
      {accounts.length === 0 && (
        <AppText colour="textSecondary">{t('requirements.noAccount')}</AppText>
      )}
      {isUnlocked && hasCreditorId && onContinue && (
        <Button label={t('common:continue')} onPress={onContinue} />
      )}
    </AddOnCard>
  );
}
