import { screen, userEvent } from '@testing-library/react-native';
import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { TEST_LOGINS, TEST_TAN } from '../../dev/fake-bank/testLogins';
import { updateLogin } from '../../src/database/loginRepository';
import { formatMoney } from '../../src/domain/formatting';
import { answerPrompts, connectFakeLogin, createBankContext } from '../helpers/bankContext';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { createCategory } from '../helpers/testData';

const HOUR_MS = 3_600_000;
const { current, savings, creditCard, buildingSavings, loan } = FAKE_ACCOUNTS;

async function openLoginForm(context, bankName) {
  await renderUnlockedApp(context);
  await pressButton('Add your first account');
  await pressButton(/^Connect a bank/);
  await fillField('Search', bankName);
  await pressButton(new RegExp(`^${bankName}`));
}

async function submitCredentials({ userId, pin }) {
  await fillField('Login ID', userId);
  await fillField('PIN', pin);
  await pressButton('Connect');
}

async function createContextWithDueLogin() {
  const { context, bank } = await createBankContext();
  answerPrompts(context);
  const loginId = await connectFakeLogin(context);
  context.clock.advance(HOUR_MS);
  return { context, bank, loginId };
}

describe('acceptance check 2', () => {
  it('shows the two selected accounts of a new login with their balances', async () => {
    const { context, bank } = await createBankContext();
    await openLoginForm(context, 'Musterbank');
    await submitCredentials(TEST_LOGINS.standard);
    await pressButton(/^smsTAN/);
    await fillField('TAN', TEST_TAN);
    await pressButton('Confirm');

    for (const { productName } of [creditCard, buildingSavings, loan]) {
      await pressElement('checkbox', new RegExp(`^${productName}`));
    }
    await pressButton('Add 2 accounts');

    await screen.findByText('Musterbank · no new transactions');
    for (const account of [current, savings]) {
      const balance = formatMoney({ amountMinor: bank.getBalance(account), currency: 'EUR' }, 'en');
      expect(await screen.findByText(balance)).toBeOnTheScreen();
    }
    expect(screen.queryByText(creditCard.productName)).toBeNull();
  });
});

describe('acceptance check 4', () => {
  it('categorises a refreshed transaction by a new rule', async () => {
    const { context, bank } = await createBankContext();
    answerPrompts(context);
    await connectFakeLogin(context);
    await createCategory(context, { name: 'Groceries' });
    await renderUnlockedApp(context);
    await pressElement('tab', 'Budgets');
    await pressButton('Rules');
    await userEvent.press((await screen.findAllByRole('button', { name: 'New rule' }))[0]);
    await fillField('Text', 'SUPERMARKT');
    await pressButton(/^Category/);
    await pressElement('radio', 'Groceries');
    await pressButton('Save');
    await screen.findByText(/SUPERMARKT/);
    await pressButton('Back');
    await pressElement('tab', 'Accounts');
    bank.addBooking(current, { amountMinor: -2350, counterpartyName: 'SUPERMARKT Nord' });

    await pressButton(/^Updated/);

    await screen.findByText('Musterbank · 1 new transaction');
    await pressButton(/^Girokonto/);
    await pressButton(/SUPERMARKT Nord/);
    expect(
      await screen.findByRole('button', { name: /^Groceries|^Category.*Groceries/ }),
    ).toBeOnTheScreen();
  });
});

describe('adding a bank', () => {
  it('shows a refusal with the name of the bank', async () => {
    await openLoginForm((await createBankContext()).context, 'Musterbank');

    await submitCredentials({ userId: 'demo', pin: 'wrong' });

    expect(await screen.findByText(/^Musterbank: .* \(9942\)$/)).toBeOnTheScreen();
  });

  it('rejects an address outside the allowlist', async () => {
    await openLoginForm((await createBankContext()).context, 'Musterbank');

    await pressButton('Change the FinTS address');
    await fillField('FinTS address', 'https://other.invalid/');
    await pressButton('Save');

    expect(await screen.findByText(/will not send your PIN there/)).toBeOnTheScreen();
  });

  it('shows the flicker code for the chosen card', async () => {
    await openLoginForm((await createBankContext()).context, 'Bürgerbank Lindental');
    await submitCredentials(TEST_LOGINS.standard);

    await pressButton(/^chipTAN optisch/);
    await pressButton('Karte Vorsitz');

    expect(await screen.findByRole('img', { name: /^Flicker code/ })).toBeOnTheScreen();
    expect(screen.getByText('chipTAN optisch · Karte Vorsitz')).toBeOnTheScreen();
  });
});

describe('a connected bank', () => {
  it('is refreshed after unlocking', async () => {
    const { context, bank } = await createContextWithDueLogin();
    bank.addBooking(current, { amountMinor: -350 });

    await renderUnlockedApp(context);

    expect(await screen.findByText('Musterbank · 1 new transaction')).toBeOnTheScreen();
  });

  it('shows on Accounts that its saved PIN was refused', async () => {
    const { context, loginId } = await createContextWithDueLogin();
    await updateLogin(context.database, loginId, { pin: 'outdated' });

    await renderUnlockedApp(context);

    expect(await screen.findByText(/^Musterbank: .* \(9942\)$/)).toBeOnTheScreen();
  });

  it('is removed after confirmation', async () => {
    await renderUnlockedApp((await createContextWithDueLogin()).context);
    await pressElement('tab', 'More');
    await pressButton('Bank logins');
    await pressButton(/^Musterbank/);

    await pressButton('Remove login');
    await pressButton('Remove');

    expect(await screen.findByText('No bank connected yet')).toBeOnTheScreen();
  });
});

describe('a bank prompt', () => {
  it('hides the screen behind it from screen readers', async () => {
    const { context } = await createBankContext();
    await openLoginForm(context, 'Musterbank');

    await submitCredentials(TEST_LOGINS.standard);
    await screen.findByRole('button', { name: /^smsTAN/ });

    expect(screen.getByLabelText('Login ID', { includeHiddenElements: true })).not.toBeVisible();
  });
});
