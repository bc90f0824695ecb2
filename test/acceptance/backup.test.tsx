import { screen } from '@testing-library/react-native';
import { createBackup } from '../../src/services/backup/createBackup';
import { getSharedFile, offerFile } from '../helpers/bankFiles';
import {
  fillField,
  pressButton,
  pressElement,
  renderApp,
  renderUnlockedApp,
} from '../helpers/renderApp';
import { createTestContext, createTestServices, TEST_PASSWORD } from '../helpers/testContext';
import { createAccount } from '../helpers/testData';

const BACKUP_PASSWORD = 'backup password';

let backupContent;

beforeAll(async () => {
  const context = await createTestContext();
  await createAccount(context, { name: 'Club cash', isManual: true });
  backupContent = await createBackup(context, {
    appPassword: TEST_PASSWORD,
    backupPassword: BACKUP_PASSWORD,
  });
});

async function openSettings(context) {
  await renderUnlockedApp(context);
  await pressElement('tab', 'More');
  await pressButton('Settings');
}

async function openBackupFile(services, password = BACKUP_PASSWORD) {
  offerFile(services, backupContent);
  await pressButton('Restore a backup');
  await pressButton('Choose file');
  await fillField('Password of the backup', password);
  await pressButton('Continue');
}

describe('making a backup', () => {
  it('shares a file and shows when it was made', async () => {
    const context = await createTestContext();
    await openSettings(context);

    await pressButton(/No backup yet/);
    await fillField('Your Kontor password', TEST_PASSWORD);
    await pressButton('Save backup');

    expect(
      await screen.findByRole('button', { name: /Last backup: today, 12:00/ }),
    ).toBeOnTheScreen();
    expect(getSharedFile(context).name).toBe('Kontor_2027-03-18.kontor');
  });
});

describe('restoring a backup', () => {
  it('works on the first run', async () => {
    const services = createTestServices();
    renderApp(services);

    await openBackupFile(services);
    await pressButton('Restore');

    expect(await screen.findByText('Club cash')).toBeOnTheScreen();
  });

  it('works when the password is forgotten', async () => {
    const context = await createTestContext();
    renderApp(context);
    await pressButton('Forgot your password?');

    await openBackupFile(context);
    await pressButton('Replace and restore');

    expect(await screen.findByText('Club cash')).toBeOnTheScreen();
  });

  it('replaces the accounts of an unlocked app', async () => {
    const context = await createTestContext();
    await createAccount(context, { name: 'Wallet', isManual: true });
    await openSettings(context);

    await openBackupFile(context);
    await pressButton('Replace and restore');

    expect(await screen.findByText('Club cash')).toBeOnTheScreen();
    expect(screen.queryByText('Wallet')).toBeNull();
  });

  it('says that the password is wrong', async () => {
    const services = createTestServices();
    renderApp(services);

    await openBackupFile(services, TEST_PASSWORD);

    expect(await screen.findByText('This password does not open the backup.')).toBeOnTheScreen();
  });
});
