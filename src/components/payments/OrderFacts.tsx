import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasKnownBalance } from '../../domain/accounts';
import { formatIban } from '../../domain/iban';
import { getRemittanceText } from '../../domain/payments/fields';
import { findImmediateKind } from '../../domain/payments/orders';
import { useOrderTexts } from '../../hooks/payments/useOrderTexts';
import { usePayeeBank } from '../../hooks/payments/usePayeeBank';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderDetail } from '../../services/payments/loadOrderDetail';
import type { DocumentOrder, PostalAddress } from '../../types/paymentDocument';
import type { Schedule } from '../../types/plannedPayment';
import { DetailList, type Detail } from '../common/DetailRow';
import { useDebitDetails } from '../debits/useDebitDetails';

function formatAddress({ street, postalCode, town, country }: PostalAddress = {}): string {
  return [street, [postalCode, town].join(' ').trim(), country].filter(Boolean).join(', ');
}

function useItemDetails(item: DocumentOrder | undefined): Detail[] {
  const { t } = useTranslation('payments');
  const { iban, accountNumber, bic, address } = item?.counterparty ?? {};
  const bank = usePayeeBank(iban);
  return [
    { label: t('fields.iban'), value: iban && formatIban(iban), isMonospaced: true },
    { label: t('fields.accountNumber'), value: accountNumber, isMonospaced: true },
    { label: t('fields.bank'), value: bank?.name },
    { label: t('fields.bic'), value: bic, isMonospaced: true },
    { label: t('fields.address'), value: formatAddress(address) },
    { label: t('fields.purpose'), value: item && getRemittanceText(item) },
  ];
}

function useScheduleDetails(schedule: Schedule | null): Detail[] {
  const { t } = useTranslation('payments');
  const { formatDate } = useFormatters();
  const { formatInterval, formatMonthDay } = useOrderTexts();
  if (!schedule) {
    return [];
  }
  const { unit, executionDay, firstDate, lastDate } = schedule;
  return [
    { label: t('fields.interval'), value: formatInterval(schedule) },
    {
      label: t('fields.executionDay'),
      value: unit === 'month' ? formatMonthDay(executionDay) : null,
    },
    { label: t('fields.firstDate'), value: formatDate(firstDate) },
    {
      label: t('fields.lastDate'),
      value: lastDate ? formatDate(lastDate) : t('standing.unlimited'),
    },
  ];
}

/** When the money of a draft arrives, and what is left afterwards. */
function useForecastDetails({
  order,
  account,
  requiresExport,
  expectedBalanceMinor,
}: OrderDetail): Detail[] {
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const kind = findImmediateKind(order);
  if (!kind || order.status !== 'draft' || requiresExport) {
    return [];
  }
  const { currency } = account;
  const isComputable = order.currency === currency && hasKnownBalance(account);
  return [
    { label: t('fields.arrival'), value: t(`arrival.${kind}`) },
    {
      label: t('fields.balanceAfter'),
      value: isComputable
        ? formatMoney({ amountMinor: expectedBalanceMinor - order.amountMinor, currency })
        : null,
      isMonospaced: true,
    },
  ];
}

export function OrderFacts({ detail }: { detail: OrderDetail }): ReactElement {
  const { order, account, flow } = detail;
  const { payload, executeOn, submittedAt } = order;
  const { t } = useTranslation(['payments', 'advisor', 'debits']);
  const { formatDate, formatDateTime } = useFormatters();
  const file = 'file' in payload ? payload.file : null;
  return (
    <DetailList
      details={[
        { label: t('fields.kind'), value: t(`kinds.${order.kind}`) },
        { label: t('advisor:submitter'), value: file?.submitterName },
        { label: t('fields.content'), value: file && t(`advisor:kinds.${file.kind}`) },
        {
          label: t(flow === 'incoming' || file?.kind === 'debits' ? 'fields.to' : 'fields.from'),
          value: [account.name, account.bankName].filter(Boolean).join(' · '),
        },
        ...useItemDetails(payload.items.length === 1 ? payload.items[0] : undefined),
        ...useScheduleDetails('schedule' in payload ? payload.schedule : null),
        {
          label: t('fields.charges'),
          value: 'chargeBearer' in payload ? t(`charges.${payload.chargeBearer}.title`) : null,
        },
        {
          label: t('scheme' in payload ? 'debits:fields.date' : 'fields.executionDate'),
          value: executeOn && formatDate(executeOn),
        },
        ...useDebitDetails('scheme' in payload ? payload : null),
        ...useForecastDetails(detail),
        { label: t('fields.submittedAt'), value: submittedAt ? formatDateTime(submittedAt) : null },
        {
          label: t('fields.reference'),
          value: submittedAt ? order.reference : null,
          isMonospaced: true,
        },
      ]}
    />
  );
}
