import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import { useFormatters } from '../../hooks/useFormatters';
import type { Account } from '../../types/account';
import { DetailList } from '../common/DetailRow';

export function AccountFacts({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('accounts');
  const { formatMoney, formatDateTime } = useFormatters();
  const { currency, iban, balanceUpdatedAt } = account;
  const formatAmount = (amountMinor: number | null): string | null =>
    amountMinor === null ? null : formatMoney({ amountMinor, currency });
  return (
    <DetailList
      details={[
        { label: t('type'), value: t(`types.${account.type}`) },
        { label: t('detail.bank'), value: account.bankName },
        { label: t('detail.holder'), value: account.holderName },
        { label: t('iban'), value: iban && formatIban(iban), isMonospaced: true },
        { label: t('detail.bic'), value: account.bic, isMonospaced: true },
        { label: t('detail.number'), value: iban ? null : account.number, isMonospaced: true },
        {
          label: t('detail.available'),
          value: formatAmount(account.availableMinor),
          isMonospaced: true,
        },
        {
          label: t('detail.creditLine'),
          value: formatAmount(account.creditLineMinor),
          isMonospaced: true,
        },
        {
          label: t('openingBalance'),
          value: formatAmount(account.isManual ? account.openingBalanceMinor : null),
          isMonospaced: true,
        },
        {
          label: t('detail.updated'),
          value: balanceUpdatedAt === null ? null : formatDateTime(balanceUpdatedAt),
        },
      ]}
    />
  );
}
