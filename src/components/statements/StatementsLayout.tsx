import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '../../hooks/files/useProgress';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useIsOnline } from '../../hooks/useStore';
import type { StatementSyncResult } from '../../services/statements/syncStatements';
import { fetchNewStatements } from '../../store/thunks/fileThunks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Screen } from '../common/Screen';

interface Props extends PropsWithChildren {
  /** Without it, the button fetches for all accounts. */
  accountId?: string;
  canFetch: boolean;
}

/** A screen with the button that fetches statements, its progress and its failures. */
export function StatementsLayout({ accountId, canFetch, children }: Props): ReactElement {
  const { t } = useTranslation('files');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { fraction, trackProgress } = useProgress();
  const [failures, setFailures] = useState<StatementSyncResult['failures']>([]);

  const fetchStatements = useAction(async () => {
    setFailures([]);
    const result = await trackProgress(options =>
      dispatch(fetchNewStatements({ ...options, accountId })),
    );
    setFailures(result.failures);
    if (result.newCount > 0 || result.failures.length === 0) {
      showSuccessToast(t('statements.fetched', { count: result.newCount }));
    }
  });

  return (
    <Screen
      title={t('statements.title')}
      footer={
        canFetch && (
          <>
            {fraction !== null && accountId === undefined && (
              <ProgressBar label={t('statements.fetching')} fraction={fraction} />
            )}
            <Button
              icon="download"
              label={t('statements.fetch')}
              isDisabled={!isOnline}
              isLoading={fetchStatements.isRunning}
              onPress={fetchStatements.run}
            />
          </>
        )
      }
    >
      {canFetch && !isOnline && (
        <Banner tone="warning" icon="wifi-off" title={t('statements.offline')} />
      )}
      {failures.map(({ name, error }, index) => (
        <Banner key={index} tone="error" title={name} message={getErrorMessage(error)} />
      ))}
      {children}
    </Screen>
  );
}
