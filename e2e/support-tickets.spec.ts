import type { TicketList } from '@/store/api';

import { test } from './support/booking-fixtures';
import { getBubble } from './support/chat';
import { expect } from './support/fixtures';
import { sendStaffRequest } from './support/staff';

test('a guest opens a ticket about a booking and follows it until it is closed', async ({
  api,
  app,
  guest,
  owner,
  t,
}) => {
  const property = await api.publishProperty(owner);
  const booking = await api.createConfirmedBooking(guest, property.id);
  await app.launch({ session: guest, route: ['Tabs', { screen: 'Account' }] });

  await app.getText(t('account:help.support')).click();
  await app.getButton(t('support:newTicket')).click();
  await app.page.getByRole('radio', { name: t('support:category.payment_technical') }).click();
  await app.getTextField(t('support:form.text')).fill('Can I have a receipt for this booking?');
  await app.getButton(t('support:form.booking')).click();
  await app.page.getByRole('radio', { name: booking.property.nameEn }).click();
  await app.getButton(t('support:form.submit')).click();
  await expect(app.getText(t('support:thread.awaitingAnswer'))).toBeVisible();

  const options = { session: guest };
  const [ticket] = (await api.sendRequest<TicketList>('GET', '/v1/support/tickets', options)).items;
  expect(ticket).toMatchObject({ category: 'payment_technical', bookingRef: booking.ref });

  await sendStaffRequest(api, `/tickets/${ticket?.id}/replies`, { text: 'We have texted it.' });
  await expect(getBubble(app, 'We have texted it.')).toBeVisible();

  await app.getTextField(t('support:thread.reply')).fill('Thank you');
  await app.getButton(t('chat:composer.send')).click();
  await expect(getBubble(app, 'Thank you')).toBeVisible();

  await sendStaffRequest(api, `/tickets/${ticket?.id}/close`);
  await app.getButton(t('actions.back')).click();
  await app.getText(t('support:category.payment_technical')).click();
  await expect(app.getText(t('support:thread.closed'))).toBeVisible();
});
