import { chooseFile, receiveSharedFile } from '../../../dev/browser/fileSteps';
import { SAMPLE_PASSWORD } from '../../../dev/devEnvironment';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'backup-and-restore',
    isFilled: true,
    async run(context) {
      const { page, t, captureScreen, pressButton, fillField, openTab } = context;
      await openTab(t('tabs.More'));
      await pressButton(t('settings:title'));
      await pressButton(new RegExp(`^${t('backup:create.title')}`));
      await fillField(t('backup:create.appPassword'), SAMPLE_PASSWORD);
      await captureScreen('create');
      const file = await receiveSharedFile(context, t('backup:create.submit'));
      await page.getByText(t('backup:create.done')).waitFor();
      await captureScreen('created');
      await pressButton(t('back'));

      await pressButton(t('more.lock'));
      await pressButton(t('unlock:forgot.title'));
      await pressButton(t('backup:restore.title'));
      await captureScreen('restore-start');
      await chooseFile(context, t('files:chooseFile'), {
        ...file,
        content: file.content.subarray(0, -1),
      });
      await captureScreen('restore-damaged');
      await chooseFile(context, t('files:chooseAnotherFile'), file);
      await fillField(t('backup:password'), SAMPLE_PASSWORD);
      await captureScreen('restore-password');
      await pressButton(t('continue'));
      await page.getByText(t('backup:restore.replaceTitle')).waitFor();
      await captureScreen('restore-summary');
      await pressButton(t('backup:restore.replace'));
      await page.getByText(t('accounts:netTotal')).waitFor();
      await captureScreen('restored');
    },
  },
];
