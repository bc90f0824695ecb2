import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmationProvider } from '../components/app/ConfirmationProvider';
import { ErrorBoundary } from '../components/app/ErrorBoundary';
import { ToastHost } from '../components/app/ToastHost';
import { ErrorState } from '../components/common/QueryView';
import { SheetQueue } from '../components/common/SheetQueue';
import { useAppContext } from '../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { useColours } from '../hooks/useTheme';
import { setOnline } from '../store/slices/networkSlice';
import { startApp } from '../store/thunks/vaultThunks';
import { LockStack } from './LockStack';
import { UnlockedApp } from './UnlockedApp';

/** Reads the stored state, behind the launch screen's background. */
function Startup(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    if (!error) {
      dispatch(startApp()).catch(setError);
    }
  }, [dispatch, error]);
  return error ? <ErrorState error={error} onRetry={() => setError(null)} /> : null;
}

export function RootNavigator(): ReactElement {
  const dispatch = useAppDispatch();
  const { networkStatus } = useAppContext();
  const { background } = useColours();
  const status = useAppSelector(state => state.lock.status);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  useEffect(
    () => networkStatus.subscribe(isOnline => dispatch(setOnline(isOnline))),
    [dispatch, networkStatus],
  );

  // The key discards every route, sheet and toast when the app locks.
  return (
    <View key={status} style={[styles.root, { backgroundColor: background }]}>
      <ErrorBoundary>
        <SheetQueue>
          <ConfirmationProvider>
            {status === 'starting' ? (
              <Startup />
            ) : (
              <NavigationContainer theme={theme}>
                {status === 'unlocked' ? (
                  <UnlockedApp />
                ) : (
                  <LockStack isFirstRun={status === 'firstRun'} />
                )}
              </NavigationContainer>
            )}
          </ConfirmationProvider>
        </SheetQueue>
      </ErrorBoundary>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
