import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { FileStartScreen } from '../../components/files/FileStartScreen';
import { ColumnMappingStep } from '../../components/import/ColumnMappingStep';
import { HistoryPreviewStep } from '../../components/import/HistoryPreviewStep';
import { NotationStep } from '../../components/import/NotationStep';
import { PALETTE } from '../../constants/colours';
import { hasHoldings } from '../../domain/accounts';
import type { CsvOptions } from '../../formats/csv/readBankCsv';
import { useFileReader } from '../../hooks/files/useFileReader';
import { useAction } from '../../hooks/useAction';
import { useDefaultCurrency } from '../../hooks/useDefaultCurrency';
import type { PickedFile } from '../../platform/documentPicker';
import type { HistoryResult } from '../../services/import/importHistory';
import { type HistoryContent, readHistoryFile } from '../../services/import/readHistoryFile';
import { useListAccountsQuery } from '../../store/api/accountsApi';
import type { Account } from '../../types/account';
import type { ScreenProps } from '../../types/navigation';

interface Reading {
  file: PickedFile;
  mapping: CsvOptions['mapping'];
  content: HistoryContent;
}

interface ResultProps extends HistoryResult {
  /** The account that the import was started from. Going back already leads to it. */
  originAccountId?: string;
}

function ImportResult({
  insertedCount,
  knownCount,
  accountIds,
  originAccountId,
}: ResultProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useNavigation();
  const showTransactions = (): void =>
    navigation.dispatch(StackActions.replace('Transactions', { filter: { accountIds } }));
  return (
    <Screen
      footer={
        <>
          <Button label={t('common:done')} onPress={navigation.goBack} />
          {accountIds.some(id => id !== originAccountId) && (
            <Button
              variant="text"
              label={t('history.showTransactions')}
              onPress={showTransactions}
            />
          )}
        </>
      }
    >
      <EmptyState
        picture="check"
        tone="success"
        title={t('history.imported', { count: insertedCount })}
        message={
          knownCount > 0 ? t('history.skipped', { count: knownCount }) : t('history.rulesApplied')
        }
      />
    </Screen>
  );
}

function ImportSteps({
  accounts,
  accountId,
}: {
  accounts: Account[];
  accountId?: string;
}): ReactElement {
  const { t } = useTranslation('files');
  const preferredAccount = accounts.find(({ id }) => id === accountId);
  const appCurrency = useDefaultCurrency();
  const [reading, setReading] = useState<Reading | null>(null);
  const [result, setResult] = useState<HistoryResult | null>(null);

  async function readFile(file: PickedFile, options: CsvOptions): Promise<void> {
    const defaultCurrency = preferredAccount?.currency ?? appCurrency;
    const content = await readHistoryFile(file.content, { defaultCurrency, ...options });
    setReading({ file, mapping: options.mapping, content });
  }

  const reader = useFileReader(readFile);
  const rereadFile = useAction(readFile);

  if (result) {
    return <ImportResult {...result} originAccountId={accountId} />;
  }
  if (!reading) {
    const isPayPal = preferredAccount?.type === 'paypal';
    return (
      <FileStartScreen
        title={t('history.title')}
        icon="download"
        heading={t(isPayPal ? 'history.payPalHeading' : 'history.heading')}
        message={t(isPayPal ? 'history.payPalMessage' : 'history.message')}
        reader={reader}
      >
        <ListCard>
          <ListRow
            icon="file-text"
            tint={PALETTE.blue}
            title={t('history.formatsTitle')}
            subtitle={t('history.formatsHint')}
          />
          <ListRow
            icon="copy"
            tint={PALETTE.green}
            title={t('history.duplicatesTitle')}
            subtitle={t('history.duplicatesHint')}
          />
        </ListCard>
      </FileStartScreen>
    );
  }

  const { file, content } = reading;
  if (content.kind === 'needsMapping') {
    const Step = content.request.question === 'columns' ? ColumnMappingStep : NotationStep;
    return <Step request={content.request} onAnswer={mapping => readFile(file, { mapping })} />;
  }
  const { fileAccounts } = content;
  return (
    <HistoryPreviewStep
      key={fileAccounts.length}
      fileName={file.name}
      fileAccounts={fileAccounts}
      accounts={accounts}
      preferredAccount={preferredAccount}
      onAccountChosen={({ currency }) => {
        // A table that names no currency takes that of its account.
        const isSingleTable = fileAccounts.length === 1 && fileAccounts[0].source === 'csv';
        if (isSingleTable && fileAccounts[0].currency !== currency) {
          rereadFile.run(file, { mapping: reading.mapping, defaultCurrency: currency });
        }
      }}
      onImported={setResult}
    />
  );
}

export function ImportHistoryScreen({ route }: ScreenProps<'ImportHistory'>): ReactElement {
  const { t } = useTranslation('files');
  return (
    <QueryScreen title={t('history.title')} query={useListAccountsQuery()}>
      {accounts => (
        <ImportSteps
          accounts={accounts.filter(account => !hasHoldings(account))}
          accountId={route.params?.accountId}
        />
      )}
    </QueryScreen>
  );
}
