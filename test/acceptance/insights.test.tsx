import { screen } from '@testing-library/react-native';
import * as insightsModule from '../../src/services/insights/loadInsights';
import { createHousehold } from '../helpers/householdData';
import { pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

async function openHousehold() {
  const context = await createTestContext();
  await createHousehold(context);
  await renderUnlockedApp(context);
}

afterEach(() => jest.spyOn(insightsModule, 'loadInsights').mockRestore());

describe('forecast', () => {
  it('explains "Free until payday" on a tap', async () => {
    await openHousehold();

    await pressButton('975.01 €');

    expect(await screen.findByText('−1,024.99 €')).toBeOnTheScreen();
  });

  it('follows the dismissal of a contract', async () => {
    await openHousehold();
    await pressButton('Contracts');
    await pressButton(/Netzwelle DSL/);

    await pressButton('Not a contract');

    expect(await screen.findByText('1,020.00 €')).toBeOnTheScreen();
  });

  it('does not hold back the accounts', async () => {
    jest.spyOn(insightsModule, 'loadInsights').mockReturnValue(new Promise(() => {}));

    await openHousehold();

    expect(await screen.findByRole('button', { name: 'Current account' })).toBeOnTheScreen();
  });
});

describe('privacy mode', () => {
  it('leaves no amount in any text or label of the accounts, charts, contracts and transactions', async () => {
    await openHousehold();

    await pressButton('Hide amounts');
    await pressElement('tab', 'Analysis');
    await pressElement('radio', 'Year');
    await pressElement('tab', 'Flow');
    await pressElement('tab', 'Accounts');
    await pressButton('Contracts');
    await pressButton(/Landlord/);
    await pressButton(/23 Feb 2027/);
    await screen.findByText('Earlier transactions');

    const options = { includeHiddenElements: true };
    expect(screen.queryAllByText(/\d\s*€/, options)).toEqual([]);
    expect(screen.queryAllByLabelText(/\d\s*€/, options)).toEqual([]);
  });
});
