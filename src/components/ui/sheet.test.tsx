import { pressHardwareBack } from '@test/hardware-back';
import { getCurrentRoute, renderWithProviders } from '@test/render';
import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { navigationRef } from '@/navigation/navigators';

import { Sheet } from './sheet';
import { Text } from './text';

const onClose = jest.fn();
const onInnerClose = jest.fn();

function buildSheet(isOpen: boolean, content: ReactNode = <Text>Newest</Text>) {
  return (
    <Sheet isOpen={isOpen} onClose={() => onClose()} title="Sort by">
      {content}
    </Sheet>
  );
}

function renderOpenSheet() {
  renderWithProviders(buildSheet(false));
  screen.rerender(buildSheet(true));
}

function setInnerSheetOpen(isOpen: boolean) {
  const innerSheet = (
    <Sheet isOpen={isOpen} onClose={onInnerClose} title="Dates">
      <Text>April</Text>
    </Sheet>
  );
  screen.rerender(buildSheet(true, innerSheet));
}

describe('an open sheet', () => {
  it('shows its content', () => {
    renderOpenSheet();

    expect(screen.getByText('Newest')).toBeOnTheScreen();
  });

  it('dismisses the keyboard, which would cover it', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    renderOpenSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('closes on the hardware back button, instead of its screen', () => {
    renderOpenSheet();

    pressHardwareBack();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(getCurrentRoute().name).toBe('Tested');
  });

  it('ignores the hardware back button while another screen covers it', () => {
    renderOpenSheet();
    act(() => navigationRef.navigate('SignIn'));

    pressHardwareBack();

    expect(onClose).not.toHaveBeenCalled();
  });

  it('disables the back swipe of its screen', () => {
    renderOpenSheet();

    expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
  });
});

describe('a sheet that its parent closes', () => {
  beforeEach(() => {
    renderOpenSheet();
    screen.rerender(buildSheet(false));
  });

  it('does not call onClose', () => {
    expect(onClose).not.toHaveBeenCalled();
  });

  it('restores the back swipe', () => {
    expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: true });
  });
});

describe('a sheet above another sheet', () => {
  beforeEach(() => {
    renderOpenSheet();
    setInnerSheetOpen(true);
  });

  it('is the only one that the hardware back button closes', () => {
    pressHardwareBack();

    expect(onInnerClose).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('leaves the back swipe disabled when it closes', () => {
    setInnerSheetOpen(false);

    expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled: false });
  });
});
