import {
  fillTransfer,
  openPaymentForm,
  selectPayer,
  submitTan,
} from '../../../dev/browser/paymentSteps';
import { createUserActions } from '../../../dev/browser/userActions';
import { UNREACHABLE_PAYEE } from '../../../dev/fake-bank/data/payees';
import type { Scene, SceneContext } from '../scene';

async function captureText(app: SceneContext, text: string, screenName: string): Promise<void> {
  await app.page.getByText(text).filter({ visible: true }).last().waitFor();
  await app.captureScreen(screenName);
}

async function captureTransfers(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  const { pressButton, fillField, openTab } = createUserActions(page);
  await pressButton(t('create'));
  await captureScreen('picker');
  await pressButton(t('payments:kinds.transfer'));
  await fillField(t('payments:fields.recipient'), 'Ha');
  await pressButton(t('payments:form.reviewTransfer'));
  await captureScreen('form-errors');
  await fillTransfer(app, { name: 'Radwerk Nord' });
  await page.getByRole('radio', { name: t('payments:timing.instant.label') }).click();
  await captureScreen('form');
  await pressButton(t('payments:form.reviewTransfer'));
  await pressButton(t('payments:review.send'));
  await captureText(app, t('payments:payeeCheck.closeMatch.title'), 'close-match');
  await pressButton(t('payments:review.useRegisteredName', { count: 1 }));
  await captureText(app, t('payments:review.to', { name: 'Radwerk Nord GmbH' }), 'review');
  await pressButton(t('payments:review.send'));
  await captureText(app, t('logins:prompt.approvalTitle'), 'approval');
  await captureText(app, t('payments:result.titles.sent'), 'sent');

  await pressButton(t('payments:result.useAsTemplate'));
  await pressButton(t('payments:form.reviewTransfer'));
  await captureText(app, t('payments:warnings.duplicate.title'), 'duplicate');
  await pressButton(t('payments:review.send'));
  await pressButton(t('cancel'));
  await captureText(app, t('payments:result.titles.unknown'), 'unknown');
  await pressButton(t('back'));
  await captureScreen('accounts');
  await openTab(t('tabs.More'));
  await pressButton(t('payments:orders.title'));
  await captureText(app, t('payments:orders.history'), 'orders');
  await pressButton(new RegExp(t('payments:statuses.unknown')));
  await pressButton(t('payments:result.record'));
  await captureScreen('record');
}

async function captureRefusals(app: SceneContext): Promise<void> {
  const { page, t } = app;
  const { pressButton } = createUserActions(page);
  await openPaymentForm(app, t('payments:kinds.transfer'));
  await selectPayer(app, 'Haushaltskonto');
  await fillTransfer(app, {
    name: 'Gemeinnützige Wohnungsbaugenossenschaft Musterstadt und Umgebung eG',
    amount: '1234567.89',
  });
  await pressButton(t('payments:form.reviewTransfer'));
  await pressButton(t('payments:review.send'));
  await captureText(app, t('payments:payeeCheck.noMatch.title'), 'no-match');
  await pressButton(t('payments:review.doNotSend'));
  await captureText(app, t('payments:result.titles.failed'), 'failed');
  await pressButton(t('retry'));
  await pressButton(t('payments:form.reviewTransfer'));
  await pressButton(t('payments:review.send'));
  await pressButton(t('payments:review.sendAnyway'));
  await captureText(app, t('logins:prompt.tanTitle'), 'tan-photo');
  await submitTan(app);
  await captureText(app, t('payments:result.titles.rejected'), 'rejected');
}

async function captureBatch(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  const { pressButton } = createUserActions(page);
  await openPaymentForm(app, t('payments:menu.batch'));
  await selectPayer(app, 'Vereinskonto');
  await captureScreen('batch-empty');
  for (const payee of [{ name: 'Radwerk Nord' }, UNREACHABLE_PAYEE]) {
    await pressButton(t('payments:batch.addItem'));
    await fillTransfer(app, payee);
    if (payee === UNREACHABLE_PAYEE) {
      await captureScreen('batch-item');
    }
    await pressButton(t('save'));
  }
  await captureScreen('batch');
  await pressButton(t('payments:form.reviewOrder'));
  await pressButton(t('payments:review.send'));
  await captureText(app, t('payments:payeeCheck.batchMessage'), 'batch-payees');
  await pressButton(t('payments:review.sendAnyway'));
  await captureText(app, t('logins:prompt.tanTitle'), 'tan-flicker');
}

