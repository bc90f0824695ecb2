import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountField } from '../../components/accounts/AccountField';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ProgressBar } from '../../components/common/ProgressBar';
import { QueryScreen, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { ExportSummaryCard } from '../../components/export/ExportSummaryCard';
import { DateRangeSheet } from '../../components/forms/DateRangeSheet';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { PickerField } from '../../components/forms/PickerField';
import { hasHoldings } from '../../domain/accounts';
import { getPeriod, shiftPeriod } from '../../domain/periods';
import { useProgress } from '../../hooks/files/useProgress';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useClock';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import { useAppDispatch } from '../../hooks/useStore';
import { EXPORT_FORMATS, type ExportFormat } from '../../services/export/exportTransactions';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import { useGetExportSummaryQuery } from '../../store/api/filesApi';
import { shareExport } from '../../store/thunks/fileThunks';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';
import type { DateRange } from '../../types/primitives';

const FORMAT_OPTIONS = EXPORT_FORMATS.map(value => ({ value, label: value.toUpperCase() }));

interface FormProps {
  accounts: Account[];
  initialAccountId?: string;
}

function ExportForm({ accounts, initialAccountId = accounts[0].id }: FormProps): ReactElement {
  const { t } = useTranslation('files');
  const { formatDateRange } = useFormatters();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = useToday();
  const { fraction, trackProgress } = useProgress();
  const [accountId, setAccountId] = useState(initialAccountId);
  const [dateRange, setDateRange] = useState<DateRange>(shiftPeriod(getPeriod('month', today), -1));
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const summaryQuery = useGetExportSummaryQuery({ accountId, dateRange });

  const share = useAction(async () => {
    const request = { accountId, dateRange, format, language };
    if (await trackProgress(options => dispatch(shareExport({ ...request, ...options })))) {
      showSuccessToast(t('export.done'));
    }
  });

  return (
    <Screen
      title={t('export.title')}
      footer={
        <>
          {fraction !== null && <ProgressBar label={t('export.writing')} fraction={fraction} />}
          <Button
            icon="share"
            label={t('export.submit')}
            isDisabled={!summaryQuery.data?.transactionCount}
            isLoading={share.isRunning}
            onPress={share.run}
          />
        </>
      }
    >
      <AccountField accounts={accounts} value={accountId} onChange={setAccountId} />
      <PickerField
        label={t('export.period')}
        valueText={formatDateRange(dateRange)}
        trailingIcon="calendar"
        onPress={() => setIsChoosingDates(true)}
      />
      <FieldFrame label={t('export.format')} hint={t(`export.formats.${format}`)}>
        <SegmentedControl options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      </FieldFrame>
      <QueryView query={summaryQuery} skeleton={<SkeletonBlock height={160} />}>
        {summary => <ExportSummaryCard summary={summary} />}
      </QueryView>
      <DateRangeSheet
        isVisible={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        value={dateRange}
        onChange={setDateRange}
      />
    </Screen>
  );
}

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation(['files', 'accounts']);
  return (
    <QueryScreen title={t('export.title')} query={useListAccountsQuery()}>
      {allAccounts => {
        const accounts = allAccounts.filter(account => !hasHoldings(account));
        return accounts.length > 0 ? (
          <ExportForm accounts={accounts} initialAccountId={route.params?.accountId} />
        ) : (
          <Screen title={t('export.title')}>
            <EmptyState
              picture="share"
              title={t('export.noAccountsTitle')}
              message={t('export.noAccountsMessage')}
            >
              <Button
                label={t('accounts:add.title')}
                onPress={() => navigation.replace('AddAccount')}
              />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
