import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import { openAppPage, type AppPageOptions } from '../../dev/browser/appPage';
import type { Scene } from './scene';

export type Variant = Required<Pick<AppPageOptions, 'language' | 'theme' | 'width'>>;

export interface FeatureScene extends Scene {
  feature: string;
}

export interface CaptureSession {
  browser: Browser;
  previewUrl: string;
  outputDirectory: string;
}

export interface SceneResult {
  imagePaths: string[];
  errors: string[];
}

const POLL_INTERVAL_MS = 150;
const MAX_POLL_COUNT = 10;

/** Gives up after `MAX_POLL_COUNT` polls, because some screens animate continuously. */
async function waitUntilStill(page: Page): Promise<void> {
  let previousMarkup = '';
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    await page.waitForTimeout(POLL_INTERVAL_MS);
    const markup = await page.locator('body').innerHTML();
    if (markup === previousMarkup) {
      return;
    }
    previousMarkup = markup;
  }
}

export async function captureScene(
  { browser, previewUrl, outputDirectory }: CaptureSession,
  scene: FeatureScene,
  variant: Variant,
): Promise<SceneResult> {
  const app = await openAppPage(browser, previewUrl, {
    ...variant,
    isFilled: scene.isFilled,
  });
  const { page, consoleErrors } = app;
  const imagePaths: string[] = [];

  async function captureScreen(screenName: string): Promise<void> {
    const fileName = `${scene.feature}-${screenName}.${variant.theme}-${variant.language}-${variant.width}.png`;
    const imagePath = path.join(outputDirectory, fileName);
    await waitUntilStill(page);
    await page.screenshot({ path: imagePath, animations: 'disabled' });
    imagePaths.push(imagePath);
  }

  try {
    await scene.run({ ...app, captureScreen });
    return { imagePaths, errors: consoleErrors };
  } catch (error) {
    await captureScreen(`${scene.name}-FAILED`);
    return { imagePaths, errors: [String(error), ...consoleErrors] };
  } finally {
    await page.close();
  }
}
