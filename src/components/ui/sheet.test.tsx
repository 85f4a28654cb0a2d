import { renderWithProviders } from '@test/render';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { navigationRef } from '@/navigation/navigators';

import { Sheet } from './sheet';
import { Text } from './text';

const onClose = jest.fn();
const backListeners = new Set<(event: never) => unknown>();

function buildSheet(isOpen: boolean) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Sort by">
      <Text>Newest</Text>
    </Sheet>
  );
}

function renderOpenSheet() {
  renderWithProviders(buildSheet(false));
  screen.rerender(buildSheet(true));
}

/** Android calls the listeners in reverse order until one returns true. */
function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener(undefined as never)));
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

describe('Sheet', () => {
  it('shows its content when it opens', () => {
    renderOpenSheet();

    expect(screen.getByText('Newest')).toBeOnTheScreen();
  });

  it('closes on the hardware back button', () => {
    renderOpenSheet();

    pressHardwareBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('leaves the hardware back button to a screen that covers it', () => {
    renderOpenSheet();
    act(() => navigationRef.navigate('SignIn'));

    pressHardwareBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('does not call onClose when its owner closes it', () => {
    renderOpenSheet();

    screen.rerender(buildSheet(false));

    expect(onClose).not.toHaveBeenCalled();
  });
});
