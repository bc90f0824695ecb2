import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'contracts',
    isFilled: true,
    async run({ page, t, captureScreen, pressButton }) {
      const outlookName = new RegExp(`^${t('insights:outlook.title')}`);
      await page.getByText(outlookName).waitFor();
      await captureScreen('hero');
      await pressButton(new RegExp(`^${t('accounts:netTotal')}`));
      await captureScreen('net-worth');
      await pressButton(t('back'));
      await pressButton(outlookName);
      await captureScreen('forecast');
      await pressButton(t('back'));
      await pressButton(t('insights:contracts.title'));
      await captureScreen('contracts');
      await page.getByText(t('insights:contracts.perYear')).scrollIntoViewIfNeeded();
      await captureScreen('contracts-end');
      await pressButton(/Telekom|Netzwelle|Vodafone/);
      await captureScreen('contract');
      await pressButton(t('insights:contracts.edit'));
      await captureScreen('contract-form');
    },
  },
];
