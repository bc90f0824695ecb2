import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { QueryState } from '../../types/query';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, type ScreenLayoutProps } from './Screen';
import { SkeletonList } from './Skeleton';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      picture="circle-alert"
      tone="error"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button variant="outline" label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton?: ReactElement;
  children: (data: Data) => ReactNode;
}

/** Shows the query's error with a retry, a skeleton while it loads, or its data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: Props<Data>): ReactNode {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}

/**
 * For a screen whose header or footer needs the data: `children` renders the whole `Screen`.
 * A failed reload does not replace it, so a form keeps its input.
 */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: Props<Data> & Pick<ScreenLayoutProps, 'title' | 'kind'>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen {...screenProps}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
