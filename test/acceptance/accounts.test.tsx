import { screen, userEvent } from '@testing-library/react-native';
import { replaceHoldings } from '../../src/database/holdingRepository';
import { saveRateOverride } from '../../src/database/rateRepository';
import { fillField, pressButton, renderApp, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext, createTestServices, TEST_PASSWORD } from '../helpers/testContext';
import { createAccount } from '../helpers/testData';

const createManualAccount = (context, fields) =>
  createAccount(context, { isManual: true, ...fields });

describe('acceptance check 1', () => {
  it('shows a new cash account with its opening balance after the first run', async () => {
    renderApp(createTestServices());
    await pressButton('Get started');
    await fillField('Password', TEST_PASSWORD);
    await fillField('Repeat password', TEST_PASSWORD);
    await pressButton('Set password');

    await pressButton('Add your first account');
    await pressButton(/^Cash/);
    await fillField('Opening balance', '100');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Kept by hand/ })).toHaveTextContent(
      /^Cash.*100\.00 €$/,
    );
  });
});

describe('a new account', () => {
  it('continues with the file import if it is a PayPal account', async () => {
    await renderUnlockedApp(await createTestContext());
    await pressButton('Add your first account');
    await pressButton(/^PayPal/);

    await pressButton('Save');

    expect(await screen.findByText('Bring your PayPal activity along')).toBeOnTheScreen();
  });

  it('returns to the cash transaction that needed it', async () => {
    await renderUnlockedApp(await createTestContext());
    await pressButton('New payment');
    await pressButton('Add cash transaction');
    await pressButton('Add cash account');

    await pressButton('Save');

    expect(await screen.findByLabelText('Paid to')).toBeOnTheScreen();
  });
});

describe('Accounts', () => {
  it('converts a foreign balance through the cross rate', async () => {
    const context = await createTestContext();
    await saveRateOverride(context.database, { currency: 'EUR', perUsd: 0.9, date: '2027-03-18' });
    await saveRateOverride(context.database, { currency: 'CHF', perUsd: 0.75, date: '2027-03-18' });
    await createManualAccount(context, { currency: 'CHF', openingBalanceMinor: 10000 });

    await renderUnlockedApp(context);

    expect(await screen.findByText('≈ 120.00 €')).toBeOnTheScreen();
  });

  it('marks an account without a rate and says that the total leaves it out', async () => {
    const context = await createTestContext();
    await createManualAccount(context, { currency: 'XTS', openingBalanceMinor: 10000 });

    await renderUnlockedApp(context);

    expect(await screen.findByText('Rate missing')).toBeOnTheScreen();
    expect(screen.getByText(/Without 1 account/)).toBeOnTheScreen();
  });

  it('opens the holdings of a depot', async () => {
    const context = await createTestContext();
    const depot = await createAccount(context, { name: 'Depot', type: 'depot' });
    await replaceHoldings(context.database, depot.id, [
      {
        name: 'Bund 2031',
        quantity: 5000,
        price: 98.5,
        isPercentagePrice: true,
        valueMinor: 492500,
        currency: 'EUR',
      },
    ]);
    await renderUnlockedApp(context);

    await pressButton(/^Depot/);

    expect(await screen.findByText('5,000 × 98.5 %')).toBeOnTheScreen();
  });

  it('asks before discarding typed input', async () => {
    await renderUnlockedApp(await createTestContext());
    await pressButton('Add your first account');
    await pressButton(/^Cash/);
    await fillField('Opening balance', '100');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('puts an account into a new group', async () => {
    await renderUnlockedApp(await createTestContext());
    await pressButton('Add your first account');
    await pressButton(/^Cash/);

    await pressButton('New group');
    await userEvent.type(await screen.findByLabelText('Group name'), 'Club', {
      submitEditing: true,
    });

    expect(await screen.findByRole('button', { name: 'Club', selected: true })).toBeOnTheScreen();
  });
});
