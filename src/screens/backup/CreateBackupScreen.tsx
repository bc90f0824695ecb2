import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { SwitchRow } from '../../components/common/SwitchRow';
import { FormTextField } from '../../components/forms/FormTextField';
import { NewPasswordFields } from '../../components/unlock/NewPasswordFields';
import { PALETTE } from '../../constants/colours';
import { hasErrorCode } from '../../domain/errors';
import { useLastBackupText } from '../../hooks/files/useLastBackupText';
import { useProgress } from '../../hooks/files/useProgress';
import { showErrorToast, showSuccessToast, useAction } from '../../hooks/useAction';
import { useNewPasswordShape } from '../../hooks/useNewPasswordShape';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useListStatementAccountsQuery } from '../../store/api/filesApi';
import { saveBackup } from '../../store/thunks/fileThunks';
import type { ScreenProps } from '../../types/navigation';

const DEFAULT_VALUES = {
  appPassword: '',
  hasOwnPassword: false,
  password: '',
  repetition: '',
  includesStatements: true,
};

export function CreateBackupScreen({ navigation }: ScreenProps<'CreateBackup'>): ReactElement {
  const { t } = useTranslation(['backup', 'files', 'unlock']);
  const dispatch = useAppDispatch();
  const buildPasswordShape = useNewPasswordShape();
  const lastBackupText = useLastBackupText();
  const { fraction, trackProgress } = useProgress();
  const { data: accounts = [] } = useListStatementAccountsQuery();
  const statementCount = accounts.flatMap(account => account.statements).length;

  const form = useSchemaForm(DEFAULT_VALUES, ({ hasOwnPassword, password }) =>
    z.object({
      appPassword: z.string().min(1, t('unlock:errors.passwordMissing')),
      hasOwnPassword: z.boolean(),
      includesStatements: z.boolean(),
      ...(hasOwnPassword
        ? buildPasswordShape(password)
        : { password: z.string(), repetition: z.string() }),
    }),
  );

  async function createBackup(values: typeof DEFAULT_VALUES): Promise<void> {
    const request = {
      appPassword: values.appPassword,
      backupPassword: values.hasOwnPassword ? values.password : undefined,
      omitsStatements: !values.includesStatements,
    };
    if (await trackProgress(options => dispatch(saveBackup({ ...request, ...options })))) {
      showSuccessToast(t('create.done'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  const submit = useAction(
    () => form.handleSubmit(createBackup)(),
    (message, error) =>
      hasErrorCode(error, 'unlock.wrongPassword', 'unlock.lockedOut')
        ? form.setError('appPassword', { message }, { shouldFocus: true })
        : showErrorToast(message),
  );

  return (
    <Screen
      title={t('create.title')}
      footer={
        <>
          {fraction !== null && <ProgressBar label={t('create.writing')} fraction={fraction} />}
          <Button
            icon="share"
            label={t('create.submit')}
            isLoading={submit.isRunning}
            onPress={submit.run}
          />
        </>
      }
    >
      <Banner tone="info" icon="clock" title={lastBackupText} />
      <AppText colour="textSecondary">{t('create.message')}</AppText>
      <FormTextField
        form={form}
        name="appPassword"
        isSecret
        autoComplete="current-password"
        label={t('create.appPassword')}
      />
      <ListCard>
        {statementCount > 0 && (
          <SwitchRow
            icon="file-text"
            tint={PALETTE.blue}
            title={t('create.includeStatements')}
            subtitle={t('files:statements.count', { count: statementCount })}
            isOn={form.watch('includesStatements')}
            onChange={isOn => form.setValue('includesStatements', isOn)}
          />
        )}
        <SwitchRow
          icon="key-round"
          tint={PALETTE.amber}
          title={t('create.ownPassword')}
          subtitle={t('create.ownPasswordHint')}
          isOn={form.watch('hasOwnPassword')}
          onChange={isOn => form.setValue('hasOwnPassword', isOn)}
        />
      </ListCard>
      {form.watch('hasOwnPassword') && <NewPasswordFields form={form} label={t('password')} />}
      <Banner
        tone="warning"
        icon="shield"
        title={t('create.warningTitle')}
        message={t('create.warning')}
      />
    </Screen>
  );
}
