import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as transactionRowModule from '../../src/components/transactions/TransactionRow';
import { listCategories } from '../../src/database/categoryRepository';
import { listRules } from '../../src/database/ruleRepository';
import { listSplitLines } from '../../src/database/splitRepository';
import { mockBackButton } from '../helpers/backButton';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import {
  createAccount,
  createCategory,
  importEntries,
  listAllTransactions,
} from '../helpers/testData';

async function openTransactions(entries) {
  const context = await createTestContext();
  await createCategory(context);
  await importEntries(context, await createAccount(context), entries);
  await renderUnlockedApp(context);
  await pressButton('Transactions');
  return context;
}

async function runRowAction(name, actionName) {
  fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function openSplitEditor(amountMinor) {
  const context = await openTransactions([{ amountMinor }]);
  await runRowAction(/Kaufhaus/, 'split');
  return context;
}

describe('acceptance check 5', () => {
  it('enables Save only when a third line completes 60 and 20 to 90', async () => {
    await openSplitEditor(-9000);

    await fillField('Amount of line 1', '60');
    await fillField('Amount of line 2', '20');
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

    await pressButton('Add the remaining 10.00 €');
    expect(screen.getByLabelText('Amount of line 3')).toHaveDisplayValue('10.00');
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('split editor', () => {
  it('stores 12,34 as 1234 minor units', async () => {
    const context = await openSplitEditor(-2000);
    await fillField('Amount of line 1', '12,34');
    await pressButton('Add the remaining 7.66 €');

    await pressButton('Save');

    const [{ id }] = await listAllTransactions(context);
    await waitFor(async () =>
      expect(await listSplitLines(context.database, [id])).toMatchObject([
        { amountMinor: -1234 },
        { amountMinor: -766 },
      ]),
    );
  });
});

describe('search', () => {
  const ENTRIES = ['Rossmann', 'Rewe', 'Renault', 'Rent March'].map(counterpartyName => ({
    counterpartyName,
  }));
  const countRows = () => screen.queryAllByText('Einkauf').length;
  const typeCharacter = character =>
    userEvent.type(screen.getByLabelText('Search'), character, { skipBlur: true });

  it('acceptance check 8: narrows the list with each keystroke of "rent"', async () => {
    await openTransactions([...ENTRIES, { counterpartyName: 'Aldi' }]);
    await waitFor(() => expect(countRows()).toBe(5));

    for (const [index, character] of [...'rent'].entries()) {
      await typeCharacter(character);
      await waitFor(() => expect(countRows()).toBe(4 - index));
    }
  });

  it('shows the count and the sum of the result', async () => {
    await openTransactions(ENTRIES);

    await fillField('Search', 'ren');

    expect(await screen.findByRole('summary')).toHaveTextContent('2 transactions−20.00 €');
  });

  it('renders no row again for a keystroke that leaves the result unchanged', async () => {
    const renderRow = jest.spyOn(transactionRowModule, 'TransactionRow');
    await openTransactions(ENTRIES);
    await waitFor(() => expect(renderRow).toHaveBeenCalled());
    await screen.findByText('Uncategorised · 4');
    renderRow.mockClear();

    await typeCharacter('r');
    await screen.findByText('4 transactions');

    expect(renderRow).not.toHaveBeenCalled();
  });
});

describe('categorising', () => {
  it('gives all selected transactions the chosen category', async () => {
    const context = await openTransactions(
      ['Aldi', 'Lidl', 'Kino'].map(counterpartyName => ({ counterpartyName })),
    );
    await runRowAction(/Aldi/, 'select');
    await pressElement('checkbox', /Lidl/);

    await pressButton('Categorise');
    await pressElement('radio', 'Groceries');

    await screen.findByText('Uncategorised · 1');
    const rows = await listAllTransactions(context);
    expect(rows.map(row => row.isManualCategory)).toEqual([true, true, false]);
  });

  it('leaves selection mode, not the list, on the back button', async () => {
    const pressBackButton = mockBackButton();
    await openTransactions([{}]);
    await runRowAction(/Kaufhaus/, 'select');

    await pressBackButton();

    expect(await screen.findByRole('button', { name: /Kaufhaus/ })).toBeOnTheScreen();
  });

  it('assigns a category that is created in the picker', async () => {
    const context = await openTransactions([{}]);
    await runRowAction(/Kaufhaus/, 'categorise');
    fireEvent.changeText(await screen.findByPlaceholderText('Search, or type a new name'), 'Pets ');

    await pressButton(/^Create “Pets”/);

    await waitFor(async () => {
      const [{ categoryId }] = await listAllTransactions(context);
      const categories = await listCategories(context.database);
      expect(categories.find(({ id }) => id === categoryId)?.name).toBe('Pets');
    });
  });

  it('creates a rule from "Always use this category"', async () => {
    const context = await openTransactions([{}]);
    fireEvent.press(await screen.findByRole('button', { name: /Kaufhaus/ }));
    await pressButton(/Tap to choose a category/);
    await pressElement('radio', 'Groceries');

    await pressButton('Always use this category');
    await pressButton('Save');

    await waitFor(async () =>
      expect(await listRules(context.database)).toMatchObject([
        { field: 'counterparty', value: 'Kaufhaus Mitte' },
      ]),
    );
  });
});

describe('manual transactions', () => {
  it('lowers the balance of the cash account by an expense', async () => {
    const context = await createTestContext();
    await createAccount(context, {
      name: 'Cash',
      type: 'cash',
      isManual: true,
      openingBalanceMinor: 10000,
    });
    await renderUnlockedApp(context);
    await pressButton(/Kept by hand/);

    await pressButton('Add transaction');
    await fillField('Amount', '4.20');
    await fillField('Paid to', 'Café');
    await pressButton('Save');

    expect(await screen.findByText('95.80 €')).toBeOnTheScreen();
  });
});
