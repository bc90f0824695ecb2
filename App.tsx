import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PreferencesProvider } from './src/components/app/PreferencesProvider';
import { PlatformContext } from './src/hooks/usePlatform';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppServices } from './src/platform/appServices';
import { createAppContext } from './src/services/context';
import { createStore } from './src/store';
import { baseApi } from './src/store/api/baseApi';
import type { PlatformComponents } from './src/types/platformComponents';

interface Props {
  services: AppServices;
  components: PlatformComponents;
}

export function App({ services, components }: Props): ReactElement {
  const [platform] = useState(() => ({ context: createAppContext(services), components }));
  const [store] = useState(() => createStore(platform.context));
  // Cancels the cache's timers.
  useEffect(
    () => () => {
      store.dispatch(baseApi.util.resetApiState());
    },
    [store],
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <Provider store={store}>
            <PreferencesProvider>
              <RootNavigator />
            </PreferencesProvider>
          </Provider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
