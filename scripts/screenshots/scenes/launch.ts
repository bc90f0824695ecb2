import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'first-run', run: ({ captureScreen }) => captureScreen('first-run') },
  {
    name: 'filled',
    isFilled: true,
    async run({ page, t, captureScreen }) {
      await page.getByText(t('accounts:netTotal')).waitFor();
      await captureScreen('filled');
    },
  },
];
