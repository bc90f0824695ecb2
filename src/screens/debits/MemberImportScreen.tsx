import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { MemberImportReview } from '../../components/debits/MemberImportReview';
import { PALETTE } from '../../constants/colours';
import { hasErrorCode } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePreviewMemberImportMutation } from '../../store/api/debitsApi';
import type { ScreenProps } from '../../types/navigation';

export function MemberImportScreen({ route }: ScreenProps<'MemberImport'>): ReactElement {
  const { accountId } = route.params;
  const { t } = useTranslation('debits');
  const getErrorMessage = useErrorMessage();
  const [previewImport, { data: preview, error, reset }] = usePreviewMemberImportMutation();
  const fileChoice = useAction(() => previewImport(accountId));

  if (preview) {
    return <MemberImportReview accountId={accountId} preview={preview} onBack={reset} />;
  }
  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          label={t('import.choose')}
          isLoading={fileChoice.isRunning}
          onPress={fileChoice.run}
        />
      }
    >
      {error && !hasErrorCode(error, 'common.cancelled') ? (
        <Banner tone="error" title={t('import.failed')} message={getErrorMessage(error)} />
      ) : (
        <EmptyState
          picture="file-up"
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      )}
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
    </Screen>
  );
}
