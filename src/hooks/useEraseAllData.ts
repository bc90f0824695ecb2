import { useTranslation } from 'react-i18next';
import { eraseAllData } from '../store/thunks/vaultThunks';
import type { Action } from './useAction';
import { useConfirmedAction } from './useConfirmation';
import { useAppDispatch } from './useStore';

export function useEraseAllData(): Action {
  const { t } = useTranslation('unlock');
  const dispatch = useAppDispatch();
  return useConfirmedAction(
    {
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    },
    () => dispatch(eraseAllData()),
  );
}
