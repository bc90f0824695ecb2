import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useListLoginsQuery } from '../../store/api/loginsApi';
import { LoginNotice } from './LoginNotice';

/** One notice for each bank that is being refreshed, has just been, or needs attention. */
export function RefreshResults(): ReactElement[] {
  const { navigate } = useNavigation();
  const { data: logins = [] } = useListLoginsQuery();
  return logins.map(login => (
    <LoginNotice
      key={login.id}
      login={login}
      onOpen={() => navigate('LoginDetail', { loginId: login.id })}
    />
  ));
}
