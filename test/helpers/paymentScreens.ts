import { screen } from '@testing-library/react-native';
import { REGISTERED_PAYEE } from '../../dev/fake-bank/data/payees';
import { TEST_TAN } from '../../dev/fake-bank/testLogins';
import { fillField, pressButton, renderUnlockedApp } from './renderApp';

export async function openForm(context, title) {
  await renderUnlockedApp(context);
  await pressButton('New payment');
  await pressButton(title);
}

export async function fillTransfer({
  name = REGISTERED_PAYEE.name,
  iban = REGISTERED_PAYEE.iban,
} = {}) {
  await fillField('Amount', '248,50');
  await fillField('Recipient', name);
  await fillField('IBAN', iban);
}

export async function reviewAndSend() {
  await pressButton(/^Review (transfer|order)$/);
  await screen.findByRole('heading', { name: 'Review' });
  await pressButton('Send');
}

export async function confirmWithTan() {
  await fillField('TAN', TEST_TAN);
  await pressButton('Confirm');
  await screen.findByText('Order sent');
}
