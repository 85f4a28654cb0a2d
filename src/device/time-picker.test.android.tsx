import { render } from '@testing-library/react-native';

import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
const { DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

const props = { title: 'Check-in', value: '14:00', onConfirm: jest.fn(), onClose: jest.fn() };

function openDialog() {
  render(<TimePicker {...props} isOpen />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('does not reopen the dialog on a re-render', () => {
  const { rerender } = render(<TimePicker {...props} isOpen />);

  rerender(<TimePicker {...props} isOpen onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("confirms the dialog's time", () => {
  openDialog().onValueChange({}, new Date('2000-01-01T09:05:00Z'));

  expect(props.onConfirm).toHaveBeenCalledWith('09:05');
});

test('closes without a time when the dialog is dismissed', () => {
  openDialog().onDismiss();

  expect(props.onClose).toHaveBeenCalled();
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('closes when the dialog fails to open', () => {
  openDialog().onError(new Error('E_NO_ACTIVITY'));

  expect(props.onClose).toHaveBeenCalled();
});
