import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProgress } from '../../hooks/files/useProgress';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { restoreBackup } from '../../store/thunks/fileThunks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { DetailList } from '../common/DetailRow';
import { Screen } from '../common/Screen';
import { FileCard } from '../files/FileCard';
import { ProgressState } from '../files/ProgressState';
import type { OpenedBackup } from './BackupPasswordStep';

const COUNTED_TABLE_NAMES = ['accounts', 'transactions', 'logins', 'statements'] as const;

/** Shows what a backup holds and what restoring it does, and then restores it. */
export function RestoreStep({
  backup,
  password,
  fileName,
}: OpenedBackup & { fileName: string }): ReactElement {
  const { t } = useTranslation('backup');
  const { formatDateTime, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const lockStatus = useAppSelector(state => state.lock.status);
  const { fraction, trackProgress } = useProgress();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isRestored, setIsRestored] = useState(false);
  const replacesData = lockStatus !== 'firstRun';

  const restore = useAction(
    async () => {
      await trackProgress(options => dispatch(restoreBackup(backup, password, options)));
      setIsRestored(true);
    },
    message => setErrorMessage(message),
  );

  // An effect, because the screen cannot be left until `ProgressState` has unmounted.
  useEffect(() => {
    if (isRestored) {
      showSuccessToast(t('restore.done'));
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [isRestored, navigation, t]);

  if (fraction !== null) {
    return (
      <Screen>
        <ProgressState icon="undo-2" title={t('restore.restoring')} fraction={fraction} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('restore.title')}
      footer={
        <Button
          variant={replacesData ? 'destructive' : 'primary'}
          label={t(replacesData ? 'restore.replace' : 'restore.submit')}
          onPress={restore.run}
        />
      }
    >
      {errorMessage !== null && (
        <Banner tone="error" title={t('restore.failed')} message={errorMessage} />
      )}
      <FileCard
        name={fileName}
        detail={t('restore.createdAt', { time: formatDateTime(backup.createdAt) })}
      />
      {replacesData && (
        <Banner
          tone="warning"
          title={t('restore.replaceTitle')}
          message={t('restore.replaceMessage')}
        />
      )}
      <DetailList
        details={COUNTED_TABLE_NAMES.map(name => ({
          label: t(`tables.${name}`),
          value: formatNumber(backup.tables.find(table => table.name === name)?.rowCount ?? 0),
          isMonospaced: true,
        }))}
      />
      <Banner
        tone="info"
        icon="key-round"
        title={t(lockStatus === 'unlocked' ? 'restore.passwordKept' : 'restore.passwordAdopted')}
      />
    </Screen>
  );
}
