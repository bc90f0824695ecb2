import { screen } from '@testing-library/react-native';
import { KEY_FILE_PASSWORD, writeSampleKeyFile } from '../../dev/fake-bank/testKeys';
import { fillField, pressButton, pressElement, renderUnlockedApp } from './renderApp';

/** Opens Musterbank's login form, with the security method `methodName` if one is given. */
export async function openLoginForm(context, methodName) {
  await renderUnlockedApp(context);
  await pressButton('Add your first account');
  await pressButton(/^Connect a bank/);
  await fillField('Search', 'Musterbank');
  await pressButton(/^Musterbank/);
  if (methodName) {
    await pressButton(/^Security method/);
    await pressElement('radio', new RegExp(`^${methodName}`));
  }
}

export async function submitKeyFile(context, password = KEY_FILE_PASSWORD) {
  const content = await writeSampleKeyFile(context.keyCryptography);
  context.documentPicker.pickFile.mockResolvedValue({ name: 'sample.rdh', content });
  await pressButton(/^File/);
  await screen.findByText('sample.rdh');
  await fillField('Key file password', password);
  await pressButton('Connect');
}

export async function submitNewKeyFile() {
  await fillField('Login ID', 'newcomer');
  await fillField('Key file password', KEY_FILE_PASSWORD);
  await fillField(/^Repeat/, KEY_FILE_PASSWORD);
  await pressButton('Create key file');
  await pressButton('It matches the letter');
  await screen.findByText('Keys sent to the bank');
}

export async function submitCardPin(pin) {
  await fillField('Card PIN', pin);
  await pressButton('Confirm');
}

export async function addMusterbankAccounts() {
  await pressButton('Add 5 accounts');
  await screen.findByText('Musterbank · no new transactions');
}
