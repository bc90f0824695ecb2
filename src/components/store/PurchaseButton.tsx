import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showSuccessToast, useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useStore';
import {
  usePurchaseAddOnMutation,
  useRenewEntitlementsMutation,
} from '../../store/api/purchasesApi';
import type { AddOn, StoreProduct } from '../../types/purchase';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface Props {
  addOn: AddOn;
  product: StoreProduct | undefined;
}

/** Buys the add-on, or checks again on one that is already being paid for. */
export function PurchaseButton({ addOn: { productId, status }, product }: Props): ReactElement {
  const { t } = useTranslation('store');
  const isOnline = useIsOnline();
  const [purchaseAddOn] = usePurchaseAddOnMutation();
  const [renewEntitlements] = useRenewEntitlementsMutation();

  const check = useAction(() => renewEntitlements().unwrap());
  const purchase = useAction(async () => {
    const addOn = await purchaseAddOn(productId).unwrap();
    if (addOn.isUnlocked) {
      showSuccessToast(t(`${productId}.unlocked`));
    } else if (addOn.status === 'pending') {
      showSuccessToast(t('statusNotes.pending'));
    } else {
      showErrorToast(t('errors.invalidReceipt'));
    }
  });

  function getLabel(): string {
    if (!product) {
      return t('priceUnknown');
    }
    const { price, period } = product;
    return period === null
      ? t('buy', { price })
      : t('subscribe', { price, period: t(`periods.${period}`, { defaultValue: period }) });
  }

  if (status === 'pending' || status === 'unconfirmed') {
    return (
      <Button
        variant="outline"
        label={t('checkAgain')}
        isDisabled={!isOnline}
        isLoading={check.isRunning}
        onPress={check.run}
      />
    );
  }
  return (
    <>
      <Button
        label={getLabel()}
        isDisabled={!product || !isOnline}
        isLoading={purchase.isRunning}
        onPress={purchase.run}
      />
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t(`${productId}.terms`)}
      </AppText>
    </>
  );
}
