import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ComponentProps, useState } from 'react';

import type { DateSelection } from '@/utils/date-selection';

import { DateRangeCalendar } from './date-range-calendar';

// A stay from 15 to 18 April occupies these nights.
const bookedNights = ['2027-04-15', '2027-04-16', '2027-04-17'];

function renderCalendar(props: Partial<ComponentProps<typeof DateRangeCalendar>> = {}) {
  const onChange = jest.fn();
  function ControlledCalendar() {
    const [selection, setSelection] = useState<DateSelection>(props.selection ?? {});
    return (
      <DateRangeCalendar
        today="2027-04-10"
        unavailableDates={bookedNights}
        {...props}
        selection={selection}
        onChange={onChange.mockImplementation(setSelection)}
      />
    );
  }
  render(<ControlledCalendar />);
  return onChange;
}

function getDay(dayOfMonth: number) {
  return screen.getByLabelText(new RegExp(` ${dayOfMonth} April`));
}

function pressDays(...days: number[]) {
  days.forEach((day) => fireEvent.press(getDay(day)));
}

describe('DateRangeCalendar', () => {
  it.each([
    [12, 15],
    [18, 19],
  ])('selects %i to %i April, adjacent to a booking', (startDay, endDay) => {
    const onChange = renderCalendar();

    pressDays(startDay, endDay);

    expect(onChange).toHaveBeenLastCalledWith({
      startDate: `2027-04-${startDay}`,
      endDate: `2027-04-${endDay}`,
    });
  });

  it('disables a check-out date inside a booking', () => {
    renderCalendar();

    pressDays(14);

    expect(getDay(16)).toBeDisabled();
  });

  it('starts a new range instead of spanning a booking', () => {
    const onChange = renderCalendar();

    pressDays(14, 19);

    expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-04-19', endDate: undefined });
  });

  it.each([
    ['past', 9],
    ['booked', 15],
  ])('disables a %s date as check-in', (_reason, day) => {
    renderCalendar();

    expect(getDay(day)).toBeDisabled();
  });

  it('ends at 365 days from today', () => {
    renderCalendar({ selection: { startDate: '2028-04-05' } });

    expect(getDay(9)).toBeEnabled();
    expect(getDay(10)).toBeDisabled();
  });

  it('selects one date in single mode', () => {
    const onChange = renderCalendar({ mode: 'single' });

    pressDays(12, 20);

    expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-04-20', endDate: '2027-04-20' });
  });

  it('selects a range across two months', () => {
    const onChange = renderCalendar();

    pressDays(29);
    fireEvent.press(screen.getByLabelText('Next month'));
    fireEvent.press(screen.getByLabelText('Sunday 2 May 2027'));

    expect(onChange).toHaveBeenLastCalledWith({ startDate: '2027-04-29', endDate: '2027-05-02' });
  });

  it('announces the price of a date', () => {
    renderCalendar({ prices: { '2027-04-23': 60_000 } });

    expect(getDay(23)).toHaveAccessibleName('Friday 23 April 2027 · OMR 60');
  });
});
