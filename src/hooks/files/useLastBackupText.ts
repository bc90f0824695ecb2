import { useTranslation } from 'react-i18next';
import { useGetLastBackupTimeQuery } from '../../store/api/filesApi';
import { useFormatters } from '../useFormatters';

/** Returns when the last backup was made, or `''` while that is loading. */
export function useLastBackupText(): string {
  const { t } = useTranslation('backup');
  const { formatDateTime } = useFormatters();
  const { data: timestamp } = useGetLastBackupTimeQuery();
  if (timestamp === undefined) {
    return '';
  }
  return timestamp === null ? t('noBackup') : t('lastBackup', { time: formatDateTime(timestamp) });
}
