import { buildCalendarBooking } from '@test/builders/owner';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { OccupancyBar } from './occupancy-bar';

/** Returns the label of a bar from 2027-04-15 to `toDate`, then its invisible copy, if any. */
function renderBar(toDate: string) {
  const booking = buildCalendarBooking({ fromDate: '2027-04-15', toDate });
  render(<OccupancyBar occupancy={{ ...booking, kind: 'confirmed' }} date="2027-04-15" />);
  return screen.getAllByText(/./, { includeHiddenElements: true });
}

test('a bar of two cells shows the first name', () => {
  const [label] = renderBar('2027-04-16');

  expect(label).toHaveTextContent('Maryam');
});

test.each([
  { nameLayout: 'fits on one line', height: 18, expectedText: 'Maryam' },
  { nameLayout: 'wraps', height: 36, expectedText: 'M.H' },
])(
  'a bar of one cell shows $expectedText if the first name $nameLayout',
  ({ height, expectedText }) => {
    const [label, invisibleCopy] = renderBar('2027-04-15');

    fireEvent(invisibleCopy, 'layout', { nativeEvent: { layout: { height } } });

    expect(label).toHaveTextContent(expectedText);
  },
);
