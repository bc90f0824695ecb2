import {
  completeFirstRun,
  fillField,
  openBankSearch,
  pressButton,
  selectBank,
  submitCredentials,
  VAULT_PASSWORD,
} from '../../dev/browser/bankSteps';
import { TEST_LOGINS, TEST_TAN } from '../../dev/fake-bank/testLogins';
import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

/** Returns the texts of the current account's row and of its newest debit. */
async function readCurrentAccount({ page }) {
  const accountRow = page.getByRole('button', { name: /^Girokonto.*€/ });
  const accountText = await accountRow.innerText();
  await accountRow.click();
  await page.getByRole('searchbox').waitFor();
  const transactionText = await page.getByRole('button', { name: /−.*€/ }).first().innerText();
  return { accountText, transactionText };
}

it('connects a bank with a TAN through the relay and keeps its data after a reload', async () => {
  const app = await openApp();
  await completeFirstRun(app);
  await openBankSearch(app);
  await selectBank(app, 'Musterbank');
  await submitCredentials(app, TEST_LOGINS.standard);
  await pressButton(app, 'smsTAN');
  await fillField(app, 'TAN', TEST_TAN);
  await pressButton(app, 'Confirm');
  await pressButton(app, 'Add 5 accounts');
  await app.page.getByText(/^Musterbank · [\d,]+ new transactions$/).waitFor({ timeout: 60_000 });
  const textsBeforeReload = await readCurrentAccount(app);

  await app.page.reload();
  await fillField(app, 'Password', VAULT_PASSWORD);
  await pressButton(app, 'Unlock');

  expect(await readCurrentAccount(app)).toEqual(textsBeforeReload);
});
