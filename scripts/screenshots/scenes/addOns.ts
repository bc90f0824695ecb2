import {
  buyAddOn,
  openApprovalPage,
  openFromMore,
  pickMemberList,
} from '../../../dev/browser/addOnSteps';
import { completeFirstRun, pressButton } from '../../../dev/browser/bankSteps';
import {
  FAKE_MEMBERS,
  formatMemberList,
  TEST_CREDITOR_ID,
} from '../../../dev/fake-bank/data/members';
import { TEST_TAN } from '../../../dev/fake-bank/testLogins';
import type { Scene, SceneContext } from '../scene';

const BANK_NAME = 'Flinkbank';
/** All scenes share one fake bank, whose balances the fees of all members would distort. */
const MEMBERS = FAKE_MEMBERS.filter((member, index) => index % 40 === 0 || member.returnReason);

async function captureText(app: SceneContext, text: string, screenName: string): Promise<void> {
  await app.page.getByText(text).filter({ visible: true }).last().waitFor();
  await app.captureScreen(screenName);
}

async function captureOnlineService(app: SceneContext): Promise<void> {
  const { t } = app;
  await completeFirstRun(app);
  await pressButton(app, t('accounts:empty.action'));
  await captureText(app, t('store:addOn'), 'add-account');
  await pressButton(app, t('onlineService:title'));
  await captureText(app, '11,99', 'store');
  await buyAddOn(app, 'onlineService');
  await app.captureScreen('store-subscribed');
  await app.pressButton(t('store:onlineService.connect'));
  await captureText(app, BANK_NAME, 'online-banks');
  await pressButton(app, BANK_NAME);
  await app.captureScreen('consent');
  const approveConsent = await openApprovalPage(app, BANK_NAME);
  await app.captureScreen('consent-waiting');
  await approveConsent();
  await app.pressButton(t('logins:selection.add', { count: 2 }));
  await app.page.getByRole('button', { name: /^Urlaubskasse.*€/ }).waitFor();

  await openFromMore(app, t('logins:list.title'));
  await pressButton(app, BANK_NAME);
  await app.captureScreen('online-login');
  await app.pressButton(t('back'));
  await app.pressButton(t('back'));
  await app.pressButton(t('store:title'));
  await app.pressButton(t('store:onlineService.manage'));
  await app.pressButton('Let it lapse');
  await captureText(app, t('store:status.expired'), 'store-lapsed');
  await app.pressButton(t('back'));
  await app.openTab(t('tabs.Accounts'));
  await captureText(app, t('logins:status.serviceInactive'), 'service-inactive');
}

async function captureMemberImport(app: SceneContext): Promise<void> {
  const { t } = app;
  await app.pressButton(t('debits:import.title'));
  await app.captureScreen('import');
  await pickMemberList(app, 'Name;IBAN\nAnna Bauer;DE00');
  await captureText(app, t('files:refused'), 'import-error');
  await pickMemberList(app, `${formatMemberList(2015, FAKE_MEMBERS.slice(0, 3))}Otto;Ida;;;;`);
  await captureText(app, t('debits:import.oldMessage'), 'import-old');
  await app.pressButton(t('back'));
  await pickMemberList(app, formatMemberList(new Date().getFullYear() - 1, MEMBERS));
  await captureText(app, 'Mitglieder.csv', 'import-review');
  await app.pressButton(t('debits:import.confirm', { count: MEMBERS.length }));
}

async function captureCollection(app: SceneContext): Promise<void> {
  const { t } = app;
  await app.pressButton(t('debits:register.collect'));
  await captureText(app, t('store:requirements.addOnMissing'), 'store-required');
  await buyAddOn(app, 'directDebit');
  await pressButton(app, t('store:creditorId.add'));
  await app.fillField(t('store:creditorId.label'), TEST_CREDITOR_ID);
  await app.captureScreen('creditor-id');
  await app.pressButton(t('save'));
  await app.pressButton(t('continue'));
  await app.fillField(t('payments:fields.purpose'), 'Mitgliedsbeitrag');
  await app.captureScreen('batch-form');
  await app.pressButton(t('payments:form.reviewOrder'));
  await captureText(app, t('payments:review.keepDraft'), 'batch-review');
  await app.pressButton(t('payments:review.send'));
  await app.fillField(t('logins:prompt.tan'), TEST_TAN);
  await app.pressButton(t('logins:prompt.tanSubmit'));
  await app.pressButton(t('done'));
}

async function captureDirectDebits(app: SceneContext): Promise<void> {
  const { t } = app;
  await app.pressButton(t('create'));
  await captureText(app, t('payments:menu.batchDebit'), 'picker');
  await app.page.keyboard.press('Escape');
  await openFromMore(app, t('debits:register.title'));
  await pressButton(app, t('debits:fields.account'));
  await app.page.getByRole('radio', { name: 'Vereinskonto' }).click();
  await captureText(app, t('debits:register.emptyTitle'), 'mandates-empty');
  await captureMemberImport(app);
  await captureCollection(app);

  await app.pressButton(t('moreActions'));
  await app.pressButton(t('debits:register.refresh'));
  await captureText(app, t('debits:reasons.AC04'), 'mandates');
  await pressButton(app, t('debits:reasons.AC04'));
  await app.captureScreen('mandate');
  await app.pressButton(t('debits:detail.collectAgain'));
  await captureText(app, t('debits:form.finalHint'), 'single-form');
  await pressButton(app, t('debits:fields.payer'));
  await captureText(app, t('debits:editor.add'), 'payer');
  await app.page.keyboard.press('Escape');
  await app.pressButton(t('close'));
  await app.pressButton(t('moreActions'));
  await app.pressButton(t('edit'));
  await captureText(app, t('debits:editor.edit'), 'mandate-editor');
}

export const scenes: Scene[] = [
  { name: 'onlineService', run: captureOnlineService },
  { name: 'directDebits', isFilled: true, run: captureDirectDebits },
];
