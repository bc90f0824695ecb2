import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupPasswordStep, type OpenedBackup } from '../../components/backup/BackupPasswordStep';
import { RestoreStep } from '../../components/backup/RestoreStep';
import { FileStartScreen } from '../../components/files/FileStartScreen';
import { checkBackupFile } from '../../formats/backup/backupFile';
import { useFileReader } from '../../hooks/files/useFileReader';
import { useAppContext } from '../../hooks/usePlatform';
import type { PickedFile } from '../../platform/documentPicker';

/** Part of both stacks: a backup can be restored on the first run, while locked, and in Settings. */
export function RestoreBackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const { crypto } = useAppContext();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [opened, setOpened] = useState<OpenedBackup | null>(null);
  const reader = useFileReader(async pickedFile => {
    await checkBackupFile(crypto, pickedFile.content);
    setFile(pickedFile);
  });

  if (!file) {
    return (
      <FileStartScreen
        title={t('restore.title')}
        icon="undo-2"
        heading={t('restore.heading')}
        message={t('restore.message')}
        reader={reader}
      />
    );
  }
  return opened ? (
    <RestoreStep {...opened} fileName={file.name} />
  ) : (
    <BackupPasswordStep file={file} onOpened={setOpened} />
  );
}
