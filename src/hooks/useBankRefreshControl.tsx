import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useBankRefresh } from './useBankRefresh';
import { useColours } from './useTheme';

/** Returns a list's pull to refresh for the login `loginId`, or for all logins. */
export function useBankRefreshControl(loginId?: string): ReactElement<RefreshControlProps> {
  const colours = useColours();
  const refresh = useBankRefresh(loginId);
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colours.primary}
      colors={[colours.primary]}
      progressBackgroundColor={colours.surface}
    />
  );
}
