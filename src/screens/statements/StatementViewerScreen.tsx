import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { QueryScreen } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { SkeletonBlock } from '../../components/common/Skeleton';
import { useStatementTexts } from '../../hooks/files/useStatementTexts';
import { useThunkQuery } from '../../hooks/files/useThunkQuery';
import { useAction } from '../../hooks/useAction';
import { usePlatformComponents } from '../../hooks/usePlatform';
import { useAppDispatch } from '../../hooks/useStore';
import type { OpenedStatement } from '../../services/statements/openStatement';
import { loadStatement, shareFile } from '../../store/thunks/fileThunks';
import type { ScreenProps } from '../../types/navigation';

function StatementViewer({ statement, file }: OpenedStatement): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const { PdfViewer } = usePlatformComponents();
  const dispatch = useAppDispatch();
  const getTexts = useStatementTexts();
  const share = useAction(() => dispatch(shareFile(file)));
  const [hasFailed, setHasFailed] = useState(false);
  const showFailure = useCallback(() => setHasFailed(true), []);

  return (
    <Screen
      title={getTexts(statement).title}
      hasOwnScrolling={!hasFailed}
      actions={<IconButton icon="share" label={t('common:share')} onPress={share.run} />}
    >
      {hasFailed ? (
        <EmptyState
          picture="circle-alert"
          tone="error"
          title={t('statements.viewerFailedTitle')}
          message={t('statements.viewerFailedMessage')}
        >
          <Button variant="outline" label={t('statements.openElsewhere')} onPress={share.run} />
        </EmptyState>
      ) : (
        <PdfViewer content={file.content} onError={showFailure} />
      )}
    </Screen>
  );
}

export function StatementViewerScreen({ route }: ScreenProps<'StatementViewer'>): ReactElement {
  const { statementId } = route.params;
  const { t } = useTranslation('files');
  const query = useThunkQuery(useMemo(() => loadStatement(statementId), [statementId]));
  return (
    <QueryScreen
      title={t('statements.unnumbered')}
      query={query}
      skeleton={<SkeletonBlock height={480} />}
    >
      {opened => <StatementViewer {...opened} />}
    </QueryScreen>
  );
}
