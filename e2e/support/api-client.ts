import { randomInt } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { add, type Duration } from 'date-fns';

import type {
  Booking,
  BookingInput,
  DateRange,
  Locale,
  OwnerProperty,
  PaymentSession,
  PropertyInput,
  Quote,
  RefundQuote,
  ServerTime,
  Session,
  User,
} from '@/store/api';

import { getWeekendStay } from './dates';
import { PHOTO_PATHS } from './paths';

export const AUTHORISED_CARD = '4242424242424242';
export const REFUSED_CARD = '4000000000000002';

const DEFAULT_NAMES = { en: 'Maryam Al Harthi', ar: 'مريم الحارثية' };

const DEFAULT_PROPERTY: PropertyInput = {
  type: 'rest_house',
  nameAr: 'استراحة السدرة',
  nameEn: 'Al Sidra Rest House',
  description: 'استراحة عائلية مسوّرة، فيها مسبح خاص ومجلس من سعف النخيل وحديقة واسعة.',
  descriptionEn: 'A walled family retreat with a private pool, a palm-frond majlis and a garden.',
  lat: 23.115,
  lng: 57.285,
  capacity: 12,
  amenities: ['private_pool', 'barbecue', 'majlis', 'play_area', 'wifi', 'kitchen', 'parking'],
  priceWeekday: 40_000,
  priceWeekend: 60_000,
  checkInTime: '15:00',
  checkOutTime: '11:00',
  bookingMode: 'instant',
  cancelPolicy: 'moderate',
};

interface RequestOptions {
  session?: Pick<Session, 'token'>;
  body?: object;
}

interface Charge {
  bookingRef: string;
  amount: number;
  refundAmount: number;
}

/** Arranges and reads a dev server's data over HTTP. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    private readonly locale: Locale,
  ) {}

  /** Resolves to the parsed response, and rejects unless its status is 2xx. */
  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    { session, body }: RequestOptions = {},
  ): Promise<Body> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        'Accept-Language': this.locale,
        ...(session && { Authorization: `Bearer ${session.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return (text ? JSON.parse(text) : undefined) as Body;
  }

  /** Returns the texts that were sent to the E.164 number `phone`, newest first. */
  async listSmsTexts(phone: string): Promise<string[]> {
    const path = `/dev/sms?phone=${encodeURIComponent(phone)}`;
    const { items } = await this.sendRequest<{ items: { text: string }[] }>('GET', path);
    return items.map((item) => item.text);
  }

  async getSignInCode(phone: string): Promise<string> {
    const [text] = await this.listSmsTexts(phone);
    const code = text?.match(/\d{6}/)?.[0];
    if (!code) {
      throw new Error(`the last SMS to ${phone} has no sign-in code: ${text}`);
    }
    return code;
  }

  /** The server sends one code a minute to a number, so tests do not share a `phone`. */
  async signIn(phone: string): Promise<Session> {
    await this.sendRequest('POST', '/v1/auth/otp/request', { body: { phone } });
    const code = await this.getSignInCode(phone);
    return this.sendRequest('POST', '/v1/auth/otp/verify', { body: { phone, code } });
  }

  async createUser(displayName = DEFAULT_NAMES[this.locale]): Promise<Session> {
    const session = await this.signIn(generatePhone());
    const body = { displayName, locale: this.locale };
    const user = await this.sendRequest<User>('PATCH', '/v1/me', { session, body });
    return { ...session, user };
  }

  /** Returns the media ids. */
  uploadPhotos(session: Session, photoCount: number): Promise<string[]> {
    const uploads = Array.from({ length: photoCount }, async (_, index) => {
      const content = await readFile(PHOTO_PATHS[index % PHOTO_PATHS.length] as string);
      const body = new FormData();
      body.append('file', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
      const options = { session, body };
      return (await this.sendRequest<{ mediaId: string }>('POST', '/v1/media', options)).mediaId;
    });
    return Promise.all(uploads);
  }

  /** Creates a complete draft, with 3 photos unless `input` has `mediaIds`. */
  async createDraft(session: Session, input: PropertyInput = {}): Promise<OwnerProperty> {
    const mediaIds = input.mediaIds ?? (await this.uploadPhotos(session, 3));
    const body = { ...DEFAULT_PROPERTY, ...input, mediaIds };
    return this.sendRequest('POST', '/v1/owner/properties', { session, body });
  }

  async publishProperty(session: Session, input: PropertyInput = {}): Promise<OwnerProperty> {
    const { id } = await this.createDraft(session, input);
    return this.sendRequest('POST', `/v1/owner/properties/${id}/publish`, { session });
  }

  /** Holds or requests the dates of `getWeekendStay`, unless `input` has others. */
  async createBooking(
    session: Session,
    propertyId: string,
    input: Partial<BookingInput> = {},
  ): Promise<Booking> {
    const stay = { ...(await this.getWeekendStay()), propertyId, guests: 6, ...input };
    const { startDate, endDate, stayType } = stay;
    const query = new URLSearchParams({ startDate, endDate, ...(stayType && { stayType }) });
    const quotePath = `/v1/properties/${propertyId}/quote?${query}`;
    const { total } = await this.sendRequest<Quote>('GET', quotePath, { session });
    const body = { ...stay, expectedTotal: total };
    return this.sendRequest('POST', '/v1/bookings', { session, body });
  }

  getBooking(session: Session, bookingId: string): Promise<Booking> {
    return this.sendRequest('GET', `/v1/bookings/${bookingId}`, { session });
  }

  async payBooking(
    session: Session,
    bookingId: string,
    cardNumber = AUTHORISED_CARD,
  ): Promise<Booking> {
    const path = `/v1/bookings/${bookingId}/payments`;
    const { url } = await this.sendRequest<PaymentSession>('POST', path, { session });
    // The form redirects to the server's return URL, which applies the payment.
    await fetch(url, { method: 'POST', body: new URLSearchParams({ cardNumber }) });
    return this.getBooking(session, bookingId);
  }

  async createConfirmedBooking(
    session: Session,
    propertyId: string,
    input: Partial<BookingInput> = {},
  ): Promise<Booking> {
    const { id } = await this.createBooking(session, propertyId, input);
    return this.payBooking(session, id);
  }

  async cancelBooking(session: Session, bookingId: string): Promise<Booking> {
    const path = `/v1/bookings/${bookingId}`;
    const quote = await this.sendRequest<RefundQuote>('GET', `${path}/refund-quote`, { session });
    const body = { expectedStatus: quote.status, expectedRefundAmount: quote.refundAmount };
    return this.sendRequest('POST', `${path}/cancel`, { session, body });
  }

  async listCharges(): Promise<Charge[]> {
    return (await this.sendRequest<{ items: Charge[] }>('GET', '/dev/charges')).items;
  }

  getServerTime(): Promise<ServerTime> {
    return this.sendRequest('GET', '/v1/time');
  }

  async getWeekendStay(): Promise<DateRange> {
    return getWeekendStay((await this.getServerTime()).today);
  }

  /** Resolves after the server has run every job that is due. */
  async setClock(now: Date | string): Promise<void> {
    await this.sendRequest('POST', '/dev/clock', { body: { now } });
  }

  async advanceClock(duration: Duration): Promise<void> {
    await this.setClock(add((await this.getServerTime()).now, duration));
  }
}

/** Returns a random Omani mobile number in E.164 form. */
export function generatePhone(): string {
  return `+968${randomInt(93_000_000, 99_000_000)}`;
}
