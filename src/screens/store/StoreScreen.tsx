import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { DirectDebitCard } from '../../components/store/DirectDebitCard';
import { OnlineServiceCard } from '../../components/store/OnlineServiceCard';
import { showErrorToast, showSuccessToast, useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';
import {
  useGetAddOnQuery,
  useGetDebitAccessQuery,
  useListStoreProductsQuery,
  useRestorePurchasesMutation,
} from '../../store/api/purchasesApi';
import type { ScreenProps } from '../../types/navigation';
import type { ProductId, StoreProduct } from '../../types/purchase';
import { combineQueries } from '../../utils/combineQueries';

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>): ReactElement {
  const { productId: requiredProductId, accountId, debitForm } = route.params ?? {};
  const { t } = useTranslation(['store', 'settings']);
  const isOnline = useIsOnline();
  const productsQuery = useListStoreProductsQuery(undefined, { skip: !isOnline });
  const query = combineQueries({
    directDebit: useGetAddOnQuery('directDebit'),
    onlineService: useGetAddOnQuery('onlineService'),
    debitAccess: useGetDebitAccessQuery(),
  });
  const [restorePurchases] = useRestorePurchasesMutation();
  const restoration = useAction(async () => {
    const addOns = await restorePurchases().unwrap();
    if (addOns.some(addOn => addOn.isUnlocked)) {
      showSuccessToast(t('restored'));
    } else {
      showErrorToast(t('nothingToRestore'));
    }
  });

  const findProduct = (productId: ProductId): StoreProduct | undefined =>
    productsQuery.data?.find(product => product.productId === productId);
  const continueDebit = (): void =>
    debitForm ? navigation.replace('DebitForm', debitForm) : navigation.goBack();

  return (
    <Screen title={t('title')}>
      {!isOnline && <Banner tone="warning" icon="wifi-off" title={t('offline')} />}
      {productsQuery.isError && (
        <Banner tone="warning" title={t('pricesUnavailable')} onPress={productsQuery.refetch} />
      )}
      <QueryView query={query}>
        {({ directDebit, onlineService, debitAccess }) => {
          const cards = [
            <DirectDebitCard
              key="directDebit"
              addOn={directDebit}
              product={findProduct('directDebit')}
              accounts={debitAccess.accounts.filter(({ id }) => !accountId || id === accountId)}
              onContinue={requiredProductId === 'directDebit' ? continueDebit : undefined}
            />,
            <OnlineServiceCard
              key="onlineService"
              addOn={onlineService}
              product={findProduct('onlineService')}
            />,
          ];
          return requiredProductId === 'onlineService' ? cards.reverse() : cards;
        }}
      </QueryView>
      <Button
        variant="text"
        icon="refresh-cw"
        label={t('restore')}
        isDisabled={!isOnline}
        isLoading={restoration.isRunning}
        onPress={restoration.run}
      />
      <Button
        variant="text"
        icon="shield-check"
        label={t('settings:privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
