import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PALETTE } from '../../constants/colours';
import { useAction } from '../../hooks/useAction';
import { useBiometrics, type BiometricUnlock } from '../../hooks/useBiometrics';
import { useAppContext } from '../../hooks/usePlatform';
import { usePreferences } from '../../hooks/usePreferences';
import { useAppDispatch } from '../../hooks/useStore';
import { enableBiometricUnlock } from '../../store/thunks/vaultThunks';
import { ListCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { getBiometryIcon } from '../unlock/biometryIcon';
import { ChoiceRow } from './ChoiceRow';

const AUTO_LOCK_MINUTES = [0, 1, 5, 15];

function BiometricsRow({ biometrics }: { biometrics: BiometricUnlock }): ReactElement {
  const { t } = useTranslation('unlock');
  const dispatch = useAppDispatch();
  const { keystore } = useAppContext();
  const toggle = useAction(async (isOn: boolean) => {
    await (isOn ? dispatch(enableBiometricUnlock(biometrics.prompt)) : keystore.removeKey());
    await biometrics.reloadState();
  });
  return (
    <SwitchRow
      icon={getBiometryIcon(biometrics.type)}
      tint={PALETTE.green}
      title={t('biometry.enable', { name: biometrics.name })}
      isOn={biometrics.isEnabled}
      onChange={toggle.run}
    />
  );
}

export function SecuritySection(): ReactElement {
  const { t } = useTranslation('settings');
  const { navigate } = useNavigation();
  const biometrics = useBiometrics();
  const [preferences, changePreferences] = usePreferences();
  return (
    <Section title={t('security')}>
      <ListCard>
        <ListRow
          icon="key-round"
          tint={PALETTE.teal}
          title={t('password.title')}
          onPress={() => navigate('ChangePassword')}
        />
        {biometrics && <BiometricsRow biometrics={biometrics} />}
        <ChoiceRow
          icon="clock"
          tint={PALETTE.amber}
          title={t('autoLock.title')}
          options={AUTO_LOCK_MINUTES.map(count => ({
            value: count * 60,
            title: t('autoLock.delay', { count }),
          }))}
          value={preferences.autoLockSeconds}
          onChange={autoLockSeconds => changePreferences({ autoLockSeconds })}
        />
      </ListCard>
    </Section>
  );
}
