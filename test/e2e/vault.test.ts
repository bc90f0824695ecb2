import { setUpPreview } from './setUpPreview';

const PASSWORD = 'correct horse battery';

const openApp = setUpPreview();

it('requires the password from the first run after a reload', async () => {
  const { page, t, pressButton, fillField } = await openApp();
  await pressButton(t('unlock:welcome.start'));
  await fillField(t('unlock:password'), PASSWORD);
  await fillField(t('unlock:create.repetition'), PASSWORD);
  await pressButton(t('unlock:create.submit'));
  await page.getByText(t('accounts:empty.title')).waitFor();

  await page.reload();
  await fillField(t('unlock:password'), 'another password');
  await pressButton(t('unlock:submit'));
  await page.getByText(t('unlock:errors.wrongPassword')).waitFor();
  await fillField(t('unlock:password'), PASSWORD);
  await pressButton(t('unlock:submit'));

  await page.getByText(t('accounts:empty.title')).waitFor();
  expect(await page.getByText(t('unlock:title')).count()).toBe(0);
});

it('shows accounts fetched through the relay after a reload without the relay', async () => {
  const { page } = await openApp({ isFilled: true });
  const bankLabels = page.getByText('Musterbank');
  await bankLabels.first().waitFor();
  const expectedLabels = await bankLabels.allTextContents();

  await page.route('**/relayFints', route => route.abort());
  await page.reload();

  await bankLabels.first().waitFor();
  expect(await bankLabels.allTextContents()).toEqual(expectedLabels);
});
