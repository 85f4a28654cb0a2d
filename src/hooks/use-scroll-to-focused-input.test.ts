import { renderHook } from '@testing-library/react-native';
import { type HostInstance, Keyboard, TextInput, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useScrollToFocusedInput } from './use-scroll-to-focused-input';

const scrollTo = jest.fn();

function renderWithInputAt(y: number) {
  const input: Partial<HostInstance> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, y, 320, 52),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  const { result } = renderHook(() =>
    useScrollToFocusedInput({ current: { scrollTo } }, { current: {} as View }),
  );
  return { handleLayout: result.current };
}

test('scrolls to the label of the focused input when the keyboard opens', () => {
  renderWithInputAt(400);
  const emitKeyboardDidShow = (KeyboardEvents.addListener as jest.Mock).mock.lastCall[1];

  emitKeyboardDidShow();

  expect(scrollTo).toHaveBeenCalledWith({ y: 368 });
});

test.each([
  { isKeyboardVisible: true, expectedCallCount: 1 },
  { isKeyboardVisible: false, expectedCallCount: 0 },
])(
  'scrolls after a layout only with a keyboard: %j',
  ({ isKeyboardVisible, expectedCallCount }) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

    renderWithInputAt(400).handleLayout();

    expect(scrollTo).toHaveBeenCalledTimes(expectedCallCount);
  },
);
