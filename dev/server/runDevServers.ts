import {
  FILLED_PARAMETER,
  KEY_FILE_PATH,
  MEMBER_LIST_PATH,
  SAMPLE_PASSWORD,
} from '../devEnvironment';
import { CARD_PIN, KEY_FILE_PASSWORD } from '../fake-bank/testKeys';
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

Keys: chip card PIN ${CARD_PIN}, key file with password ${KEY_FILE_PASSWORD} at ${preview.origin}${KEY_FILE_PATH}
Direct debits: creditor ID ${TEST_CREDITOR_ID}, member list at ${preview.origin}${MEMBER_LIST_PATH}

Press Ctrl-C to stop.`);
});
