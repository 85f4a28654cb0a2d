import { randomUUID } from 'node:crypto';

import type { TicketInput, TicketThread } from '@/store/api';

import type { Route } from '../support/app-driver';
import { test } from '../support/booking-fixtures';
import { getBubble } from '../support/chat';
import { expect } from '../support/fixtures';
import { setAirplaneMode } from '../support/network';
import { sendStaffRequest } from '../support/staff';
import { captureScreen } from './capture';
import { captureSheet } from './capture-sheet';
import { captureOffline, captureQueryStates } from './capture-states';

const TEXTS = {
  en: {
    question: "My card was charged, but I need a receipt with my company's name. Can you send one?",
    answer: 'Of course. Tell us the name as it should appear, and we will send it today.',
    suggestion: 'Please add a filter for places with a heated pool.',
    review: {
      authorName: 'Ahmed',
      text: 'The beach was crowded, and the chalet was much further from the sea than the photos suggest.',
    },
    report: 'This review is about another place.',
  },
  ar: {
    question: 'خُصم المبلغ من بطاقتي، وأحتاج إلى إيصال باسم شركتي. هل يمكنكم إرساله؟',
    answer: 'بكل سرور. اكتبي لنا الاسم كما تريدينه وسنرسله اليوم.',
    suggestion: 'أرجو إضافة خيار للبحث عن الأماكن التي فيها مسبح مُدفّأ.',
    review: {
      authorName: 'أحمد',
      text: 'كان الشاطئ مزدحمًا، والشاليه أبعد عن البحر بكثير مما يبدو في الصور.',
    },
    report: 'هذا التقييم يتحدث عن مكان آخر.',
  },
};

test('tickets', async ({ api, app, guest, language, owner, t }) => {
  async function createTicket(body: TicketInput): Promise<string> {
    const options = { session: guest, body };
    return (await api.sendRequest<TicketThread>('POST', '/v1/support/tickets', options)).ticket.id;
  }
  const { answer, question, suggestion } = TEXTS[language];
  const property = await api.publishProperty(owner);
  const { id: bookingId } = await api.createConfirmedBooking(guest, property.id);
  const closedId = await createTicket({ category: 'suggestion', text: suggestion });
  await sendStaffRequest(api, `/tickets/${closedId}/close`);
  const openId = await createTicket({ category: 'payment_technical', text: question, bookingId });

  await app.launch({ session: guest, route: ['Support'] });
  await app.getText(question).click();
  await expect(getBubble(app, question)).toBeVisible();
  await captureScreen(app, 'ticket-open');

  await sendStaffRequest(api, `/tickets/${openId}/replies`, { text: answer });
  await expect(getBubble(app, answer)).toBeVisible();
  await captureScreen(app, 'ticket-answered');
  await captureOffline(app, 'ticket-offline-cached');

  await app.getButton(t('actions.back')).click();
  await captureScreen(app, 'support');
  await captureOffline(app, 'support-offline-cached');

  await app.getText(suggestion).click();
  await expect(getBubble(app, suggestion)).toBeVisible();
  await captureScreen(app, 'ticket-closed');
});

test('new ticket', async ({ api, app, format, guest, owner, t }) => {
  const property = await api.publishProperty(owner);
  await api.createConfirmedBooking(guest, property.id);
  const bookingOption = app.page.getByRole('radio', { name: format.formatName(property) });
  await app.launch({ session: guest, route: ['NewTicket', { propertyId: property.id }] });
  await expect(app.getText(t('support:report.privacy'))).toBeVisible();
  await captureScreen(app, 'new-ticket-report');

  await app.getButton(t('actions.back')).click();
  await app.navigate('NewTicket');
  await captureScreen(app, 'new-ticket');

  await app.getButton(t('support:form.booking')).click();
  await expect(bookingOption).toBeVisible();
  await captureScreen(app, 'new-ticket-bookings');

  await bookingOption.click();
  await app.getButton(t('support:form.submit')).click();
  await captureScreen(app, 'new-ticket-invalid');

  await setAirplaneMode(app, true);
  await app.getText(t('support:form.offline')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'new-ticket-offline');
});

test('booking sheet states', async ({ app, guest, t }) => {
  async function openScreen(): Promise<void> {
    await app.launch({ session: guest, route: ['NewTicket'] });
    await app.getButton(t('support:form.booking')).click();
  }
  await openScreen();
  await expect(app.getText(t('support:form.noBooking'))).toBeInViewport();
  await captureScreen(app, 'new-ticket-bookings-empty');

  await captureQueryStates(app, 'new-ticket-bookings', { pathPattern: /^\/bookings$/, openScreen });
});

test('a review report', async ({ app, guest, language, t }) => {
  const review = {
    ...TEXTS[language].review,
    id: randomUUID(),
    stars: 2,
    createdAt: '2026-12-12T08:00:00Z',
  };
  await app.launch({ session: guest, route: ['NewTicket', { review }] });
  await app.getTextField(t('support:report.review.text')).fill(TEXTS[language].report);
  await captureScreen(app, 'new-ticket-review-report');

  await app.getButton(t('actions.back')).click();
  await captureSheet(app, 'new-ticket-discard-sheet');
});

test('support states', async ({ app, guest, t }) => {
  const openScreen = (): Promise<void> => app.launch({ session: guest, route: ['Support'] });
  await openScreen();
  await expect(app.getHeading(t('support:empty.title'))).toBeVisible();
  await captureScreen(app, 'support-empty');

  await captureQueryStates(app, 'support', { pathPattern: /^\/support/, openScreen });
});

test('ticket states', async ({ app, guest, t }) => {
  const route: Route = ['Ticket', { ticketId: randomUUID() }];
  const openScreen = (): Promise<void> => app.launch({ session: guest, route });
  await openScreen();
  await expect(app.getHeading(t('support:notFound.title'))).toBeVisible();
  await captureScreen(app, 'ticket-not-found');

  await captureQueryStates(app, 'ticket', { pathPattern: /^\/support/, openScreen });
});
