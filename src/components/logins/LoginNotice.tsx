import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { LoginSummary } from '../../services/logins/manageLogins';
import { clearRefresh } from '../../store/slices/refreshSlice';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { STATUS_APPEARANCES } from './LoginStatusBadge';

const SUCCESS_DISPLAY_MS = 6000;

interface Props {
  login: LoginSummary;
  /** Makes the notice of a problem tappable. */
  onOpen?: () => void;
}

function SuccessNotice({ login, insertedCount }: Props & { insertedCount: number }): ReactElement {
  const { t } = useTranslation('logins');
  const dispatch = useAppDispatch();
  useEffect(() => {
    const timer = setTimeout(() => dispatch(clearRefresh(login.id)), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, login.id]);
  return (
    <Banner
      tone="success"
      title={t('refresh.succeeded', { bankName: login.bankName, count: insertedCount })}
    />
  );
}

/** The progress or result of a bank's refresh, or the problem that its login has. */
export function LoginNotice({ login, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation('logins');
  const getErrorMessage = useErrorMessage();
  const refresh = useAppSelector(state => state.refresh[login.id]);
  const { bankName, status, lastError } = login;

  if (refresh?.status === 'running') {
    const { progress } = refresh;
    const title = progress
      ? t('refresh.progress', {
          bankName,
          number: progress.completedCount + 1,
          total: progress.accountCount,
        })
      : t('refresh.connecting', { bankName });
    return <Banner tone="info" icon="refresh-cw" title={title} />;
  }
  if (status !== 'ok') {
    const hint = t(
      status === 'locked' && login.keyAccess ? 'statusHint.keysLocked' : `statusHint.${status}`,
    );
    return (
      <Banner
        {...STATUS_APPEARANCES[status]}
        title={t(`statusTitle.${status}`, { bankName })}
        message={lastError ? getErrorMessage(lastError) : hint}
        onPress={onOpen}
      >
        {lastError && (
          <AppText variant="caption" colour="textSecondary">
            {hint}
          </AppText>
        )}
      </Banner>
    );
  }
  const renderWarning = (title: string, message: string): ReactElement => (
    <Banner tone="warning" title={title} message={message} onPress={onOpen} />
  );
  const incompleteTitle = t('refresh.incomplete', { bankName });
  if (!refresh) {
    return lastError && renderWarning(incompleteTitle, getErrorMessage(lastError));
  }
  if (refresh.status === 'failed') {
    return renderWarning(t('refresh.failed', { bankName }), getErrorMessage(refresh.error));
  }
  const { accountFailures, insertedCount } = refresh.result;
  if (accountFailures.length > 0) {
    const lines = accountFailures.map(
      ({ accountName, error }) => `${accountName} – ${getErrorMessage(error)}`,
    );
    return renderWarning(incompleteTitle, lines.join('\n'));
  }
  return <SuccessNotice login={login} insertedCount={insertedCount} />;
}
