import { createInstance, type TFunction } from 'i18next';
import type { Browser, ConsoleMessage, Page } from 'playwright-core';
import { GERMAN_RESOURCES } from '../../src/i18n/locales/de';
import { ENGLISH_RESOURCES } from '../../src/i18n/locales/en';
import { FILLED_PARAMETER, FUNCTIONS_PATH } from '../devEnvironment';
import { createUserActions, type UserActions } from './userActions';

const STARTUP_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 20_000;
const SMALL_PHONE_WIDTH = 320;

type Namespace = keyof typeof ENGLISH_RESOURCES;

export interface AppPageOptions {
  /** Opens the app unlocked and synchronised with the fake bank, instead of newly installed. */
  isFilled?: boolean;
  language?: 'de' | 'en';
  theme?: 'dark' | 'light';
  width?: number;
}

export interface AppPage extends UserActions {
  page: Page;
  /** Translates into the page's language, as in `t('accounts:title')`. */
  t: TFunction<['common', ...Namespace[]]>;
  /** Console errors and uncaught exceptions so far. */
  consoleErrors: string[];
}

/**
 * Chromium logs each failed request, although the app handles failures of the functions, and
 * victory-native passes a phone's accessibility property to the DOM.
 */
function isForeignError(message: ConsoleMessage): boolean {
  return (
    message.location().url.includes(FUNCTIONS_PATH) || message.text().includes('accessibilityHint')
  );
}

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('pageerror', error => consoleErrors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !isForeignError(message)) {
      consoleErrors.push(message.text());
    }
  });
  return consoleErrors;
}

async function loadApp(page: Page, url: URL): Promise<void> {
  await page.goto(url.href, { timeout: STARTUP_TIMEOUT_MS });
  await page.locator('#root', { hasText: /\S/ }).waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Opens the preview with empty browser storage. `page.close()` discards that storage. */
export async function openAppPage(
  browser: Browser,
  previewUrl: string,
  { isFilled = false, language = 'en', theme = 'light', width = 390 }: AppPageOptions = {},
): Promise<AppPage> {
  const page = await browser.newPage({
    colorScheme: theme,
    deviceScaleFactor: 2,
    locale: language,
    permissions: ['clipboard-read', 'clipboard-write'],
    reducedMotion: 'reduce',
    viewport: { width, height: width <= SMALL_PHONE_WIDTH ? 693 : 844 },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleErrors = collectConsoleErrors(page);

  const startupFailure = new Promise((_resolve, reject) => page.once('pageerror', reject));
  await Promise.race([
    startupFailure,
    loadApp(page, new URL(isFilled ? `/?${FILLED_PARAMETER}` : '/', previewUrl)),
  ]);

  const i18n = createInstance();
  await i18n.init({
    lng: language,
    defaultNS: 'common',
    resources: { de: GERMAN_RESOURCES, en: ENGLISH_RESOURCES },
    interpolation: { escapeValue: false },
  });
  return { page, t: i18n.t, consoleErrors, ...createUserActions(page) };
}
