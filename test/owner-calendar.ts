import { fireEventAsync, screen } from '@testing-library/react-native';

import { OwnerCalendarScreen } from '@/screens/owner/owner-calendar-screen';
import type { OwnerCalendar } from '@/store/api';

import { apiMock } from './api-mock';
import { buildOwnerCalendar, buildOwnerProperty } from './builders/owner';
import { buildUser } from './builders/user';
import { renderScreen } from './render';

/** Opens the calendar of the first of `properties` on Thursday 8 April 2027. */
export async function openCalendar(
  calendar: Partial<OwnerCalendar> = {},
  properties = [buildOwnerProperty()],
) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-04-08T06:00:00Z'));
  apiMock.onGet('/owner/properties').reply(200, { items: properties });
  apiMock.onGet('/owner/properties/property-1/calendar').reply(200, buildOwnerCalendar(calendar));
  const view = renderScreen(OwnerCalendarScreen, { user: buildUser() });
  await screen.findByText('Seasonal prices');
  return view;
}

/** `dayAndMonth` is, for example, "15 April". */
export function getDateCell(dayAndMonth: string) {
  return screen.getByLabelText(new RegExp(` ${dayAndMonth} 2027`));
}

export async function pressDates(...daysAndMonths: string[]): Promise<void> {
  for (const dayAndMonth of daysAndMonths) {
    await fireEventAsync.press(getDateCell(dayAndMonth));
  }
}
