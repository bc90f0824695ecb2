import './src/platform/device/installGlobals';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import releaseConfig from './release.config.json';
import { parseAppConfig } from './src/config';
import { deviceComponents } from './src/platform/device/deviceComponents';
import { createDeviceServices } from './src/platform/device/deviceServices';

const services = createDeviceServices(parseAppConfig({ ...releaseConfig, appVersion }));

function ReleaseApp() {
  return <App services={services} components={deviceComponents} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
