import { apiMock } from '@test/api-mock';
import { BOOKING_TIME, mockProperty, PROPERTY_PATH } from '@test/booking-api-mock';
import { STAY_DATES } from '@test/builders/booking';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { PropertyDetailScreen } from './property-detail-screen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const propertyId = 'property-1';

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TIME });
  mockProperty();
});

async function renderDetail(options: Parameters<typeof renderScreen>[1] = {}) {
  const context = renderScreen(PropertyDetailScreen, {
    ...options,
    params: { propertyId, ...options.params },
  });
  await screen.findByLabelText('Clear dates');
  return context;
}

test.each([
  { description: 'an unknown id', status: 404, fields: undefined },
  { description: 'a malformed id', status: 422, fields: [{ field: 'id' }] },
])('$description shows that the listing is unavailable', async ({ status, fields }) => {
  apiMock.onGet(PROPERTY_PATH).reply(status, { code: 'error', message: 'Refused', fields });

  renderScreen(PropertyDetailScreen, { params: { propertyId } });

  expect(await screen.findByRole('heading', { name: 'Listing unavailable' })).toBeOnTheScreen();
});

test('a server error offers a retry that loads the listing', async () => {
  apiMock.onGet(PROPERTY_PATH).reply(500);
  renderScreen(PropertyDetailScreen, { params: { propertyId } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockProperty();

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Clear dates')).toBeOnTheScreen();
});

test('searched dates and guests carry into the booking form', async () => {
  await renderDetail({ params: { ...STAY_DATES, guests: 6 } });

  fireEvent.press(screen.getByLabelText('Book'));

  expect(getCurrentRoute()).toEqual({
    name: 'Booking',
    params: { propertyId, ...STAY_DATES, guests: 6, stayType: 'overnight' },
  });
});

test("picking dates shows the server's total", async () => {
  await renderDetail();

  fireEvent.press(screen.getByLabelText('Thursday 15 April 2027'));
  fireEvent.press(screen.getByLabelText('Saturday 17 April 2027'));

  expect(await screen.findByText('OMR 105.000')).toBeOnTheScreen();
});

test('the calendar shows day-use prices for day use', async () => {
  mockProperty(
    { dayUse: { priceWeekday: 25_000, priceWeekend: 25_000, endTime: '22:00' } },
    { unavailableDates: [], prices: [{ date: '2027-04-15', price: 40_000, dayUsePrice: 25_000 }] },
  );

  await renderDetail({ params: { stayType: 'day_use' } });

  expect(screen.getByLabelText('Thursday 15 April 2027 · OMR 25')).toBeOnTheScreen();
});

test('a check-in date with a minimum stay states it', async () => {
  mockProperty(
    {},
    { unavailableDates: [], prices: [{ date: '2027-04-15', price: 90_000, minimumNights: 3 }] },
  );

  await renderDetail({ params: { startDate: '2027-04-15' } });

  expect(screen.getByText('Minimum stay: 3 nights')).toBeOnTheScreen();
});

test.each([
  { isLicenceVerified: true, expectedBadgeCount: 1 },
  { isLicenceVerified: false, expectedBadgeCount: 0 },
])(
  'isLicenceVerified $isLicenceVerified shows $expectedBadgeCount badge',
  async ({ isLicenceVerified, expectedBadgeCount }) => {
    mockProperty({ licenceNumber: 'L-1', isLicenceVerified });

    await renderDetail();

    expect(screen.queryAllByText('Licence verified')).toHaveLength(expectedBadgeCount);
  },
);

test('English falls back to the Arabic description', async () => {
  mockProperty({ description: 'استراحة هادئة', descriptionEn: '' });

  await renderDetail();

  expect(screen.getByText('استراحة هادئة')).toBeOnTheScreen();
});

test('a long description expands', async () => {
  mockProperty({ descriptionEn: `${'A shaded garden. '.repeat(20)}The end.` });
  await renderDetail();
  expect(screen.queryByText(/The end/)).not.toBeOnTheScreen();

  fireEvent.press(screen.getByText('Read more'));

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

test('sharing sends the name and link', async () => {
  const { services } = await renderDetail();

  fireEvent.press(screen.getByLabelText('Share'));
  await fireEventAsync.press(screen.getByText('Send to family and friends'));

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    'Al Hajar Rest House on Areesh\nhttps://areesh.test/p/property-1',
  );
});

test('a share sheet that fails to open is reported', async () => {
  const { services } = await renderDetail();
  services.shareSheet.shareText.mockRejectedValue(new Error('No activity handles the intent'));

  fireEvent.press(screen.getByLabelText('Share'));
  fireEvent.press(screen.getByText('Send to family and friends'));

  expect(await screen.findByText("We couldn't share the link.")).toBeOnTheScreen();
});

test('a map that failed to load mounts again on retry', async () => {
  await renderDetail();
  fireEvent(screen.getByTestId('map'), 'error');

  fireEvent.press(screen.getByLabelText('Retry'));

  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('the link can be copied', async () => {
  await renderDetail();

  fireEvent.press(screen.getByLabelText('Share'));
  fireEvent.press(screen.getByText('Copy link'));

  await screen.findByText('Link copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('https://areesh.test/p/property-1');
});

test('chat opens after sign-in', async () => {
  apiMock.onPost('/conversations', { propertyId }).reply(200, { id: 'conversation-1' });
  const { completeSignIn } = await renderDetail();

  fireEvent.press(screen.getByLabelText('Chat'));
  await completeSignIn();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Conversation',
      params: { conversationId: 'conversation-1' },
    }),
  );
});

test('chat is disabled offline', async () => {
  await renderDetail({ isOnline: false });

  expect(screen.getByLabelText('Chat')).toBeDisabled();
});

test('reporting opens a complaint about the listing', async () => {
  await renderDetail({ user: buildUser() });

  fireEvent.press(screen.getByLabelText('Report this listing'));

  expect(getCurrentRoute()).toEqual({
    name: 'NewTicket',
    params: { category: 'complaint', propertyId },
  });
});

test('an owner cannot book, chat with or report their own listing', async () => {
  await renderDetail({ user: buildUser({ id: 'owner-1' }) });

  expect(screen.queryAllByLabelText(/^(Book|Chat|Report this listing)$/)).toHaveLength(0);
});
