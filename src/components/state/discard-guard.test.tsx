import { pressHardwareBack } from '@test/hardware-back';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DiscardGuard } from './discard-guard';

const QUESTION = 'Discard what you entered?';

function renderForm(hasUnsavedInput = true) {
  renderWithProviders(
    <>
      <Text>Form</Text>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </>,
  );
}

test('asks after the hardware back button', () => {
  renderForm();

  pressHardwareBack();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('asks after a back swipe, which iOS cancels and reports', () => {
  renderForm();
  const nativeEvent = { dismissCount: 1 };

  fireEvent(screen.getByText('Form'), 'nativeDismissCancelled', { nativeEvent });

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test.each([
  ['Discard', 'Tabs'],
  ['Keep editing', 'Tested'],
])('"%s" ends on the route %s', async (label, expectedRouteName) => {
  renderForm();
  pressHardwareBack();

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('goes back at once without unsaved input', () => {
  renderForm(false);

  pressHardwareBack();

  expect(getCurrentRoute().name).toBe('Tabs');
});
