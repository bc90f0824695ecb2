import type { Route } from 'playwright-core';
import { FUNCTIONS_PATH, SAMPLE_PASSWORD } from '../../../dev/devEnvironment';
import { addBankDays } from '../../../src/domain/bankCalendar';
import { getLocalDate } from '../../../src/domain/dates';
import type { Scene, SceneContext } from '../scene';

/** The last digit before the decimal comma of the current account's balance in HISAL. */
const BALANCE_DIGIT_PATTERN = /(?<=\+Girokonto\+EUR\+C:\d*)\d(?=,)/;

/** Changes the balance in a relay response, so that the bookings no longer add up to it. */
async function changeReportedBalance(route: Route): Promise<void> {
  const response = await route.fetch();
  const json = await response.json();
  if (typeof json.message === 'string') {
    const message = atob(json.message);
    json.message = btoa(message.replace(BALANCE_DIGIT_PATTERN, digit => `${9 - Number(digit)}`));
  }
  await route.fulfill({ response, json });
}

async function captureReconciliationGap(context: SceneContext): Promise<void> {
  const { page, t, captureScreen, pressButton, fillField, openTab } = context;
  await openTab(t('tabs.More'));
  await pressButton(t('more.lock'));
  // Only the balance of a bank day is reconciled.
  await page.clock.setSystemTime(`${addBankDays(getLocalDate(Date.now()), 1)}T12:00`);
  await page.route(`**${FUNCTIONS_PATH}/**`, changeReportedBalance);
  await fillField(t('unlock:password'), SAMPLE_PASSWORD);
  await pressButton(t('unlock:submit'));
  await pressButton(/^Girokonto/);
  const gapText = t('insights:reconciliation.gap', { amount: '', period: '.*' });
  await page.getByText(new RegExp(gapText)).waitFor();
  await captureScreen('gap');
  await pressButton(new RegExp(gapText));
  await captureScreen('gap-actions');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

async function captureOverdraft(context: SceneContext): Promise<void> {
  const { page, t, captureScreen, pressButton, fillField } = context;
  await pressButton(t('insights:contracts.title'));
  await pressButton(t('insights:contracts.add'));
  await fillField(t('transactions:fields.amount'), '9000');
  await fillField(t('name'), 'Küchenstudio Brandt');
  await pressButton(t('save'));
  await pressButton(t('back'));
  const warningText = t('insights:overdraft', { name: '', amount: '.*', date: '.*' });
  await page.getByRole('button', { name: new RegExp(warningText) }).waitFor();
  await captureScreen('overdraft');
}

export const scenes: Scene[] = [
  {
    name: 'contracts',
    isFilled: true,
    async run({ page, t, captureScreen, pressButton }) {
      const outlookName = new RegExp(`^${t('insights:outlook.title')}`);
      await page.getByText(outlookName).waitFor();
      await captureScreen('hero');
      await pressButton(new RegExp(`^${t('accounts:netTotal')}`));
      await captureScreen('net-worth');
      await pressButton(t('back'));
      await pressButton(outlookName);
      await captureScreen('forecast');
      await pressButton(t('back'));
      await pressButton(t('insights:contracts.title'));
      await captureScreen('contracts');
      await page.getByText(t('insights:contracts.perYear')).scrollIntoViewIfNeeded();
      await captureScreen('contracts-end');
      await pressButton(/Telekom|Netzwelle|Vodafone/);
      await captureScreen('contract');
      await pressButton(t('insights:contracts.edit'));
      await captureScreen('contract-form');
    },
  },
  { name: 'gap', isFilled: true, run: captureReconciliationGap },
  { name: 'overdraft', isFilled: true, run: captureOverdraft },
];
