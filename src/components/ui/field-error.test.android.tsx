import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './field-error';

jest.useFakeTimers();

test('does not duplicate the announcement of its live region', () => {
  render(<FieldError message="Enter your name" />);

  jest.runOnlyPendingTimers();

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
