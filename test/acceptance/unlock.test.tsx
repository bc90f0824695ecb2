import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { answerPrompts, connectFakeLogin, createBankContext } from '../helpers/bankContext';
import { fillField, pressButton, renderApp, renderUnlockedApp } from '../helpers/renderApp';
import { createTestContext, createTestServices, TEST_PASSWORD } from '../helpers/testContext';

const FACE_ID = { biometrics: { getBiometryType: async () => 'faceId' } };

async function startFirstRun(services, password = TEST_PASSWORD, repetition = password) {
  renderApp(services);
  await pressButton('Get started');
  await fillField('Password', password);
  await fillField('Repeat password', repetition);
}

async function leaveAppFor(context, durationMs) {
  const emitState = appState =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
    );
  await emitState('background');
  context.clock.advance(durationMs);
  await emitState('active');
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('first run', () => {
  it('rejects a password of 7 characters', async () => {
    await startFirstRun(createTestServices(), '1234567');

    await pressButton('Set password');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('rejects a repetition that differs', async () => {
    await startFirstRun(createTestServices(), TEST_PASSWORD, 'correct house');

    await pressButton('Set password');

    expect(await screen.findByText('The two passwords are not the same.')).toBeOnTheScreen();
  });

  it('keeps the key out of the keystore while biometrics are off', async () => {
    const services = createTestServices(FACE_ID);
    await startFirstRun(services);

    await pressButton('Set password');
    await screen.findByText('Add your first account');

    expect(await services.keystore.hasKey()).toBe(false);
  });

  it('stores the key when biometrics are turned on', async () => {
    const services = createTestServices(FACE_ID);
    await startFirstRun(services);

    fireEvent(await screen.findByLabelText('Unlock with Face ID'), 'valueChange', true);
    await pressButton('Set password');

    await waitFor(async () => expect(await services.keystore.hasKey()).toBe(true));
  });
});

describe('Unlock', () => {
  it('opens with the key from the keystore', async () => {
    const context = await createTestContext(FACE_ID);
    await context.keystore.saveKey(context.session.getVault().key);

    renderApp(context);

    expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
  });

  it('locks input for 30 seconds after 5 wrong passwords', async () => {
    renderApp(await createTestContext());
    await fillField('Password', 'wrong password');

    for (let index = 0; index < 5; index++) {
      await pressButton('Unlock');
    }

    expect(await screen.findByText(/Try again in 30 s/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  });
});

describe('auto-lock', () => {
  it('locks after 5 minutes in the background', async () => {
    const context = await createTestContext();
    await renderUnlockedApp(context);

    await leaveAppFor(context, 300_000);

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('stays unlocked after 1 minute in the background', async () => {
    const context = await createTestContext();
    await renderUnlockedApp(context);

    await leaveAppFor(context, 60_000);

    expect(await screen.findByText('Add your first account')).toBeOnTheScreen();
  });
});

describe('auto-lock during a bank dialog', () => {
  const HOUR_MS = 3_600_000;
  let context;

  beforeEach(async () => {
    const { context: bankContext, exchangeMessage } = await createBankContext();
    context = bankContext;
    answerPrompts(context);
    await connectFakeLogin(context);
    context.clock.advance(HOUR_MS);
    exchangeMessage.mockClear().mockImplementation(() => new Promise(() => {}));
    await renderUnlockedApp(context);
    await waitFor(() => expect(exchangeMessage).toHaveBeenCalled());
  });

  it('waits for 6 minutes in the background', async () => {
    await leaveAppFor(context, 360_000);

    expect(screen.getByRole('tab', { name: 'Accounts' })).toBeOnTheScreen();
  });

  it('locks after an hour in the background', async () => {
    await leaveAppFor(context, HOUR_MS);

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});
