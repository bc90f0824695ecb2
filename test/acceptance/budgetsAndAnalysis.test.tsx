import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BUDGET_GRADIENTS } from '../../src/constants/colours';
import { listRules } from '../../src/database/ruleRepository';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import { createAccount, createCategory, createRule, importEntries } from '../helpers/testData';

/** Groceries: 170 in March, 30 in January and 999 in the previous year. */
async function openTab(name) {
  const context = await createTestContext();
  const category = await createCategory(context);
  await createRule(context, { value: 'Supermarkt', categoryId: category.id });
  await importEntries(context, await createAccount(context), [
    { counterpartyName: 'Supermarkt', bookingDate: '2026-12-31', amountMinor: -99900 },
    { counterpartyName: 'Supermarkt', bookingDate: '2027-01-01', amountMinor: -3000 },
    { counterpartyName: 'Employer', bookingDate: '2027-02-25', amountMinor: 315000 },
    { counterpartyName: 'Supermarkt', bookingDate: '2027-03-01', amountMinor: -12000 },
    { counterpartyName: 'Supermarkt', bookingDate: '2027-03-17', amountMinor: -5000 },
    { counterpartyName: 'Kino', bookingDate: '2027-03-17', amountMinor: -1250 },
  ]);
  await renderUnlockedApp(context);
  await pressElement('tab', name);
  return context;
}

describe('acceptance check 6', () => {
  it('shows an amber bar at 85 % for 170 of a budget of 200', async () => {
    await openTab('Budgets');

    await pressButton(/Groceries/);
    await pressButton('Set a budget or edit');
    await fillField('Budget', '200');
    await pressButton('Save');

    expect(await screen.findByText('85 %')).toBeOnTheScreen();
    expect(screen.getByTestId('gradient')).toHaveProp('colors', BUDGET_GRADIENTS.warning);
    expect(screen.getByTestId('gradient')).toHaveStyle({ width: '85%' });
  });
});

describe('Budgets', () => {
  it('shows what an income category has received', async () => {
    const context = await createTestContext();
    const category = await createCategory(context, { name: 'Salary' });
    await createRule(context, { value: 'Employer', categoryId: category.id });
    await importEntries(context, await createAccount(context), [
      { counterpartyName: 'Employer', bookingDate: '2027-03-01', amountMinor: 315000 },
    ]);
    await renderUnlockedApp(context);

    await pressElement('tab', 'Budgets');

    expect(await screen.findByRole('button', { name: /Salary/ })).toHaveTextContent(
      'Salary+3,150.00 €',
    );
  });
});

describe('Rules', () => {
  async function openRules(ruleCount) {
    const context = await createTestContext();
    const category = await createCategory(context);
    for (let number = ruleCount; number > 0; number--) {
      await createRule(context, { value: `Shop ${number}`, categoryId: category.id });
    }
    await renderUnlockedApp(context);
    await pressElement('tab', 'Budgets');
    await pressButton('Rules');
    return context;
  }

  it('shows only the rules that match a search', async () => {
    await openRules(3);

    await fillField('Search', 'shop 2');

    expect(await screen.findAllByRole('switch')).toHaveLength(1);
  });

  it('keeps the rank of the rules beyond the first page when one is moved', async () => {
    const { database } = await openRules(22);
    const listValues = async () => (await listRules(database)).map(rule => rule.value);
    const [first, second, ...others] = await listValues();

    fireEvent(
      await screen.findByLabelText(`Reorder Name contains “${first}”`),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'moveDown' },
      },
    );

    await waitFor(async () => expect(await listValues()).toEqual([second, first, ...others]));
  });
});

describe('acceptance check 7', () => {
  it('shows the sums of the year after switching from Month to Year', async () => {
    await openTab('Analysis');
    await screen.findByText('182.50 €');

    await pressElement('radio', 'Year');

    await waitFor(() =>
      expect(screen.getByRole('summary')).toHaveTextContent(
        '2027 · All accountsIncome+3,150.00 €Expenses−212.50 €Left over2,937.50 €',
      ),
    );
  });
});

describe('Analysis', () => {
  it('opens the transactions of a ranked row', async () => {
    await openTab('Analysis');

    await pressButton(/Groceries/);

    await waitFor(() =>
      expect(screen.getByRole('summary')).toHaveTextContent('2 transactions−170.00 €'),
    );
  });

  it('shares the chart as an image', async () => {
    const { sharing } = await openTab('Analysis');

    await pressButton('Share chart');

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Kontor March 2027.png', mimeType: 'image/png' }),
      ),
    );
  });
});
