import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { parseInteger } from '@/utils/digits';
import { countCharacters } from '@/utils/text';

const DEFAULT_GUEST_COUNT = 2;
const MAX_NOTE_LENGTH = 500;

export interface BookingFormValues {
  guests: number;
  note: string;
}

export type BookingFormMethods = UseFormReturn<
  { guests: string; note: string },
  unknown,
  BookingFormValues
>;

export function useBookingForm(
  capacity: number,
  initialValues: Partial<BookingFormValues>,
): BookingFormMethods {
  const { t } = useTranslation('booking');
  const schema = z.object({
    guests: z
      .string()
      .transform((text) => parseInteger(text) ?? 0)
      .refine((count) => count >= 1 && count <= capacity, t('form.guestsInvalid', { capacity })),
    note: z
      .string()
      .trim()
      .refine(
        (note) => countCharacters(note) <= MAX_NOTE_LENGTH,
        t('form.noteTooLong', { max: MAX_NOTE_LENGTH }),
      ),
  });
  const guestCount = Math.min(initialValues.guests ?? DEFAULT_GUEST_COUNT, capacity);
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { guests: String(guestCount), note: initialValues.note ?? '' },
    mode: 'onTouched',
  });
}
