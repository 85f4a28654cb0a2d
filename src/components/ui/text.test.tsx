import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { typography } from '@/constants/theme';

import { Text } from './text';

const VARIANTS = Object.keys(typography) as (keyof typeof typography)[];

test.each(VARIANTS)(
  'an Arabic %s line is tall enough for the dots below its letters',
  (variant) => {
    render(<Text variant={variant}>علي</Text>);

    const { fontSize, lineHeight } = StyleSheet.flatten(screen.getByText('علي').props.style);

    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.58);
  },
);

test('an English line keeps the height of its variant', () => {
  render(<Text>Ali</Text>);

  expect(screen.getByText('Ali')).toHaveStyle({ lineHeight: typography.body.lineHeight });
});
