import { render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../App';
import { TEST_PASSWORD } from './testContext';

const TEST_COMPONENTS = {
  Gradient: props => <View testID="gradient" {...props} />,
  PdfViewer: props => <View testID="pdf-viewer" {...props} />,
  QrScanner: props => <View testID="qr-scanner" {...props} />,
  captureView: async () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
};

export function renderApp(services) {
  return render(<App services={services} components={TEST_COMPONENTS} />);
}

/** Waits for the element with the accessible `name`, a string or a pattern, and presses it. */
export async function pressElement(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressElement('button', name);
}

/** Replaces the text of the field with the given label. */
export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Starts the app on the vault of `context`, from `createTestContext`, and unlocks it. */
export async function renderUnlockedApp(context) {
  const result = renderApp(context);
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Unlock');
  await screen.findByRole('tab', { name: 'Accounts' });
  return result;
}

export async function openMoreItem(context, title) {
  await renderUnlockedApp(context);
  await pressElement('tab', 'More');
  await pressButton(title);
}
