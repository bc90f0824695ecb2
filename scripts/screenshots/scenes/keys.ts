import { completeFirstRun, openBankSearch, selectBank } from '../../../dev/browser/bankSteps';
import { chooseFile, receiveSharedFile } from '../../../dev/browser/fileSteps';
import { fillTransfer, openPaymentForm } from '../../../dev/browser/paymentSteps';
import { KEY_FILE_PATH } from '../../../dev/devEnvironment';
import { CARD_PIN, KEY_FILE_PASSWORD } from '../../../dev/fake-bank/testKeys';
import type { ReaderState } from '../../../dev/fakes/card/fakeCardReader';
import type { Scene, SceneContext } from '../scene';

async function captureText(app: SceneContext, text: string, screenName: string): Promise<void> {
  await app.page.getByText(text).last().waitFor();
  await app.captureScreen(screenName);
}

async function openMethodSheet(app: SceneContext, bankName: string): Promise<void> {
  await completeFirstRun(app);
  await openBankSearch(app);
  await selectBank(app, bankName);
  await app.pressButton(new RegExp(`^${app.t('keys:securityMethod')}`));
}

async function selectMethod({ page }: SceneContext, hint: string): Promise<void> {
  await page.getByText(hint).click();
  await page.getByText(hint).waitFor({ state: 'hidden' });
}

async function addAccountsAndSend(app: SceneContext, accountCount: number): Promise<void> {
  const { page, t, pressButton } = app;
  await pressButton(t('logins:selection.add', { count: accountCount }));
  await page.getByText(t('logins:refresh.succeeded', { count: 2 }).split('2')[1]).waitFor();
  await openPaymentForm(app, t('payments:kinds.transfer'));
  await fillTransfer(app);
  await pressButton(t('payments:form.reviewTransfer'));
  await pressButton(t('payments:review.send'));
}

async function submitSecret(app: SceneContext, label: string, secret: string): Promise<void> {
  await app.fillField(label, secret);
  await app.pressButton(app.t('logins:prompt.tanSubmit'));
}

async function captureImport(app: SceneContext): Promise<void> {
  const { page, t, captureScreen, fillField, pressButton, openTab } = app;
  await openMethodSheet(app, 'Bürgerbank');
  await captureText(app, t('keys:methodHints.keyFile'), 'methods');
  await selectMethod(app, t('keys:methodHints.keyFile'));
  const response = await fetch(new URL(KEY_FILE_PATH, page.url()));
  const content = new Uint8Array(await response.arrayBuffer());
  await chooseFile(app, new RegExp(`^${t('keys:form.file')}`), { name: 'Verein.rdh', content });
  await fillField(t('keys:form.password'), KEY_FILE_PASSWORD);
  await captureScreen('import');
  await pressButton(t('logins:form.connect'));
  await addAccountsAndSend(app, 2);
  await submitSecret(app, t('keys:form.password'), 'wrong');
  await captureText(app, t('keys:errors.wrongPassword'), 'sign');
  await submitSecret(app, t('keys:form.password'), KEY_FILE_PASSWORD);
  await page.getByText(t('payments:result.titles.sent')).waitFor();
  await pressButton(t('done'));
  await openTab(t('tabs.More'));
  await pressButton(t('logins:list.title'));
  await pressButton(/^Bürgerbank/);
  await captureText(app, 'RDH-10', 'detail');
  await pressButton(t('logins:detail.remove'));
  await captureText(app, t('logins:detail.removeMessages.keyFile'), 'remove');
}

async function captureEnrolment(app: SceneContext): Promise<void> {
  const { t, captureScreen, fillField, pressButton } = app;
  await openMethodSheet(app, 'Musterbank');
  await selectMethod(app, t('keys:methodHints.newKeyFile'));
  await captureScreen('create');
  // The fake bank accepts keys once per login ID.
  await fillField(t('logins:form.userId'), String(Date.now()));
  await fillField(t('keys:form.password'), KEY_FILE_PASSWORD);
  await fillField(t('unlock:create.repetition'), KEY_FILE_PASSWORD);
  await pressButton(t('keys:form.create'));
  await captureText(app, t('keys:prompt.bankKeyTitle'), 'fingerprint');
  await pressButton(t('keys:prompt.bankKeyConfirm'));
  await captureText(app, t('keys:activation.sentTitle'), 'activation');
  await receiveSharedFile(app, t('keys:activation.shareLetter'));
  await pressButton(t('keys:activation.check'));
  await captureText(app, t('keys:prompt.passwordTitle'), 'password');
}

function setReaderState({ page }: SceneContext, readerState: ReaderState): Promise<void> {
  return page.evaluate(state => window.fakeCardReader.setState(state), readerState);
}

async function captureCard(app: SceneContext): Promise<void> {
  const { t, captureScreen, pressButton } = app;
  await openMethodSheet(app, 'Musterbank');
  await selectMethod(app, t('keys:methodHints.chipCard'));
  await captureScreen('card');
  await setReaderState(app, 'unplugged');
  await pressButton(t('logins:form.connect'));
  await captureText(app, t('keys:prompt.noReader.text'), 'card-no-reader');
  await setReaderState(app, 'empty');
  await captureText(app, t('keys:prompt.noCard.text'), 'card-insert');
  await setReaderState(app, 'cardInserted');
  await submitSecret(app, t('keys:prompt.cardPin'), CARD_PIN);
  await addAccountsAndSend(app, 5);
  await captureText(app, t('keys:prompt.cardPinTitle'), 'card-pin');
  await setReaderState(app, 'empty');
  await submitSecret(app, t('keys:prompt.cardPin'), CARD_PIN);
  await captureText(app, t('keys:errors.cardRemoved'), 'card-removed');

  await setReaderState(app, 'cardInserted');
  await pressButton(t('payments:review.send'));
  for (const count of [2, 1]) {
    await submitSecret(app, t('keys:prompt.cardPin'), '000000');
    await app.page.getByText(t('keys:prompt.attempts', { count })).waitFor();
  }
  await captureScreen('card-last-attempt');
  await submitSecret(app, t('keys:prompt.cardPin'), '000000');
  await captureText(app, t('keys:errors.cardBlocked'), 'card-blocked');
}

export const scenes: Scene[] = [
  { name: 'import', run: captureImport },
  { name: 'enrolment', run: captureEnrolment },
  { name: 'card', run: captureCard },
];
