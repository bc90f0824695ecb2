import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatElapsedTime } from '../../domain/formatting';
import { useTimestamp } from '../../hooks/useClock';
import { useFormatters, useLanguage } from '../../hooks/useFormatters';
import type { Timestamp } from '../../types/primitives';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';

const CLOCK_INTERVAL_MS = 30_000;
const JUST_NOW_MS = 60_000;

export function UpdatedCaption({ updatedAt }: { updatedAt: Timestamp }): ReactElement {
  const { t } = useTranslation('accounts');
  const now = useTimestamp(CLOCK_INTERVAL_MS);
  const elapsedTime = formatElapsedTime(updatedAt, now, useLanguage());
  return (
    <AppText variant="caption" colour="textSecondary">
      {now - updatedAt < JUST_NOW_MS ? t('updatedJustNow') : t('updated', { elapsedTime })}
    </AppText>
  );
}

export function OfflineBanner({ updatedAt }: { updatedAt: Timestamp | null }): ReactElement {
  const { t } = useTranslation('accounts');
  const { formatDateTime } = useFormatters();
  const title =
    updatedAt === null ? t('offline') : t('offlineSince', { time: formatDateTime(updatedAt) });
  return <Banner tone="warning" icon="wifi-off" title={title} />;
}
