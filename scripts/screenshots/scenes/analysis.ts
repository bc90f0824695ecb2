import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'charts-budgets-rules',
    isFilled: true,
    async run({ page, t, captureScreen, pressButton, openTab, fillField }) {
      await openTab(t('tabs.Analysis'));
      await captureScreen('expenses');
      await pressButton(t('analysis:previousPeriod'));
      for (const chartName of ['income', 'flow', 'trend'] as const) {
        await openTab(t(`analysis:charts.${chartName}`));
        await captureScreen(chartName);
      }
      await openTab(t('tabs.Budgets'));
      await captureScreen('budgets');
      await page.getByRole('button', { name: /%/ }).first().click();
      await pressButton(t('categories:editWithBudget'));
      await page.getByText(t('categories:form.editTitle')).waitFor();
      await captureScreen('category');
      await pressButton(t('close'));
      await pressButton(t('categories:arrange'));
      await captureScreen('arrange-categories');
      await pressButton(t('back'));
      await pressButton(t('rules:title'));
      await page.getByRole('switch').first().waitFor();
      await captureScreen('rules');
      await pressButton(t('rules:form.newTitle'));
      await fillField(t('rules:form.text'), 'Bäckerei');
      await captureScreen('rule');
    },
  },
];
