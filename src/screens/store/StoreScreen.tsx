import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { AddOnCard } from '../../components/store/AddOnCard';
import { DebitRequirements } from '../../components/store/DebitRequirements';
import { OnlineServiceActions } from '../../components/store/OnlineServiceActions';
import { showErrorToast, showSuccessToast, useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';
import {
  useGetAddOnQuery,
  useGetDebitAccessQuery,
  useListStoreProductsQuery,
  useRestorePurchasesMutation,
} from '../../store/api/purchasesApi';
import type { ScreenProps } from '../../types/navigation';
import { PRODUCT_IDS } from '../../types/purchase';
import { combineQueries } from '../../utils/combineQueries';

export function StoreScreen({ navigation, route }: ScreenProps<'Store'>): ReactElement {
  const { productId: requiredProductId, accountId, debitForm } = route.params ?? {};
  const { t } = useTranslation('store');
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
  const productIds = requiredProductId
    ? [requiredProductId, ...PRODUCT_IDS.filter(id => id !== requiredProductId)]
    : PRODUCT_IDS;

  const continueDebit = (): void =>
    debitForm ? navigation.replace('DebitForm', debitForm) : navigation.goBack();

  return (
    <Screen title={t('title')}>
      {!isOnline && <Banner tone="warning" icon="wifi-off" title={t('offline')} />}
      {productsQuery.isError && (
        <Banner tone="warning" title={t('pricesUnavailable')} onPress={productsQuery.refetch} />
      )}
      <QueryView query={query}>
        {({ debitAccess, ...addOns }) =>
          productIds.map(productId => (
            <AddOnCard
              key={productId}
              addOn={addOns[productId]}
              product={productsQuery.data?.find(product => product.productId === productId)}
            >
              {productId === 'directDebit' ? (
                <DebitRequirements
                  access={debitAccess}
                  accountId={accountId}
                  onContinue={requiredProductId === productId ? continueDebit : undefined}
                />
              ) : (
                <OnlineServiceActions addOn={addOns[productId]} />
              )}
            </AddOnCard>
          ))
        }
      </QueryView>
      <Button
        variant="text"
        icon="refresh-cw"
        label={t('restore')}
        isDisabled={!isOnline}
        isLoading={restoration.isRunning}
        onPress={restoration.run}
      />
    </Screen>
  );
}
