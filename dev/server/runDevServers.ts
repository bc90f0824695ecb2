import { startBackend } from './backend';
import { buildPreviewBundle, startPreviewServer } from './previewServer';
import { runUntilInterrupted } from './runUntilInterrupted';

runUntilInterrupted(async trackServer => {
  console.log('Starting the fake bank and the Functions emulator');
  const backend = await trackServer(startBackend());

  console.log('Bundling the preview; the first run can take a few minutes');
  const preview = await trackServer(startPreviewServer(backend.gateway));
  await buildPreviewBundle(preview.origin);

  console.log(`\nKontor is running at ${preview.origin}/\n\nPress Ctrl-C to stop.`);
});
