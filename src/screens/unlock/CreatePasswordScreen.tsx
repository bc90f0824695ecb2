import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { getBiometryIcon } from '../../components/unlock/biometryIcon';
import { NewPasswordFields } from '../../components/unlock/NewPasswordFields';
import { useAction } from '../../hooks/useAction';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useLanguage } from '../../hooks/useFormatters';
import { useNewPasswordShape } from '../../hooks/useNewPasswordShape';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { completeFirstRun, enableBiometricUnlock } from '../../store/thunks/vaultThunks';

export function CreatePasswordScreen(): ReactElement {
  const { t } = useTranslation('unlock');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const biometrics = useBiometrics();
  const buildPasswordShape = useNewPasswordShape();
  const [usesBiometrics, setUsesBiometrics] = useState(false);
  const form = useSchemaForm({ password: '', repetition: '' }, ({ password }) =>
    z.object(buildPasswordShape(password)),
  );

  const submit = useAction(() =>
    form.handleSubmit(async ({ password }) => {
      await dispatch(completeFirstRun(password, language));
      if (biometrics && usesBiometrics) {
        await dispatch(enableBiometricUnlock(biometrics.prompt));
      }
    })(),
  );

  return (
    <Screen
      title={t('create.title')}
      footer={
        <Button label={t('create.submit')} isLoading={submit.isRunning} onPress={submit.run} />
      }
    >
      <AppText colour="textSecondary">{t('create.message')}</AppText>
      <NewPasswordFields form={form} label={t('password')} autoFocus />
      {biometrics && (
        <ListCard>
          <SwitchRow
            icon={getBiometryIcon(biometrics.type)}
            title={t('biometry.enable', { name: biometrics.name })}
            subtitle={t('biometry.enableHint')}
            isOn={usesBiometrics}
            onChange={setUsesBiometrics}
          />
        </ListCard>
      )}
      <Banner
        tone="warning"
        icon="key-round"
        title={t('create.warningTitle')}
        message={t('create.warning')}
      />
    </Screen>
  );
}
