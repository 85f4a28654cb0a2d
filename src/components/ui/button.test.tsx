import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

describe('Button', () => {
  it.each([{ isBusy: true }, { disabled: true }])('ignores a press with %j', (props) => {
    const onPress = jest.fn();
    render(<Button label="Pay" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', { name: 'Pay' }));

    expect(onPress).not.toHaveBeenCalled();
  });

  it('reports that it is busy to screen readers', () => {
    render(<Button label="Pay" onPress={jest.fn()} isBusy />);

    expect(screen.getByRole('button', { name: 'Pay' })).toBeBusy();
  });
});
