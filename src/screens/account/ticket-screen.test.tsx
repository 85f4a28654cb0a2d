import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildTicket } from '@test/builders/ticket';
import { buildUser } from '@test/builders/user';
import { renderScreen } from '@test/render';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TicketScreen } from './ticket-screen';

const repliesUrl = '/support/tickets/ticket-1/replies';

async function renderTicket({ ticket = buildTicket(), isOnline = true } = {}) {
  const replies = [{ id: 'a', isFromStaff: true, text: 'Next week', createdAt: ticket.updatedAt }];
  apiMock.onGet('/support/tickets/ticket-1').reply(200, { ticket, replies });
  renderScreen(TicketScreen, { params: { ticketId: ticket.id }, user: buildUser(), isOnline });
  await screen.findByText(ticket.text);
}

async function sendReply(text: string) {
  fireEvent.changeText(screen.getByLabelText('Write a reply'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('attributes a staff reply to support', async () => {
  await renderTicket();

  expect(screen.getByLabelText('Areesh support: Next week')).toBeVisible();
});

test('sends a reply and clears the input', async () => {
  apiMock.onPost(repliesUrl).reply(200, {});
  await renderTicket();

  await sendReply(' Thank you ');

  await waitFor(() => expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(''));
  expect(getRequestBodies('post', repliesUrl)).toEqual([
    { text: 'Thank you', clientId: expect.any(String) },
  ]);
});

test('keeps a refused reply and shows the reason', async () => {
  apiMock.onPost(repliesUrl).reply(409, { code: 'too_many_replies', message: 'Open a new one.' });
  await renderTicket();

  await sendReply('Thank you');

  expect(await screen.findByText('Open a new one.')).toBeVisible();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Thank you');
});

test('disables Send offline', async () => {
  await renderTicket({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('offers a new ticket instead of a reply when the ticket is closed', async () => {
  await renderTicket({ ticket: buildTicket({ status: 'closed' }) });

  expect(screen.getByRole('button', { name: 'New ticket' })).toBeVisible();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});
