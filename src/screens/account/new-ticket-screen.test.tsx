import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildBookingSummary, buildPropertySummary } from '@test/builders/booking';
import { buildTicket } from '@test/builders/ticket';
import { buildUser } from '@test/builders/user';
import { createDeferredReply } from '@test/deferred-reply';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Review, TicketInput } from '@/store/api';

import { NewTicketScreen } from './new-ticket-screen';

const { text } = buildTicket();
const review = {
  id: 'review-1',
  authorName: 'Ahmed',
  stars: 1,
  text: 'The pool was empty.',
  createdAt: '2027-03-01T08:00:00Z',
};

function renderForm(params?: Partial<TicketInput & { review: Review }>, user = buildUser()) {
  apiMock.onPost('/support/tickets').reply(200, { ticket: buildTicket(), replies: [] });
  renderScreen(NewTicketScreen, { params, user });
}

async function submitText(value = text, label = 'Your message') {
  fireEvent.changeText(await screen.findByLabelText(label), value);
  await userEvent.press(screen.getByRole('button', { name: 'Send to support' }));
}

async function waitForInputs(expectedCount: number) {
  await waitFor(() => expect(apiMock.history.post).toHaveLength(expectedCount));
  return getRequestBodies('post', '/support/tickets') as TicketInput[];
}

async function renderAfterTimeout() {
  renderForm();
  apiMock.onPost('/support/tickets').timeout();
  await submitText();
  await screen.findByText('This is taking too long. Please try again.');
}

test('sends the chosen category with the text', async () => {
  renderForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Suggestion' }));

  await submitText();

  expect(await waitForInputs(1)).toEqual([
    { category: 'suggestion', text, clientId: expect.any(String) },
  ]);
});

test('opens the created ticket', async () => {
  renderForm();

  await submitText();

  const expectedRoute = { name: 'Ticket', params: { ticketId: 'ticket-1' } };
  await waitFor(() => expect(getCurrentRoute()).toEqual(expectedRoute));
});

test('does not replace the previous screen if the user went back during the request', async () => {
  const reply = createDeferredReply();
  renderForm();
  apiMock.onPost('/support/tickets').reply(reply.handler);
  await submitText();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await reply.sendReply(200, { ticket: buildTicket(), replies: [] });

  await screen.findByText('Thank you. We have your message.');
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('starts with the text of its route', async () => {
  renderForm({ text });

  expect(await screen.findByLabelText('Your message')).toHaveDisplayValue(text);
});

test.each([
  [9, 'Tell us a little more: at least 10 characters.'],
  [2001, 'Please keep it within 2000 characters.'],
])('refuses text of %d characters', async (length, expectedError) => {
  renderForm();

  await submitText('م'.repeat(length));

  expect(await screen.findByText(expectedError)).toBeVisible();
});

test('says when there is no booking to link', async () => {
  apiMock.onGet('/bookings').reply(200, { items: [] });
  renderForm();

  await userEvent.press(screen.getByRole('button', { name: 'Booking (optional)' }));

  expect(await screen.findByText('You have no bookings yet.')).toBeOnTheScreen();
});

test('lets an owner link a booking of their property', async () => {
  const property = buildPropertySummary({ nameEn: 'Al Falaj Farm' });
  apiMock.onGet('/bookings').reply(200, { items: [buildBookingSummary()] });
  apiMock
    .onGet('/owner/bookings')
    .reply(200, { items: [buildBookingSummary({ id: 'b', property })] });
  renderForm(undefined, buildUser({ isOwner: true }));
  await userEvent.press(screen.getByRole('button', { name: 'Booking (optional)' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Al Falaj Farm' }));

  await submitText();

  expect(await waitForInputs(1)).toMatchObject([{ bookingId: 'b' }]);
});

test.each([
  [{ bookingId: 'a' }, 'Your message'],
  [{ propertyId: 'a' }, 'What is wrong with this listing?'],
])('sends the route parameter %j', async (params, label) => {
  renderForm(params);

  await submitText(text, label);

  expect(await waitForInputs(1)).toMatchObject([params]);
});

test('shows the reported review', async () => {
  renderForm({ review });

  expect(await screen.findByText('Ahmed')).toBeVisible();
  expect(screen.getByText('The pool was empty.')).toBeVisible();
});

test('sends the id of the reported review', async () => {
  renderForm({ review });

  await submitText(text, 'What is wrong with this review?');

  expect(await waitForInputs(1)).toMatchObject([{ reviewId: 'review-1' }]);
});

test('repeats the clientId when a ticket is sent again after a timeout', async () => {
  await renderAfterTimeout();

  await submitText();

  const [firstInput, secondInput] = await waitForInputs(2);
  expect(secondInput).toEqual(firstInput);
});

test('uses a new clientId when the text is edited after a timeout', async () => {
  await renderAfterTimeout();

  await submitText('A different question');

  const [firstInput, secondInput] = await waitForInputs(2);
  expect(secondInput?.clientId).not.toBe(firstInput?.clientId);
});

test('asks before going back discards the text', async () => {
  renderForm();
  fireEvent.changeText(await screen.findByLabelText('Your message'), text);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard what you entered?')).toBeVisible();
});
