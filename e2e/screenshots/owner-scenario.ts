import type { Locale, Session } from '@/store/api';

import type { ApiClient } from '../support/api-client';
import { createCalendarClient } from '../support/owner';
import { OVERSIZED_HALL } from './booking-samples';

const TEXTS = {
  en: {
    pastGuest: 'Hamad Al Siyabi',
    arrivingGuest: 'Khalid Al Rawahi',
    upcomingGuest: 'Aisha Al Lawati',
    payingGuest: 'Yusuf Al Hinai',
    requestingGuest: 'Ahmed Al Balushi',
    phoneGuest: 'Umm Said',
    note: 'Paid OMR 20 by transfer. Asked for the pool to be heated.',
    season: 'School holiday',
  },
  ar: {
    pastGuest: 'حمد السيابي',
    arrivingGuest: 'خالد الرواحي',
    upcomingGuest: 'عائشة اللواتية',
    payingGuest: 'يوسف الهنائي',
    requestingGuest: 'أحمد البلوشي',
    phoneGuest: 'أم سعيد',
    note: 'حوّلت 20 ريالًا عربونًا، وطلبت تدفئة المسبح.',
    season: 'إجازة المدارس',
  },
};

/** Creates an owner on 8 January 2027, whose rest house has a date in every state that month. */
export async function createOwnerScenario(api: ApiClient, locale: Locale): Promise<Session> {
  const texts = TEXTS[locale];
  await api.setClock('2027-01-01T09:00:00+04:00');
  const owner = await api.createUser();
  const mediaIds = await api.uploadPhotos(owner, 6);
  await api.createDraft(owner, { ...OVERSIZED_HALL, mediaIds: [] });
  const farm = await api.publishProperty(owner, {
    type: 'farm',
    nameAr: 'مزرعة الفلج',
    nameEn: 'Al Falaj Farm',
    bookingMode: 'request',
    mediaIds: mediaIds.slice(2, 5).reverse(),
  });
  const restHouse = await api.publishProperty(owner, {
    mediaIds,
    dayUsePriceWeekday: 25_000,
    dayUseEndTime: '22:00',
  });

  async function bookRestHouse(guestName: string, startDate: string, endDate: string) {
    const guest = await api.createUser(guestName);
    await api.createConfirmedBooking(guest, restHouse.id, { startDate, endDate });
  }

  await bookRestHouse(texts.pastGuest, '2027-01-01', '2027-01-03');
  await bookRestHouse(texts.arrivingGuest, '2027-01-08', '2027-01-11');
  await bookRestHouse(texts.upcomingGuest, '2027-01-15', '2027-01-16');
  await api.setClock('2027-01-07T15:00:00+04:00');
  await api.createBooking(await api.createUser(texts.requestingGuest), farm.id);
  await api.setClock('2027-01-08T09:40:00+04:00');
  await api.createBooking(await api.createUser(), farm.id, {
    startDate: '2027-02-12',
    endDate: '2027-02-13',
  });
  await api.createBooking(await api.createUser(texts.payingGuest), restHouse.id, {
    startDate: '2027-01-28',
    endDate: '2027-01-30',
  });

  const phoneBooking = {
    guestName: texts.phoneGuest,
    phone: '92123456',
    amount: 95_000,
    note: texts.note,
  };
  const calendar = createCalendarClient(api, owner, restHouse.id);
  await calendar.blockDates('2027-01-25', '2027-01-26');
  await calendar.createExternalBooking({
    ...phoneBooking,
    fromDate: '2027-01-21',
    toDate: '2027-01-22',
  });
  await calendar.createSeasonalRate({
    label: texts.season,
    fromDate: '2027-01-30',
    toDate: '2027-02-06',
    price: 72_500,
    minimumNights: 2,
  });
  await createCalendarClient(api, owner, farm.id).createExternalBooking({
    ...phoneBooking,
    fromDate: '2027-01-08',
    toDate: '2027-01-08',
  });
  return owner;
}
