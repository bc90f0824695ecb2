import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useOnlineServiceGate } from '../../hooks/useAddOns';
import { useGetAddOnQuery } from '../../store/api/purchasesApi';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

/** Opens the online service's banks, or the Store without the add-on. */
export function OnlineServiceRow(): ReactElement {
  const { t } = useTranslation(['onlineService', 'store']);
  const { navigate } = useNavigation();
  const { data: addOn } = useGetAddOnQuery('onlineService');
  const checkOnlineService = useOnlineServiceGate();
  const opening = useAction(async () => {
    if (await checkOnlineService()) {
      navigate('OnlineBanks');
    }
  });
  return (
    <ListRow
      icon="cloud"
      tint={PALETTE.blue}
      title={t('title')}
      subtitle={t('store:onlineService.summary')}
      trailing={
        addOn?.isUnlocked === false ? <Badge tone="info" label={t('store:addOn')} /> : undefined
      }
      onPress={opening.run}
    />
  );
}
