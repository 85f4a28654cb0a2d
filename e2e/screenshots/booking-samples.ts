import type { Locale, PropertyInput } from '@/store/api';

import type { ApiClient } from '../support/api-client';

export const SAMPLE_TEXTS = {
  en: {
    note: 'We are three families with young children. Could you have the majlis ready before sunset?',
    rules: 'Please keep music low after 11 PM, and watch children near the pool.',
    reviews: [
      ['Ahmed Al Balushi', 'Spotless, quiet and fully private. The children never left the pool.'],
      ['Noor Al Kindi', 'Salim met us with kahwa and dates. The majlis is lovely in the evening.'],
      ['Khalid Al Rawahi', 'Just like the photos. The last stretch of road is unpaved.'],
    ],
  },
  ar: {
    note: 'نحن ثلاث عائلات ومعنا أطفال صغار. هل يمكن تجهيز المجلس قبل المغرب؟',
    rules: 'نرجو خفض الصوت بعد الحادية عشرة ليلًا، والانتباه للأطفال قرب المسبح.',
    reviews: [
      ['أحمد البلوشي', 'مكان نظيف وهادئ وخصوصيته تامة. لم يغادر الأطفال المسبح.'],
      ['نور الكندية', 'استقبلنا سالم بالقهوة والتمر، والجلسة في المجلس مساءً لا تُنسى.'],
      ['خالد الرواحي', 'مطابق للصور تمامًا، لكن آخر الطريق غير معبّد.'],
    ],
  },
} as const;

/** A rest house that uses every optional field. */
export function buildFullListing(language: Locale): PropertyInput {
  return {
    bedroomCount: 3,
    bathroomCount: 2,
    dayUsePriceWeekday: 25_000,
    dayUsePriceWeekend: 35_000,
    dayUseEndTime: '23:00',
    familiesOnly: true,
    securityDeposit: 30_000,
    houseRules: SAMPLE_TEXTS[language].rules,
    licenceNumber: 'L-2027-0415',
  };
}

/** 60-character names and a price of 9,999.999. */
export const OVERSIZED_HALL: PropertyInput = {
  type: 'wedding_hall',
  nameEn: 'Al Bustan Grand Royal Palace Hall for Weddings and Occasions',
  nameAr: 'قاعة قصر البستان الملكية الكبرى للأفراح والمناسبات والاحتفال',
  capacity: 1200,
  priceWeekday: 9_999_999,
  priceWeekend: 9_999_999,
  checkInTime: '17:00',
  checkOutTime: '01:00',
  bookingMode: 'request',
  cancelPolicy: 'strict',
  partiesAllowed: true,
};

/** Completes and reviews one stay for each sample review, which moves the server's clock. */
export async function createReviews(
  api: ApiClient,
  propertyId: string,
  language: Locale,
): Promise<void> {
  for (const [index, [name, text]] of SAMPLE_TEXTS[language].reviews.entries()) {
    const session = await api.createUser(name);
    const booking = await api.createConfirmedBooking(session, propertyId);
    await api.setClock(booking.checkOutAt);
    const body = { stars: index === 2 ? 4 : 5, text };
    await api.sendRequest('POST', `/v1/bookings/${booking.id}/review`, { session, body });
  }
}
