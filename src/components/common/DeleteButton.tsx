import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmedAction, type Confirmation } from '../../hooks/useConfirmation';
import { IconButton } from './IconButton';

interface Props extends Pick<Confirmation, 'title' | 'message'> {
  onDelete: () => Promise<unknown>;
}

/** A header button that asks for confirmation before it calls `onDelete`. */
export function DeleteButton({ onDelete, ...texts }: Props): ReactElement {
  const { t } = useTranslation();
  const remove = useConfirmedAction(
    { ...texts, confirmLabel: t('delete'), isDestructive: true },
    onDelete,
  );
  return <IconButton icon="trash-2" colour="error" label={t('delete')} onPress={remove.run} />;
}
