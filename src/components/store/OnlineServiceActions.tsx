import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useManageSubscriptionMutation } from '../../store/api/purchasesApi';
import type { AddOn } from '../../types/purchase';
import { Button } from '../common/Button';

export function OnlineServiceActions({ addOn }: { addOn: AddOn }): ReactElement {
  const { t } = useTranslation('store');
  const { navigate } = useNavigation();
  const [manageSubscription] = useManageSubscriptionMutation();
  const management = useAction(() => manageSubscription().unwrap());
  return (
    <>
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
    </>
  );
}
