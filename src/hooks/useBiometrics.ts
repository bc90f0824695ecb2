import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometryType } from '../platform/biometrics';
import type { BiometricPrompt } from '../platform/keystore';
import { useAppContext } from './usePlatform';

export interface BiometricUnlock {
  type: BiometryType;
  /** The name of the sensor, such as "Face ID". */
  name: string;
  isEnabled: boolean;
  prompt: BiometricPrompt;
  reloadState(): Promise<void>;
}

/** Returns `null` while loading and on a phone without biometrics. */
export function useBiometrics(): BiometricUnlock | null {
  const { t } = useTranslation(['unlock', 'common']);
  const { biometrics, keystore } = useAppContext();
  const [state, setState] = useState<Pick<BiometricUnlock, 'type' | 'isEnabled'> | null>(null);

  const reloadState = useCallback(async () => {
    const type = await biometrics.getBiometryType();
    setState(type && { type, isEnabled: await keystore.hasKey() });
  }, [biometrics, keystore]);

  useEffect(() => {
    reloadState();
  }, [reloadState]);

  return (
    state && {
      ...state,
      name: t(`biometry.${state.type}`),
      prompt: { title: t('biometry.prompt'), cancelLabel: t('common:cancel') },
      reloadState,
    }
  );
}
