import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useManageSubscriptionMutation } from '../../store/api/purchasesApi';
import type { AddOn, StoreProduct } from '../../types/purchase';
import { Button } from '../common/Button';
import { AddOnCard } from './AddOnCard';

interface Props {
  addOn: AddOn;
  product: StoreProduct | undefined;
}

export function OnlineServiceCard({ addOn, product }: Props): ReactElement {
  const { t } = useTranslation('store');
  const { navigate } = useNavigation();
  const [manageSubscription] = useManageSubscriptionMutation();
  const management = useAction(() => manageSubscription().unwrap());
  return (
    <AddOnCard addOn={addOn} product={product}>
      <Button
        variant={addOn.isUnlocked ? 'outline' : 'text'}
        label={t(addOn.isUnlocked ? 'onlineService.connect' : 'onlineService.showBanks')}
        onPress={() => navigate('OnlineBanks')}
      />
      {addOn.status !== 'none' && (
        <Button
          variant="text"
          label={t('onlineService.manage')}
          isLoading={management.isRunning}
          onPress={management.run}
        />
      )}
    </AddOnCard>
  );
}
