import { useTranslation } from 'react-i18next';
import type { DebitPayload } from '../../types/paymentOrder';
import type { Detail } from '../common/DetailRow';

/** The rows that a direct debit adds to the facts of its order. */
export function useDebitDetails(payload: DebitPayload | null): Detail[] {
  const { t } = useTranslation(['debits', 'store']);
  if (!payload) {
    return [];
  }
  const { items, scheme, sequenceType, creditorId } = payload;
  return [
    {
      label: t('columns.scheme'),
      value: `${t(`schemes.${scheme}`)}, ${t(`sequenceTypes.${sequenceType}`)}`,
    },
    {
      label: t('columns.reference'),
      value: items.length === 1 ? items[0].mandate.id : null,
      isMonospaced: true,
    },
    { label: t('store:creditorId.label'), value: creditorId, isMonospaced: true },
  ];
}
