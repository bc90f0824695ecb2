import type { Browser } from 'playwright-core';
import { openAppPage, type AppPage, type AppPageOptions } from '../../dev/browser/appPage';
import { launchChromium } from '../../dev/browser/chromium';
import { startPreviewProcess, type PreviewProcess } from '../../dev/browser/previewProcess';

const FIRST_BUNDLE_TIMEOUT_MS = 15 * 60_000;

/**
 * Gives the calling test file its own fake bank, Functions emulator, preview and browser, and fails
 * a test during which the app logs an error. `PREVIEW_URL` reuses a running `npm run dev`.
 * Returns a function that opens a new installation of the app.
 */
export function setUpPreview(): (options?: AppPageOptions) => Promise<AppPage> {
  const openApps: AppPage[] = [];
  let preview: PreviewProcess;
  let browser: Browser;

  beforeAll(async () => {
    preview = await startPreviewProcess(process.env.PREVIEW_URL);
    browser = await launchChromium();
  }, FIRST_BUNDLE_TIMEOUT_MS);

  afterEach(async () => {
    const apps = openApps.splice(0);
    await Promise.all(apps.map(app => app.page.close()));
    expect(apps.flatMap(app => app.consoleErrors)).toEqual([]);
  });

  afterAll(() => Promise.all([browser?.close(), preview?.stop()]));

  return async options => {
    const app = await openAppPage(browser, preview.url, options);
    openApps.push(app);
    return app;
  };
}
