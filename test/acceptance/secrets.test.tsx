import { screen } from '@testing-library/react-native';
import { CARD_PIN, KEY_FILE_PASSWORD, TEST_KEYS } from '../../dev/fake-bank/testKeys';
import { TEST_LOGINS, TEST_TAN } from '../../dev/fake-bank/testLogins';
import { baseApi } from '../../src/store/api/baseApi';
import { createBankContext } from '../helpers/bankContext';
import {
  addMusterbankAccounts,
  openLoginForm,
  submitCardPin,
  submitKeyFile,
  submitNewKeyFile,
} from '../helpers/loginSteps';
import { createPaymentContext } from '../helpers/paymentContext';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';

/** Every action and the state after it, as JSON. */
let records;

beforeEach(() => {
  records = [];
  const { middleware } = baseApi;
  jest.spyOn(baseApi, 'middleware').mockImplementation(
    store => next =>
      middleware(store)(action => {
        const result = next(action);
        records.push(JSON.stringify([action, store.getState()]));
        return result;
      }),
  );
});

afterEach(() => baseApi.middleware.mockRestore());

/** The digits of a TAN or card PIN can also be part of an account number. */
function listRecordsWith(secret) {
  const pattern = /^\d+$/.test(secret) && new RegExp(`\\D${secret}\\D`);
  return records.filter(record => (pattern ? pattern.test(record) : record.includes(secret)));
}

function expectNoRecordWith(...secrets) {
  expect(listRecordsWith('Musterbank')).not.toEqual([]);
  expect(secrets.flatMap(listRecordsWith)).toEqual([]);
}

describe('Redux actions and state', () => {
  it('contain neither the saved PIN nor the TAN of a new login', async () => {
    const { userId, pin } = TEST_LOGINS.specialPin;
    await openLoginForm((await createBankContext()).context);

    await fillField('Login ID', userId);
    await fillField('PIN', pin);
    await pressElement('switch', /^Save PIN/);
    await pressButton('Connect');
    await pressButton(/^smsTAN/);
    await fillField('TAN', TEST_TAN);
    await pressButton('Confirm');
    await addMusterbankAccounts();

    expectNoRecordWith(pin, TEST_TAN);
  });

  it('contain neither the PIN nor the TAN of a payment', async () => {
    const { context, createDraft } = await createPaymentContext();
    await createDraft();
    await renderUnlockedApp(context);
    await pressElement('tab', 'More');
    await pressButton('Orders');
    await pressButton(/^Radwerk/);

    await pressButton('Send');
    await fillField('TAN', TEST_TAN);
    await pressButton('Confirm');
    await screen.findByText('Order sent');

    expectNoRecordWith(TEST_LOGINS.withoutLoginTan.pin, TEST_TAN);
  });

  it('contain neither the password nor a private key of an imported key file', async () => {
    const { context } = await createBankContext();
    await openLoginForm(context, 'Key file');

    await pressElement('switch', /^Save password/);
    await submitKeyFile(context);
    await addMusterbankAccounts();

    expectNoRecordWith(KEY_FILE_PASSWORD, TEST_KEYS.customer.signing.p);
  });

  it('do not contain the password of a new key file', async () => {
    await openLoginForm((await createBankContext()).context, 'New key file');

    await submitNewKeyFile();

    expectNoRecordWith(KEY_FILE_PASSWORD);
  });

  it('do not contain the card PIN', async () => {
    await openLoginForm((await createBankContext()).context, 'Chip card');

    await pressButton('Connect');
    await submitCardPin(CARD_PIN);
    await addMusterbankAccounts();

    expectNoRecordWith(CARD_PIN);
  });
});
