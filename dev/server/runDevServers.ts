import { FILLED_PARAMETER, MEMBER_LIST_PATH, SAMPLE_PASSWORD } from '../devEnvironment';
import { TEST_CREDITOR_ID } from '../fake-bank/data/members';
import { startBackend } from './backend';
import { buildPreviewBundle, startPreviewServer } from './previewServer';
import { runUntilInterrupted } from './runUntilInterrupted';
import { formatTestLogins } from './testLoginTable';

runUntilInterrupted(async trackServer => {
  console.log('Starting the fake banks, the fake store and the Functions emulator');
  const backend = await trackServer(startBackend());

  console.log('Bundling the preview; the first run can take a few minutes');
  const preview = await trackServer(startPreviewServer(backend.gateway));
  await buildPreviewBundle(preview.origin);

  console.log(`
Kontor is running at ${preview.origin}/
With sample data:    ${preview.filledOrigin}/?${FILLED_PARAMETER} (password ${SAMPLE_PASSWORD})

${formatTestLogins()}

Direct debits: creditor ID ${TEST_CREDITOR_ID}, member list at ${preview.origin}${MEMBER_LIST_PATH}

Press Ctrl-C to stop.`);
});
