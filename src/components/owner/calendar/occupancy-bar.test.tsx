import { buildCalendarBooking } from '@test/builders/owner';
import { render, screen } from '@testing-library/react-native';

import { OccupancyBar } from './occupancy-bar';

test.each([
  { toDate: '2027-04-15', expectedText: 'M.H' },
  { toDate: '2027-04-16', expectedText: 'Maryam' },
])('a bar from 2027-04-15 to $toDate shows $expectedText', ({ toDate, expectedText }) => {
  const booking = buildCalendarBooking({ fromDate: '2027-04-15', toDate });

  render(<OccupancyBar occupancy={{ ...booking, kind: 'confirmed' }} date="2027-04-15" />);

  expect(screen.getByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});
