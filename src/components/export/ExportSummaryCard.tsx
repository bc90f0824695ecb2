import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { ExportSummary } from '../../services/export/summariseExport';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailRow';
import { FieldFrame } from '../forms/FieldFrame';

export function ExportSummaryCard({ summary }: { summary: ExportSummary }): ReactElement {
  const { account, period, transactionCount, openingBalanceMinor, amountMinor } = summary;
  const { t } = useTranslation('files');
  const { formatDate, formatMoney, formatNumber } = useFormatters();

  function formatBalance(changeMinor: number): string | null {
    return openingBalanceMinor === null
      ? null
      : formatMoney({ amountMinor: openingBalanceMinor + changeMinor, currency: account.currency });
  }

  if (transactionCount === 0) {
    return <Banner tone="info" title={t('export.emptyTitle')} message={t('export.emptyMessage')} />;
  }
  return (
    <FieldFrame label={t('export.contents')} hint={t('export.bookedOnly')}>
      <DetailList
        details={[
          {
            label: t('export.transactions'),
            value: formatNumber(transactionCount),
            isMonospaced: true,
          },
          {
            label: t('export.opening', { date: formatDate(period.startDate) }),
            value: formatBalance(0),
            isMonospaced: true,
          },
          {
            label: t('export.closing', { date: formatDate(period.endDate) }),
            value: formatBalance(amountMinor),
            isMonospaced: true,
          },
        ]}
      />
    </FieldFrame>
  );
}
