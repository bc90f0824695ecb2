import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoginStatus } from '../../types/login';
import { Badge } from '../common/Badge';

export const STATUS_APPEARANCES = {
  ok: { tone: 'success', icon: 'check' },
  awaitingActivation: { tone: 'warning', icon: 'clock' },
  needsTan: { tone: 'warning', icon: 'shield' },
  needsConsent: { tone: 'warning', icon: 'shield' },
  serviceInactive: { tone: 'warning', icon: 'cloud' },
  locked: { tone: 'error', icon: 'lock' },
  error: { tone: 'error', icon: 'circle-alert' },
} as const satisfies Record<LoginStatus, object>;

export function LoginStatusBadge({ status }: { status: LoginStatus }): ReactElement {
  const { t } = useTranslation('logins');
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`status.${status}`)} />;
}
