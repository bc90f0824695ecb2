import { REGISTERED_PAYEE } from '../fake-bank/data/payees';
import { TEST_TAN } from '../fake-bank/testLogins';
import type { AppPage } from './appPage';
import { createUserActions } from './userActions';

type App = Pick<AppPage, 'page' | 't'>;

/** Starts on a tab. `title` is that of a tile in the type picker. */
export async function openPaymentForm({ page, t }: App, title: string): Promise<void> {
  const { pressButton } = createUserActions(page);
  await pressButton(t('create'));
  await pressButton(title);
}

export async function fillTransfer(
  { page, t }: App,
  {
    amount = '248.50',
    name = REGISTERED_PAYEE.name,
    iban = REGISTERED_PAYEE.iban,
    purpose = 'Rechnung 2027-0312',
  } = {},
): Promise<void> {
  const { fillField } = createUserActions(page);
  await fillField(t('payments:fields.amount'), amount);
  await fillField(t('payments:fields.recipient'), name);
  await fillField(t('payments:fields.iban'), iban);
  await fillField(t('payments:fields.purpose'), purpose);
}

export async function selectPayer({ page, t }: App, accountName: string): Promise<void> {
  await createUserActions(page).pressButton(new RegExp(`${t('payments:fields.from')} · `));
  await page.getByRole('radio', { name: accountName }).click();
  await page.getByRole('radio', { name: accountName }).waitFor({ state: 'hidden' });
}

export async function submitTan({ page, t }: App, tan = TEST_TAN): Promise<void> {
  const { fillField, pressButton } = createUserActions(page);
  await fillField(t('logins:prompt.tan'), tan);
  await pressButton(t('logins:prompt.tanSubmit'));
}
