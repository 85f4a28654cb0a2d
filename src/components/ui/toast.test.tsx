import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { showToast, ToastHost } from './toast';

test('announces its message to screen readers', () => {
  render(<ToastHost />);

  act(() => showToast('Link copied'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});

test('does not slide with reduced motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);

  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.animationConfig).toMatchObject({ duration: 0 });
});
