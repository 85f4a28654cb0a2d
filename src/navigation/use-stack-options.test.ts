import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useStackOptions } from './use-stack-options';

function getAnimation(name: string, isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  return renderHook(useStackOptions).result.current({ route: { name } }).animation;
}

test('sign-in slides up like a modal', () => {
  expect(getAnimation('SignIn', false)).toBe('slide_from_bottom');
});

test.each(['SignIn', 'Booking'])('%s fades in with reduced motion', (name) => {
  expect(getAnimation(name, true)).toBe('fade');
});
