import { screen } from '@testing-library/react-native';
import { CARD_PIN, KEY_ACTIVATION_DELAY_MS, KEY_FILE_PASSWORD } from '../../dev/fake-bank/testKeys';
import { TEST_TAN } from '../../dev/fake-bank/testLogins';
import { createBankContext } from '../helpers/bankContext';
import { importSampleKeyFile } from '../helpers/keyLogins';
import {
  addMusterbankAccounts,
  openLoginForm,
  submitCardPin,
  submitKeyFile,
  submitNewKeyFile,
} from '../helpers/loginSteps';
import { createPaymentContext } from '../helpers/paymentContext';
import { fillField, openMoreItem, pressButton } from '../helpers/renderApp';

describe('key files', () => {
  it('names a wrong file password', async () => {
    const { context } = await createBankContext();
    await openLoginForm(context, 'Key file');

    await submitKeyFile(context, 'wrong');

    expect(await screen.findByText('This password does not open the key file.')).toBeOnTheScreen();
  });

  it('leads from a new key file through the INI letter to the accounts', async () => {
    const { context } = await createBankContext();
    await openLoginForm(context, 'New key file');
    await submitNewKeyFile();

    await pressButton('Share INI letter');
    context.clock.advance(KEY_ACTIVATION_DELAY_MS);
    await pressButton('Check activation');
    await fillField('Key file password', KEY_FILE_PASSWORD);
    await pressButton('Confirm');
    await addMusterbankAccounts();

    expect(context.sharing.shareFile.mock.calls).toMatchObject([
      [{ name: 'INI-Brief-99990001.pdf' }],
    ]);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('warns that removing the login deletes the key file', async () => {
    const { context } = await createPaymentContext({ connectLogin: importSampleKeyFile });
    await openMoreItem(context, 'Bank logins');
    await pressButton(/^Musterbank/);

    await pressButton('Remove login');

    expect(await screen.findByText(/its key file are deleted/)).toBeOnTheScreen();
  });
});

describe('chip cards', () => {
  it('reports a missing reader and continues once the card is there', async () => {
    const { context } = await createBankContext();
    context.cardReader.setState('unplugged');
    await openLoginForm(context, 'Chip card');
    await pressButton('Connect');
    await screen.findByText('Reader not found');

    context.cardReader.setState('cardInserted');
    await submitCardPin(CARD_PIN);

    expect(await screen.findByText('5 accounts at Musterbank')).toBeOnTheScreen();
  });

  it('shows the remaining attempts after a wrong PIN', async () => {
    const { context } = await createBankContext();
    await openLoginForm(context, 'Chip card');
    await pressButton('Connect');

    await submitCardPin('000000');

    expect(await screen.findByText('2 attempts left.')).toBeOnTheScreen();
  });
});

describe('advisor orders', () => {
  it('lists, opens and approves a file', async () => {
    const { context } = await createPaymentContext({ bankId: 'buergerbank' });
    await openMoreItem(context, 'Advisor orders');

    await pressButton(/^Salaries/);
    await pressButton('Approve');
    await fillField('TAN', TEST_TAN);
    await pressButton('Confirm');

    expect(await screen.findByText('Order approved')).toBeOnTheScreen();
  });

  it('says that approval is not available at another bank', async () => {
    const { context } = await createPaymentContext();

    await openMoreItem(context, 'Advisor orders');

    expect(await screen.findByText(/not available in Kontor for Musterbank/)).toBeOnTheScreen();
  });
});
