import {
  fillTransfer,
  openPaymentForm,
  selectPayer,
  submitTan,
} from '../../dev/browser/paymentSteps';
import { createUserActions } from '../../dev/browser/userActions';
import { setUpPreview } from './setUpPreview';

const openApp = setUpPreview();

it('sends a transfer with a TAN through the relay', async () => {
  const app = await openApp({ isFilled: true });
  const { pressButton, openTab } = createUserActions(app.page);
  await openPaymentForm(app, 'Transfer');
  await selectPayer(app, 'Haushaltskonto');
  await fillTransfer(app, { amount: '12.34' });
  await pressButton('Review transfer');

  await pressButton('Send');
  await submitTan(app);

  await pressButton('Done');
  await openTab('More');
  await pressButton('Orders');
  const rowText = await app.page.getByRole('button', { name: /^Radwerk Nord GmbH/ }).innerText();
  expect(rowText).toMatch(/12\.34\s€.*Sent$/s);
});
