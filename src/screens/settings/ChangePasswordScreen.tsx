import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '../../components/common/Banner';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { NewPasswordFields } from '../../components/unlock/NewPasswordFields';
import { showSuccessToast, useAction } from '../../hooks/useAction';
import { useBiometrics } from '../../hooks/useBiometrics';
import { useNewPasswordShape } from '../../hooks/useNewPasswordShape';
import { useAppContext } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import type { BiometricPrompt } from '../../platform/keystore';
import { changePassword } from '../../services/vault/changePassword';
import { enableBiometricUnlock } from '../../store/thunks/vaultThunks';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'unlock']);
  const context = useAppContext();
  const dispatch = useAppDispatch();
  const biometrics = useBiometrics();
  const buildPasswordShape = useNewPasswordShape();
  // Its own action: if it fails or is cancelled, the password has still changed.
  const storeNewKey = useAction((prompt: BiometricPrompt) =>
    dispatch(enableBiometricUnlock(prompt)),
  );
  const form = useSchemaForm(
    { currentPassword: '', password: '', repetition: '' },
    ({ password }) =>
      z.object({
        currentPassword: z.string().min(1, t('unlock:errors.passwordMissing')),
        ...buildPasswordShape(password),
      }),
  );

  async function savePassword(currentPassword: string, newPassword: string): Promise<void> {
    await changePassword(context, currentPassword, newPassword);
    showSuccessToast(t('password.changed'));
    if (biometrics?.isEnabled) {
      await storeNewKey.run(biometrics.prompt);
    }
  }

  return (
    <FormScreen
      title={t('password.title')}
      form={form}
      onSave={values => savePassword(values.currentPassword, values.password)}
      errorFields={{
        'unlock.wrongPassword': 'currentPassword',
        'unlock.lockedOut': 'currentPassword',
      }}
    >
      <FormTextField
        form={form}
        name="currentPassword"
        nextName="password"
        isSecret
        autoFocus
        autoComplete="current-password"
        label={t('password.current')}
      />
      <NewPasswordFields form={form} label={t('password.new')} />
      <Banner
        tone="warning"
        icon="key-round"
        title={t('unlock:create.warningTitle')}
        message={t('unlock:create.warning')}
      />
    </FormScreen>
  );
}
