import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { hasVault } from '../../src/services/vault/vaultKey';
import { FILLED_PARAMETER } from '../devEnvironment';
import { createSampleVault } from '../sampleVault';
import { previewComponents } from './components/previewComponents';
import { installBackKey } from './backKey';
import { loadPreviewServices } from './services/previewServices';

/** Resolves once no other tab has the database open. The lock is held until this tab closes. */
function acquireDatabaseLock(): Promise<void> {
  return new Promise(resolve => {
    navigator.locks.request('database', () => {
      resolve();
      return new Promise(() => {});
    });
  });
}

async function startPreview(): Promise<void> {
  document.body.dataset.status = 'Kontor is open in another tab. Close that tab to continue here.';
  await acquireDatabaseLock();

  const isFilled = new URLSearchParams(window.location.search).has(FILLED_PARAMETER);
  const services = await loadPreviewServices(isFilled);
  if (isFilled && !(await hasVault(services))) {
    document.body.dataset.status = 'Fetching sample data from the fake banks…';
    await createSampleVault(services);
  }
  delete document.body.dataset.status;

  // On a phone the fonts are available before the first layout.
  await Promise.all(Array.from(document.fonts, font => font.load()));

  installBackKey();
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services, components: previewComponents },
  });
}

startPreview();
