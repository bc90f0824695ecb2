import type { TestLogin } from '../fake-bank/testLogins';
import type { AppPage } from './appPage';

export const VAULT_PASSWORD = 'correct horse';

type App = Pick<AppPage, 'page' | 't'>;

/** Presses the last button whose name contains `name`, which is a sheet's if one is open. */
export function pressButton({ page }: App, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function fillField({ page }: App, label: string, text: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function completeFirstRun(app: App): Promise<void> {
  const { t } = app;
  await pressButton(app, t('unlock:welcome.start'));
  await fillField(app, t('unlock:password'), VAULT_PASSWORD);
  await fillField(app, t('unlock:create.repetition'), VAULT_PASSWORD);
  await pressButton(app, t('unlock:create.submit'));
}

/** Starts on the empty Accounts screen. */
export async function openBankSearch(app: App): Promise<void> {
  await pressButton(app, app.t('accounts:empty.action'));
  await pressButton(app, app.t('logins:list.add'));
}

export async function selectBank(app: App, bankName: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(bankName);
  await pressButton(app, bankName);
}

export async function submitCredentials(
  app: App,
  { userId, pin }: Pick<TestLogin, 'userId' | 'pin'>,
): Promise<void> {
  await fillField(app, app.t('logins:form.userId'), userId);
  await fillField(app, app.t('logins:form.pin'), pin);
  await pressButton(app, app.t('logins:form.connect'));
}
