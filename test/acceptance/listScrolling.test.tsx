import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as transactionRowModule from '../../src/components/transactions/TransactionRow';
import { pressButton, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';
import { createAccount, importEntries } from '../helpers/testData';

const getList = () => screen.UNSAFE_getByType(FlashList);

describe('the transaction list', () => {
  it('renders no visible row again when the next page arrives', async () => {
    const renderRow = jest.spyOn(transactionRowModule, 'TransactionRow');
    const context = await createTestContext();
    const entries = Array.from({ length: 200 }, (_, index) => ({ amountMinor: -1 - index }));
    await importEntries(context, await createAccount(context), entries);
    await renderUnlockedApp(context);
    await pressButton('Transactions');
    await screen.findByText('Uncategorised · 200');
    await waitFor(() => expect(renderRow).toHaveBeenCalled());
    const entryCount = getList().props.data.length;
    renderRow.mockClear();

    fireEvent(getList(), 'endReached');
    await waitFor(() => expect(getList().props.data.length).toBeGreaterThan(entryCount));

    expect(renderRow).not.toHaveBeenCalled();
  });
});
