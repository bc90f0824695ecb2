import { completeFirstRun } from '../../../dev/browser/bankSteps';
import { submitTan } from '../../../dev/browser/paymentSteps';
import type { Scene, SceneContext } from '../scene';

async function openAdvisorOrders({ t, openTab, pressButton }: SceneContext): Promise<void> {
  await openTab(t('tabs.More'));
  await pressButton(t('advisor:title'));
}

async function captureApproval(app: SceneContext): Promise<void> {
  const { page, t, captureScreen, pressButton } = app;
  await openAdvisorOrders(app);
  const firstFile = page.getByRole('button', { name: /Lohnbüro|Steuerkanzlei/ }).first();
  await firstFile.waitFor();
  await captureScreen('list');
  await firstFile.click();
  await page.getByText(t('advisor:submitter')).waitFor();
  await captureScreen('review');
  await pressButton(t('payments:review.approve'));
  await page.getByText(t('logins:prompt.tanTitle')).waitFor();
  await captureScreen('tan');
  await submitTan(app);
  await page.getByText(t('advisor:approvedTitle')).waitFor();
  await captureScreen('result');
}

async function captureWithoutBank(app: SceneContext): Promise<void> {
  await completeFirstRun(app);
  await openAdvisorOrders(app);
  await app.page.getByText(app.t('advisor:explanation')).waitFor();
  await app.captureScreen('no-bank');
}

export const scenes: Scene[] = [
  { name: 'approval', isFilled: true, run: captureApproval },
  { name: 'no-bank', run: captureWithoutBank },
];
