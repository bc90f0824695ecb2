import { render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { mockBackButton } from '../../../test/helpers/backButton';
import { Sheet } from './Sheet';
import { SheetQueue } from './SheetQueue';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: key => key }) }));

function Wrapper({ children }) {
  return (
    <GestureHandlerRootView>
      <SheetQueue>{children}</SheetQueue>
    </GestureHandlerRootView>
  );
}

function MenuAndPrompt({ isMenuVisible }) {
  return (
    <>
      <Sheet title="Menu" isVisible={isMenuVisible} onClose={jest.fn()} />
      <Sheet title="Prompt" isAtRoot isVisible onClose={jest.fn()} />
    </>
  );
}

describe('Sheet', () => {
  it('stays hidden while another sheet is open', async () => {
    render(<MenuAndPrompt isMenuVisible />, { wrapper: Wrapper });

    await screen.findByText('Menu');
    expect(screen.queryByText('Prompt', { includeHiddenElements: true })).toBeNull();
  });

  it('opens once the other sheet has closed', async () => {
    render(<MenuAndPrompt isMenuVisible />, { wrapper: Wrapper });
    await screen.findByText('Menu');

    screen.rerender(<MenuAndPrompt isMenuVisible={false} />);

    expect(await screen.findByText('Prompt')).toBeOnTheScreen();
  });

  it('opens above the sheet that contains it', async () => {
    render(
      <Sheet isVisible onClose={jest.fn()}>
        <Sheet title="Recipients" isVisible onClose={jest.fn()} />
      </Sheet>,
      { wrapper: Wrapper },
    );

    expect(await screen.findByText('Recipients')).toBeOnTheScreen();
  });

  it.each([
    { isDismissible: true, closeCount: 1 },
    { isDismissible: false, closeCount: 0 },
  ])(
    'consumes the back button at the root with isDismissible $isDismissible',
    async ({ isDismissible, closeCount }) => {
      const pressBackButton = mockBackButton();
      const onClose = jest.fn();
      render(
        <Sheet title="Prompt" isAtRoot isVisible isDismissible={isDismissible} onClose={onClose} />,
        { wrapper: Wrapper },
      );
      await screen.findByText('Prompt');

      expect(await pressBackButton()).toBe(true);
      expect(onClose).toHaveBeenCalledTimes(closeCount);
    },
  );
});
