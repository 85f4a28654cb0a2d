import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './field-error';

jest.useFakeTimers();
const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

test('queues an announcement when an error appears', () => {
  render(<FieldError />);

  screen.rerender(<FieldError message="Enter your name" />);
  jest.runOnlyPendingTimers();

  expect(announceMessage.mock.calls).toEqual([['Enter your name', { queue: true }]]);
});

test('announces only the last of rapidly changing messages', () => {
  render(<FieldError message="2002 characters" />);

  screen.rerender(<FieldError message="2001 characters" />);
  jest.runOnlyPendingTimers();

  expect(announceMessage.mock.calls).toEqual([['2001 characters', expect.anything()]]);
});
