import {
  buyAddOn,
  openApprovalPage,
  openFromMore,
  pickMemberList,
} from '../../dev/browser/addOnSteps';
import { completeFirstRun } from '../../dev/browser/bankSteps';
import { TEST_CREDITOR_ID } from '../../dev/fake-bank/data/members';
import { TEST_TAN } from '../../dev/fake-bank/testLogins';
import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

it('keeps the accounts of a lapsed online service and marks them inactive', async () => {
  const app = await openApp();
  await completeFirstRun(app);
  await app.pressButton('Add your first account');
  await app.pressButton(/^Online service/);
  await buyAddOn(app, 'onlineService');
  await app.pressButton('Choose your bank');
  await app.pressButton(/^Flinkbank/);
  const approveConsent = await openApprovalPage(app, 'Flinkbank');
  await approveConsent();
  await app.pressButton('Add 2 accounts');
  await app.page.getByText(/^Flinkbank · \d+ new transactions$/).waitFor();

  await openFromMore(app, 'Store');
  await app.pressButton('Manage subscription');
  await app.pressButton('Let it lapse');
  await app.pressButton('Back');
  await app.openTab('Accounts');

  await app.page.getByText('Flinkbank is not being updated').waitFor();
  expect(await app.page.getByRole('button', { name: /€.*Service inactive/ }).count()).toBe(2);
});

it('restores a purchase through the purchase check', async () => {
  const app = await openApp();
  await completeFirstRun(app);
  await openFromMore(app, 'Store');
  await buyAddOn(app, 'directDebit');

  await app.pressButton('Restore purchases');

  expect(await app.page.getByText(/^Your purchases/).innerText()).toBe(
    'Your purchases are restored.',
  );
});

it('collects the fees of 300 imported members with one TAN and shows 7 returns', async () => {
  const app = await openApp({ isFilled: true });
  await app.pressButton('New payment');
  await app.pressButton('Batch direct debit');
  await buyAddOn(app, 'directDebit');
  await app.pressButton(/^Vereinskonto/);
  await app.fillField('Creditor ID', TEST_CREDITOR_ID);
  await app.pressButton('Save');
  await app.pressButton('Continue');
  await app.pressButton('Import members');
  await pickMemberList(app);
  await app.pressButton('Import 300 mandates');
  await app.fillField('Purpose', 'Mitgliedsbeitrag');
  await app.pressButton('Review order');
  await app.pressButton('Send');
  await app.fillField('TAN', TEST_TAN);
  await app.pressButton('Confirm');
  await app.pressButton('Done');

  await openFromMore(app, 'Mandates');
  await app.pressButton('More actions');
  await app.pressButton('Check for returns');

  await app.pressButton('Returned · 7');
  expect(await app.page.getByRole('button', { name: /^Anna Bauer/ }).innerText()).toContain(
    'Insufficient funds',
  );
});
