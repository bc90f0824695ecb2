import type { ReactElement } from 'react';
import { useListLoginsQuery } from '../../store/api/loginsApi';
import { LoginStatusBadge } from '../logins/LoginStatusBadge';

/** Marks an account of the login `loginId` while the online service has lapsed. */
export function ServiceInactiveBadge({ loginId }: { loginId: string | null }): ReactElement | null {
  const { data: logins } = useListLoginsQuery();
  const status = logins?.find(login => login.id === loginId)?.status;
  return status === 'serviceInactive' ? <LoginStatusBadge status={status} /> : null;
}
