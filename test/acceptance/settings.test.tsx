import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressElement, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext } from '../helpers/testContext';

async function openSettings() {
  const context = await createTestContext();
  await renderUnlockedApp(context);
  await pressElement('tab', 'More');
  await pressButton('Settings');
  return context;
}

describe('Settings', () => {
  it('switches the language at once', async () => {
    await openSettings();

    await pressButton(/^Language/);
    await pressElement('radio', 'Deutsch');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('shows a wrong current password beside its field', async () => {
    await openSettings();
    await pressButton('Change password');
    await fillField('Current password', 'wrong password');
    await fillField('New password', 'battery staple');
    await fillField('Repeat password', 'battery staple');

    await pressButton('Save');

    expect(
      await screen.findByRole('alert', { name: 'This password is not correct.' }),
    ).toBeOnTheScreen();
  });

  it('returns to the first run after erasing all data', async () => {
    await openSettings();

    await pressButton('Erase all data');
    await pressButton('Erase everything');

    expect(await screen.findByText('Welcome to Kontor')).toBeOnTheScreen();
  });

  it.each([
    [false, undefined],
    [true, expect.objectContaining({ name: 'kontor-log.txt' })],
  ])('opens a mail draft to support, with the log switch set to %s', async (isOn, attachment) => {
    const { sharing, config } = await openSettings();
    await pressButton('Report a problem');
    fireEvent(await screen.findByLabelText('Attach anonymised log'), 'valueChange', isOn);

    await pressButton('Open mail draft');

    await waitFor(() =>
      expect(sharing.openMailDraft).toHaveBeenCalledWith(
        expect.objectContaining({ recipient: config.supportAddress, attachment }),
      ),
    );
  });
});
