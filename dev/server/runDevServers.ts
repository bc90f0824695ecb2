import { FILLED_PARAMETER, SAMPLE_PASSWORD } from '../devEnvironment';
import { startBackend } from './backend';
import { buildPreviewBundle, startPreviewServer } from './previewServer';
import { runUntilInterrupted } from './runUntilInterrupted';
import { formatTestLogins } from './testLoginTable';

runUntilInterrupted(async trackServer => {
  console.log('Starting the fake bank and the Functions emulator');
  const backend = await trackServer(startBackend());

  console.log('Bundling the preview; the first run can take a few minutes');
  const preview = await trackServer(startPreviewServer(backend.gateway));
  await buildPreviewBundle(preview.origin);

  console.log(`
Kontor is running at ${preview.origin}/
With sample data:    ${preview.filledOrigin}/?${FILLED_PARAMETER} (password ${SAMPLE_PASSWORD})

${formatTestLogins()}

Press Ctrl-C to stop.`);
});
