import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';

export function OrderWarnings({
  detail: { order, warnings, requiresExport },
}: {
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  return (
    <>
      {order.isRestored && (
        <Banner
          tone="warning"
          title={t('warnings.restored.title')}
          message={t('warnings.restored.message')}
        />
      )}
      {warnings.map(({ kind, other, affectedCount }) => (
        <Banner
          key={kind}
          tone="warning"
          title={t(`warnings.${kind}.title`)}
          message={t(`warnings.${kind}.message`, {
            name: other.name,
            date: formatDate(other.date),
            iban: formatIban(other.iban),
          })}
        >
          {affectedCount > 1 && (
            <AppText variant="label">{t('warnings.further', { count: affectedCount - 1 })}</AppText>
          )}
        </Banner>
      ))}
      {requiresExport && (
        <Banner tone="info" title={t('foreign.fileTitle')} message={t('foreign.fileMessage')} />
      )}
    </>
  );
}
