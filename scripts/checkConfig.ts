import { version as appVersion } from '../package.json';
import releaseConfig from '../release.config.json';
import { parseAppConfig } from '../src/config';

parseAppConfig({ ...releaseConfig, appVersion });
console.log('release.config.json is valid.');
