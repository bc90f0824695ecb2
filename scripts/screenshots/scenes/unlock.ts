import type { Scene } from '../scene';

const PASSWORD = 'screenshot password';
const LOCKOUT_ATTEMPT_COUNT = 5;

export const scenes: Scene[] = [
  {
    name: 'first-run',
    async run({ page, t, captureScreen }) {
      const pressButton = (name: string): Promise<void> =>
        page.getByRole('button', { name, exact: true }).click();
      const passwordField = page.getByLabel(t('unlock:password'), { exact: true });
      await captureScreen('welcome');
      await pressButton(t('unlock:welcome.start'));
      await passwordField.fill(PASSWORD);
      await pressButton(t('unlock:create.submit'));
      await captureScreen('create-password');
      await page.getByLabel(t('unlock:create.repetition')).fill(PASSWORD);
      await pressButton(t('unlock:create.submit'));
      await page.getByText(t('accounts:empty.title')).waitFor();
      await captureScreen('no-accounts');
      await page.getByRole('tab', { name: t('tabs.Analysis') }).click();
      await captureScreen('no-analysis');
      await page.getByRole('tab', { name: t('tabs.Budgets') }).click();
      await captureScreen('no-budgets');
      await page.getByRole('tab', { name: t('tabs.More') }).click();
      await pressButton(t('more.lock'));
      await passwordField.fill('wrong password');
      await pressButton(t('unlock:submit'));
      await page.getByText(t('unlock:errors.wrongPassword')).waitFor();
      await captureScreen('wrong-password');
      for (let attemptCount = 1; attemptCount < LOCKOUT_ATTEMPT_COUNT; attemptCount++) {
        await passwordField.fill(`wrong password ${attemptCount}`);
        await pressButton(t('unlock:submit'));
        await page.getByRole('alert').waitFor();
      }
      await captureScreen('lockout');
      await pressButton(t('unlock:forgot.title'));
      await captureScreen('forgot-password');
      await pressButton(t('unlock:forgot.startAgain'));
      await captureScreen('erase');
    },
  },
];
