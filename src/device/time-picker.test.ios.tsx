import DateTimePicker from '@react-native-community/datetimepicker';
import { renderWithProviders } from '@test/render';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { TimePicker } from './time-picker';

function renderPicker() {
  const onConfirm = jest.fn();
  renderWithProviders(
    <TimePicker isOpen title="Check-in" value="14:00" onConfirm={onConfirm} onClose={jest.fn()} />,
  );
  return { onConfirm };
}

test('confirms the initial time if the wheel is not turned', async () => {
  const { onConfirm } = renderPicker();

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('14:00');
});

test("confirms the wheel's time", async () => {
  const { onConfirm } = renderPicker();
  const wheel = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(wheel, 'valueChange', {}, new Date('2000-01-01T09:05:00Z'));

  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('09:05');
});
