import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'overview',
    isFilled: true,
    async run({ page, t, captureScreen, pressButton, fillField }) {
      await page.getByText(t('accounts:netTotal')).waitFor();
      await captureScreen('overview');
      await page.context().setOffline(true);
      await pressButton(t('accounts:hideAmounts'));
      await captureScreen('offline-and-private');
      await page.context().setOffline(false);
      await pressButton(t('accounts:showAmounts'));
      await pressButton(/^Depot/);
      await captureScreen('depot');
      await pressButton(t('back'));
      await pressButton(/^Girokonto/);
      await pressButton(t('moreActions'));
      await pressButton(t('transactions:accountDetails'));
      await page.getByText(t('accounts:detail.copyIban')).waitFor();
      await captureScreen('detail');
      await pressButton(t('back'));
      await pressButton(t('back'));
      await pressButton(t('accounts:arrange.title'));
      await captureScreen('arrange');
      await pressButton(t('back'));
      await captureScreen('overview-end');
      await pressButton(t('accounts:add.title'));
      await captureScreen('add');
      await pressButton(new RegExp(`^${t('accounts:types.offline')}`));
      await fillField(t('accounts:iban'), 'DE0212030000000020205');
      await pressButton(t('save'));
      await captureScreen('form');
    },
  },
];
