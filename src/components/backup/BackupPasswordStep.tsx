import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Backup } from '../../formats/backup/backupFile';
import { useAction } from '../../hooks/useAction';
import { useAppContext } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { PickedFile } from '../../platform/documentPicker';
import { openBackup } from '../../services/backup/restoreBackup';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { FileCard } from '../files/FileCard';
import { FormTextField } from '../forms/FormTextField';

export interface OpenedBackup {
  backup: Backup;
  password: string;
}

interface Props {
  file: PickedFile;
  onOpened: (opened: OpenedBackup) => void;
}

export function BackupPasswordStep({ file, onOpened }: Props): ReactElement {
  const { t } = useTranslation(['backup', 'common', 'unlock']);
  const context = useAppContext();
  const form = useSchemaForm({ password: '' }, () =>
    z.object({ password: z.string().min(1, t('unlock:errors.passwordMissing')) }),
  );
  const submit = useAction(
    () =>
      form.handleSubmit(async ({ password }) =>
        onOpened({ backup: await openBackup(context, file.content, password), password }),
      )(),
    message => form.setError('password', { message }, { shouldFocus: true }),
  );
  return (
    <Screen
      title={t('restore.title')}
      footer={
        <Button label={t('common:continue')} isLoading={submit.isRunning} onPress={submit.run} />
      }
    >
      <FileCard name={file.name} detail={t('restore.fileDetail')} />
      <FormTextField
        form={form}
        name="password"
        isSecret
        autoFocus
        autoComplete="current-password"
        label={t('password')}
        hint={t('restore.passwordHint')}
        onSubmitEditing={() => submit.run()}
      />
    </Screen>
  );
}
