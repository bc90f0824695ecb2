import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    isFilled: true,
    async run({ page, t, captureScreen, pressButton, openTab }) {
      await openTab(t('tabs.More'));
      await captureScreen('more');
      await pressButton(t('settings:title'));
      await captureScreen('list');
      for (const topic of ['rates', 'privacy', 'licences'] as const) {
        await pressButton(t(`settings:${topic}.title`));
        await captureScreen(topic);
        await pressButton(t('back'));
      }
      await pressButton(t('settings:password.title'));
      await pressButton(t('save'));
      await captureScreen('password');
      await pressButton(t('close'));
      await pressButton(t('settings:report.title'));
      await page.getByLabel(t('settings:report.attach')).click();
      await captureScreen('report');
    },
  },
];
