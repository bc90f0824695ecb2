import {
  completeFirstRun,
  fillField,
  openBankSearch,
  pressButton,
  selectBank,
  submitCredentials,
} from '../../../dev/browser/bankSteps';
import { TEST_LOGINS, TEST_TAN } from '../../../dev/fake-bank/testLogins';
import type { Scene, SceneContext } from '../scene';

async function captureText(app: SceneContext, text: string, screenName: string): Promise<void> {
  await app.page.getByText(text).last().waitFor();
  await app.captureScreen(screenName);
}

async function cancelAndReconnect(app: SceneContext): Promise<void> {
  await pressButton(app, app.t('cancel'));
  await app.page.getByRole('button', { name: app.t('logins:form.connect'), exact: true }).click();
}

async function captureConnection(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  await completeFirstRun(app);
  await openBankSearch(app);
  await captureScreen('search');
  await page.getByRole('searchbox').fill('Sparkasse');
  await captureScreen('search-results');
  await selectBank(app, 'N26');
  await captureScreen('no-address');
  await pressButton(app, t('back'));
  await selectBank(app, 'Musterbank');
  await captureScreen('form');
  await submitCredentials(app, TEST_LOGINS.locked);
  await captureText(app, '3938', 'form-refused');
  await submitCredentials(app, TEST_LOGINS.standard);
  await pressButton(app, 'smsTAN');
  await captureText(app, t('logins:prompt.tanTitle'), 'tan-typed');
  await fillField(app, t('logins:prompt.tan'), TEST_TAN);
  await pressButton(app, t('logins:prompt.tanSubmit'));
  await captureText(app, t('logins:selection.title'), 'selection');
  await pressButton(app, t('logins:selection.add', { count: 5 }));
  await captureText(app, t('logins:refresh.succeeded', { count: 2 }).split('2')[1], 'refreshed');

  await page.getByRole('tab', { name: t('tabs.More') }).click();
  await pressButton(app, t('logins:list.title'));
  await captureScreen('list');
  await pressButton(app, 'Musterbank');
  await captureScreen('detail');
  await pressButton(app, t('logins:detail.refresh'));
  await captureText(app, t('logins:prompt.pinTitle'), 'pin');
  await fillField(app, t('logins:form.pin'), 'wrong');
  await pressButton(app, t('logins:prompt.pinSubmit'));
  await captureText(app, t('logins:statusHint.error'), 'detail-refused');
}

async function captureChallenges(app: SceneContext): Promise<void> {
  const { t } = app;
  await completeFirstRun(app);
  await openBankSearch(app);
  await selectBank(app, 'Bürgerbank Lindental');
  await submitCredentials(app, TEST_LOGINS.standard);
  await captureText(app, t('logins:prompt.methodTitle'), 'tan-method');
  await pressButton(app, 'chipTAN QR');
  await captureText(app, t('logins:prompt.mediumTitle'), 'tan-medium');
  await pressButton(app, 'Karte Kassenwart');
  await captureText(app, t('logins:prompt.tanTitle'), 'tan-qr');
  await cancelAndReconnect(app);
  await pressButton(app, 'chipTAN optisch');
  await pressButton(app, 'Karte Kassenwart');
  await pressButton(app, t('logins:flicker.start'));
  await app.captureScreen('tan-flicker');
}

async function captureApproval(app: SceneContext): Promise<void> {
  await completeFirstRun(app);
  await openBankSearch(app);
  await selectBank(app, 'Musterbank');
  await submitCredentials(app, TEST_LOGINS.standard);
  await pressButton(app, 'Musterbank App');
  await captureText(app, app.t('logins:prompt.bankSays', { bankName: 'Musterbank' }), 'approval');
}

export const scenes: Scene[] = [
  { name: 'connection', run: captureConnection },
  { name: 'challenges', run: captureChallenges },
  { name: 'approval', run: captureApproval },
];
