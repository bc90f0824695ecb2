import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { EmptyState } from '../common/EmptyState';
import { ProgressBar } from '../common/ProgressBar';
import type { IconName } from '../icons/Icon';

interface Props {
  icon: IconName;
  title: string;
  fraction: number;
}

/** Fills the screen during work that cannot be cancelled, and keeps the screen open meanwhile. */
export function ProgressState({ icon, title, fraction }: Props): ReactElement {
  const { t } = useTranslation('files');
  const { formatPercent } = useFormatters();
  usePreventRemove(true, () => {});
  return (
    <EmptyState picture={icon} title={title} message={t('keepOpen')}>
      <ProgressBar label={formatPercent(fraction)} fraction={fraction} />
    </EmptyState>
  );
}
