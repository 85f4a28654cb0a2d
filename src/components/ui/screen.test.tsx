import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { ActionBar } from './action-bar';
import { Screen } from './screen';
import { Text } from './text';

const insets = { top: 59, bottom: 34, left: 0, right: 0 };
const content = <Text>Content</Text>;

function getScrollViewProps() {
  return screen.UNSAFE_getByType(ScrollView).props;
}

function getContentBottomPadding() {
  return StyleSheet.flatten(getScrollViewProps().contentContainerStyle).paddingBottom;
}

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(insets);
});

describe('safe areas', () => {
  it('starts a screen below the status bar', () => {
    render(<Screen>{content}</Screen>);

    expect(screen.root).toHaveStyle({ paddingTop: insets.top });
  });

  it('ends the content above the home indicator', () => {
    render(<Screen>{content}</Screen>);

    expect(getContentBottomPadding()).toBeGreaterThan(insets.bottom);
  });

  it('ends the content of a tab above the tab bar', () => {
    render(
      <BottomTabBarHeightContext value={0}>
        <Screen>{content}</Screen>
      </BottomTabBarHeightContext>,
    );

    expect(getContentBottomPadding()).toBeGreaterThan(insets.bottom + sizes.tabBar);
  });

  it('keeps the buttons of an action bar above the home indicator', () => {
    render(<ActionBar>{content}</ActionBar>);

    expect(screen.root).toHaveStyle({ paddingBottom: insets.bottom });
  });
});

describe('with the keyboard open', () => {
  beforeEach(() => {
    render(<Screen footer={<Text>Save</Text>}>{content}</Screen>);
  });

  it('scrolls the focused field above the footer', () => {
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 98 } } });

    expect(getScrollViewProps().bottomOffset).toBeGreaterThan(98);
  });

  it("moves the footer's padding for the home indicator behind the keyboard", () => {
    const [stickyView] = screen.UNSAFE_root.findAll(({ props }) => 'offset' in props);

    expect(stickyView?.props.offset).toEqual({ opened: insets.bottom - spacing.md });
  });

  it('delivers the first tap to a button', () => {
    expect(getScrollViewProps().keyboardShouldPersistTaps).toBe('handled');
  });
});
