import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAction } from '../../hooks/useAction';
import type { BiometricUnlock } from '../../hooks/useBiometrics';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { unlockWithBiometrics } from '../../store/thunks/vaultThunks';
import { Button } from '../common/Button';
import { getBiometryIcon } from './biometryIcon';

/** Also prompts by itself, once the app is in the foreground, unless the user has just locked it. */
export function BiometricUnlockButton({
  biometrics,
}: {
  biometrics: BiometricUnlock;
}): ReactElement {
  const { t } = useTranslation('unlock');
  const dispatch = useAppDispatch();
  const isLockedByUser = useAppSelector(state => state.lock.status === 'lockedByUser');
  const unlock = useAction(() => dispatch(unlockWithBiometrics(biometrics.prompt)));
  const promptAutomatically = useEffectEvent(() => !isLockedByUser && unlock.run());

  useEffect(() => {
    if (AppState.currentState !== 'background') {
      promptAutomatically();
      return undefined;
    }
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        subscription.remove();
        promptAutomatically();
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <Button
      variant="text"
      icon={getBiometryIcon(biometrics.type)}
      label={t('biometry.use', { name: biometrics.name })}
      isLoading={unlock.isRunning}
      onPress={unlock.run}
    />
  );
}
