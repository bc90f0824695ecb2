import '../src/platform/device/installGlobals';
import { Suspense, use, type ReactElement } from 'react';
import { Alert, AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import type { AppServices } from '../src/platform/appServices';
import { deviceComponents } from '../src/platform/device/deviceComponents';
import { createDeviceServices } from '../src/platform/device/deviceServices';
import { loadBackendServices } from './backendServices';
import { createFakeCardReader } from './fakes/card/fakeCardReader';

function showAlert(title: string, labels: string[]): Promise<string | null> {
  return new Promise(resolve => {
    const cancel = (): void => resolve(null);
    const buttons = labels.map(text => ({ text, onPress: () => resolve(text) }));
    Alert.alert(title, undefined, [...buttons, { text: 'Cancel', onPress: cancel }], {
      cancelable: true,
      onDismiss: cancel,
    });
  });
}

/** Metro forwards to the backend, so any device that can load the bundle can reach it. */
async function loadDebugServices(): Promise<AppServices> {
  const metroOrigin = new URL(NativeModules.SourceCode.getConstants().scriptURL).origin;
  const backendServices = await loadBackendServices(metroOrigin, showAlert);
  const services = { ...createDeviceServices(backendServices.config), ...backendServices };
  // The fake bank knows the keys of the fake card only.
  const cardReader = createFakeCardReader(services.keyCryptography, services.keyValueStore);
  return { ...services, cardReader };
}

const servicesPromise = loadDebugServices();

function ConnectedApp(): ReactElement {
  return <App services={use(servicesPromise)} components={deviceComponents} />;
}

function DebugApp(): ReactElement {
  return (
    <Suspense>
      <ConnectedApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => DebugApp);