async function captureStandingOrders(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  const { pressButton, openTab } = createUserActions(page);
  await openTab(t('tabs.More'));
  await pressButton(t('payments:planned.scheduled.title'));
  await captureScreen('scheduled-empty');
  await pressButton(t('back'));
  await pressButton(t('payments:planned.standing.title'));
  await captureText(app, 'Hallenmiete', 'standing-list');
  await pressButton(t('payments:planned.standing.add'));
  await page.getByText(t('payments:standing.hasLastDate')).scrollIntoViewIfNeeded();
  await captureScreen('standing-form');
  await pressButton(t('close'));
  await pressButton(/Hausverwaltung/);
  await pressButton(t('payments:planned.change'));
  await captureText(app, t('payments:standing.fixedField'), 'standing-change');
  await pressButton(t('payments:form.reviewOrder'));
  await captureText(app, t('payments:standing.unlimited'), 'standing-review');
  await page.context().setOffline(true);
  await captureText(app, t('payments:review.offline'), 'offline');
}

async function captureOtherForms(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  const { pressButton, fillField } = createUserActions(page);
  await openPaymentForm(app, t('payments:menu.internal'));
  await captureText(app, t('payments:fields.amount'), 'internal');
  await pressButton(t('close'));
  await openPaymentForm(app, t('payments:scan.title'));
  await captureText(app, t('payments:scan.hint'), 'scan');
  await pressButton('Simulate scan');
  await page.getByRole('radio', { name: t('payments:timing.scheduled.label') }).click();
  await captureScreen('scanned');
  await pressButton(t('close'));
  await pressButton(t('discard.confirm'));
  await pressButton(/^Girokonto/);
  await pressButton(t('moreActions'));
  await pressButton(t('transactions:accountDetails'));
  await pressButton(new RegExp(t('payments:receive.title')));
  await fillField(t('payments:fields.amount'), '25');
  await captureScreen('receive');
}

async function captureForeignFile(app: SceneContext): Promise<void> {
  const { page, t, captureScreen } = app;
  const { pressButton, fillField } = createUserActions(page);
  await openPaymentForm(app, t('payments:menu.foreign'));
  await captureText(app, t('payments:foreign.account'), 'foreign');
  await selectPayer(app, 'Haushaltskonto');
  await fillField(t('payments:foreign.account'), '123456789');
  const texts = [
    ['amount', '99'],
    ['recipient', 'Jane Doe'],
    ['bic', 'CHASUS33'],
    ['street', 'Main St 1'],
    ['town', 'Boston'],
    ['country', 'US'],
  ] as const;
  for (const [name, text] of texts) {
    for (const input of await page
      .getByLabel(t(`payments:fields.${name}`), { exact: true })
      .all()) {
      await input.fill(text);
    }
  }
  await captureScreen('foreign-address');
  await pressButton(t('payments:form.reviewTransfer'));
  await captureText(app, t('payments:review.shareFile'), 'foreign-review');
  await pressButton(t('payments:review.shareFile'));
  await captureText(app, t('payments:result.titles.exported'), 'exported');
}

async function captureTanMethods(app: SceneContext): Promise<void> {
  const { t } = app;
  const { pressButton, openTab, fillField } = createUserActions(app.page);
  await openTab(t('tabs.More'));
  for (const [methodName, screenName] of [
    ['chipTAN QR', 'tan-qr'],
    ['chipTAN manuell', 'tan-typed'],
  ]) {
    await pressButton(t('logins:list.title'));
    await pressButton(/^Bürgerbank/);
    await pressButton(new RegExp(`^${t('logins:detail.tanMethod')}`));
    await pressButton(new RegExp(`^${methodName}`));
    await pressButton('Karte Kassenwart');
    await pressButton(t('back'));
    await pressButton(t('back'));
    await openPaymentForm(app, t('payments:menu.internal'));
    await selectPayer(app, 'Vereinskonto');
    await fillField(t('payments:fields.amount'), '50');
    await pressButton(t('payments:form.reviewTransfer'));
    await pressButton(t('payments:review.send'));
    await captureText(app, t('logins:prompt.tanTitle'), screenName);
    await submitTan(app);
    await pressButton(t('done'));
  }
}

export const scenes: Scene[] = [
  { name: 'transfers', isFilled: true, run: captureTransfers },
  { name: 'refusals', isFilled: true, run: captureRefusals },
  { name: 'batch', isFilled: true, run: captureBatch },
  { name: 'standing-orders', isFilled: true, run: captureStandingOrders },
  { name: 'other-forms', isFilled: true, run: captureOtherForms },
  { name: 'foreign-file', isFilled: true, run: captureForeignFile },
  { name: 'tan-methods', isFilled: true, run: captureTanMethods },
];
