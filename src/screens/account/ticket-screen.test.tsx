import { apiMock, getRequestBodies } from '@test/api-mock';
import { buildTicket } from '@test/builders/ticket';
import { buildUser } from '@test/builders/user';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Ticket } from '@/store/api';

import { TicketScreen } from './ticket-screen';

const repliesUrl = '/support/tickets/ticket-1/replies';

function mockThread(ticket: Ticket) {
  const replies = [{ id: 'a', isFromStaff: true, text: 'Next week', createdAt: ticket.updatedAt }];
  apiMock.onGet('/support/tickets/ticket-1').reply(200, { ticket, replies });
}

async function renderTicket({ ticket = buildTicket(), isOnline = true } = {}) {
  mockThread(ticket);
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

test('moves a reply to a new ticket if the ticket was closed meanwhile', async () => {
  await renderTicket();
  apiMock.onPost(repliesUrl).reply(409, { code: 'ticket_closed', message: 'It is closed.' });
  mockThread(buildTicket({ status: 'closed' }));
  await sendReply('One more question');

  await userEvent.press(await screen.findByRole('button', { name: 'New ticket' }));

  expect(getCurrentRoute()).toEqual({ name: 'NewTicket', params: { text: 'One more question' } });
});
