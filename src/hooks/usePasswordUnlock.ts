import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLockoutSeconds } from '../services/vault/lockout';
import { unlockWithPassword } from '../store/thunks/vaultThunks';
import { useAction, type Action } from './useAction';
import { useTimestamp } from './useClock';
import { useAppContext } from './usePlatform';
import { useAppDispatch } from './useStore';

interface PasswordUnlock {
  password: string;
  setPassword(password: string): void;
  errorMessage: string | undefined;
  isLockedOut: boolean;
  unlock: Action;
}

export function usePasswordUnlock(): PasswordUnlock {
  const { t } = useTranslation('unlock');
  const context = useAppContext();
  const dispatch = useAppDispatch();
  const timestamp = useTimestamp(1000);
  const [password, setPassword] = useState('');
  const [failureMessage, setFailureMessage] = useState<string>();
  const [secondCount, setSecondCount] = useState(0);

  const unlock = useAction(async () => {
    if (password === '') {
      setFailureMessage(t('errors.passwordMissing'));
      return;
    }
    await dispatch(unlockWithPassword(password));
  }, setFailureMessage);

  useEffect(() => {
    getLockoutSeconds(context).then(setSecondCount);
  }, [context, timestamp, unlock.isRunning]);

  return {
    password,
    setPassword(text) {
      setPassword(text);
      setFailureMessage(undefined);
    },
    errorMessage: secondCount > 0 ? t('errors.lockedOut', { secondCount }) : failureMessage,
    isLockedOut: secondCount > 0,
    unlock,
  };
}
