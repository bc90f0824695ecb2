import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useBankRefresh } from '../../hooks/useBankRefresh';
import { useColours } from '../../hooks/useTheme';

// On Android a scroll view passes itself and its style to its refresh control.
type Props = Pick<RefreshControlProps, 'children' | 'style'> & { loginId?: string };

/** Pull to refresh for the login `loginId`, or for all logins. */
export function BankRefreshControl({ loginId, ...controlProps }: Props): ReactElement {
  const colours = useColours();
  const refresh = useBankRefresh(loginId);
  return (
    <RefreshControl
      {...controlProps}
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colours.primary}
      colors={[colours.primary]}
      progressBackgroundColor={colours.surface}
    />
  );
}
