import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { MemberImportReview } from '../../components/debits/MemberImportReview';
import { FileStartScreen } from '../../components/files/FileStartScreen';
import { PALETTE } from '../../constants/colours';
import { useFileReader } from '../../hooks/files/useFileReader';
import { useAppDispatch } from '../../hooks/useStore';
import { previewMemberImport, type MemberImportPreview } from '../../services/debits/importMembers';
import { runFileTask } from '../../store/thunks/fileThunks';
import type { ScreenProps } from '../../types/navigation';

export function MemberImportScreen({ route }: ScreenProps<'MemberImport'>): ReactElement {
  const { accountId } = route.params;
  const { t } = useTranslation('debits');
  const dispatch = useAppDispatch();
  const [preview, setPreview] = useState<MemberImportPreview | null>(null);
  const reader = useFileReader(async file =>
    setPreview(
      await dispatch(runFileTask(context => previewMemberImport(context, accountId, file))),
    ),
  );

  if (preview) {
    return (
      <MemberImportReview accountId={accountId} preview={preview} onBack={() => setPreview(null)} />
    );
  }
  return (
    <FileStartScreen
      title={t('import.title')}
      icon="file-up"
      heading={t('import.introTitle')}
      message={t('import.introMessage')}
      reader={reader}
    >
      <ListCard>
        <ListRow
          icon="check"
          title={t('import.requiredTitle')}
          subtitle={t('import.requiredColumns')}
        />
        <ListRow
          icon="plus"
          tint={PALETTE.grey}
          title={t('import.optionalTitle')}
          subtitle={t('import.optionalColumns')}
        />
      </ListCard>
    </FileStartScreen>
  );
}
