import { apiMock, getRequestBodies } from '@test/api-mock';
import { BOOKING_PATH, mockBooking } from '@test/booking-api-mock';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderScreen } from '@test/render';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/store/api';

import { ReviewFormScreen } from './review-form-screen';

const REVIEW_PATH = `${BOOKING_PATH}/review`;
const VALID_TEXT = 'A lovely, quiet garden.';

jest.useFakeTimers();

beforeEach(() => {
  mockBooking({
    status: 'completed',
    allowedActions: ['review'],
    reviewDeadline: '2027-05-17T07:00:00Z',
  });
  apiMock.onPost(REVIEW_PATH).reply(200, {});
});

function renderForm() {
  return renderScreen(ReviewFormScreen, { user: buildUser(), params: { bookingId: 'booking-1' } });
}

async function submitReview(text: string, stars?: number) {
  renderForm();
  fireEvent.changeText(await screen.findByLabelText('Your review'), text);
  if (stars) {
    fireEvent.press(screen.getByRole('radio', { name: `${stars} out of 5 stars` }));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Submit review' }));
}

test.each([
  { description: '10 Arabic letters', text: 'ج'.repeat(10) },
  { description: '1,000 emoji', text: '🌴'.repeat(1000) },
])('a review of $description is sent', async ({ text }) => {
  await submitReview(text, 4);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(getRequestBodies('post', REVIEW_PATH)).toEqual([{ stars: 4, text }]);
});

test.each([
  { text: VALID_TEXT, stars: undefined, expectedError: 'Choose from 1 to 5 stars' },
  { text: ' 123456789 ', stars: 4, expectedError: 'Write at least 10 characters' },
  { text: 'a'.repeat(1001), stars: 4, expectedError: 'Keep it to 1000 characters' },
])('invalid input gets "$expectedError"', async ({ text, stars, expectedError }) => {
  await submitReview(text, stars);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('a failed submission keeps the text', async () => {
  apiMock.onPost(REVIEW_PATH).reply(500);

  await submitReview(VALID_TEXT, 4);

  await screen.findByText(/^Something went wrong/);
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(VALID_TEXT);
});

test('typed text is discarded after a confirmation', async () => {
  renderForm();
  fireEvent.changeText(await screen.findByLabelText('Your review'), VALID_TEXT);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a reviewed booking has no form', async () => {
  mockBooking({ status: 'completed', review: { stars: 4, text: VALID_TEXT } });

  renderForm();

  expect(await screen.findByText("You've already reviewed this stay")).toBeOnTheScreen();
});

test('a booking that was cached before check-out is not refused while it reloads', async () => {
  mockBooking({ status: 'confirmed' });
  const { store } = renderForm();
  await screen.findByText("This stay can't be reviewed");
  apiMock.onGet(BOOKING_PATH).reply(createDeferredReply().handler);

  await act(async () => store.dispatch(api.util.invalidateTags(['Booking'])));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
