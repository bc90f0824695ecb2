import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIban } from '../../domain/iban';
import {
  type HistoryFormOptions,
  NO_ACCOUNT,
  useHistoryForm,
} from '../../hooks/files/useHistoryForm';
import { useProgress } from '../../hooks/files/useProgress';
import { showErrorToast, useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import type { FileAccount } from '../../services/import/fileAccounts';
import type { HistoryResult } from '../../services/import/importHistory';
import { saveHistory } from '../../store/thunks/fileThunks';
import type { Account } from '../../types/account';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/Section';
import { FileCard } from '../files/FileCard';
import { ProgressState } from '../files/ProgressState';
import { FileAccountSection } from './FileAccountSection';

interface Props extends HistoryFormOptions {
  fileName: string;
  onAccountChosen: (account: Account) => void;
  onImported: (result: HistoryResult) => void;
}

export function HistoryPreviewStep({
  fileName,
  onAccountChosen,
  onImported,
  ...formOptions
}: Props): ReactElement {
  const { fileAccounts, accounts } = formOptions;
  const { t } = useTranslation(['files', 'transactions']);
  const dispatch = useAppDispatch();
  const { fraction, trackProgress } = useProgress();
  const hasSeveral = fileAccounts.length > 1;
  const entryCount = fileAccounts.reduce((count, { entries }) => count + entries.length, 0);

  function getDefaultName({ iban, number, currency }: FileAccount): string {
    const lastDigits = /\d{1,4}$/.exec(iban ?? number ?? '')?.[0];
    return lastDigits || !number
      ? t('history.defaultName', { suffix: lastDigits ?? currency })
      : number;
  }

  const form = useHistoryForm(formOptions, getDefaultName);
  const submit = useAction(() =>
    form.handleSubmit(
      async assignments =>
        onImported(await trackProgress(options => dispatch(saveHistory(assignments, options)))),
      // The faulty field may be far below the visible part of the screen.
      () => hasSeveral && showErrorToast(t('history.checkFields')),
    )(),
  );

  if (fraction !== null) {
    return (
      <Screen>
        <ProgressState icon="download" title={t('history.importing')} fraction={fraction} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('history.title')}
      kind="form"
      footer={
        <Button
          label={t('history.submit')}
          isDisabled={form.watch('sections').every(({ target }) => target === NO_ACCOUNT)}
          onPress={submit.run}
        />
      }
    >
      <FileCard
        name={fileName}
        detail={`${fileAccounts[0].source.toUpperCase()} · ${t('transactions:count', { count: entryCount })}`}
      />
      {fileAccounts.map((fileAccount, index) => (
        <Fragment key={index}>
          {hasSeveral && (
            <SectionHeader
              title={
                fileAccount.iban
                  ? formatIban(fileAccount.iban)
                  : (fileAccount.number ??
                    t('history.inCurrency', { currency: fileAccount.currency }))
              }
              detail={(fileAccount.iban ?? fileAccount.number) ? fileAccount.currency : undefined}
            />
          )}
          <FileAccountSection
            form={form}
            index={index}
            fileAccount={fileAccount}
            accounts={accounts}
            isOptional={hasSeveral}
            onAccountChosen={onAccountChosen}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
