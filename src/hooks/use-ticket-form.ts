import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type TicketCategory, type TicketInput, useCreateTicketMutation } from '@/store/api';
import { countCharacters } from '@/utils/text';

import { useClientId } from './use-client-id';
import { useFormSubmit } from './use-form-submit';

const MIN_TEXT_LENGTH = 10;
const MAX_TEXT_LENGTH = 2000;

interface TicketForm {
  form: UseFormReturn<{ category: TicketCategory; bookingId: string | null; text: string }>;
  submitTicket: () => Promise<void>;
}

export function useTicketForm(
  {
    category = 'inquiry',
    text: initialText = '',
    bookingId,
    propertyId,
    reviewId,
  }: Partial<TicketInput>,
  onCreated: (ticketId: string) => void,
): TicketForm {
  const { t } = useTranslation('support');
  const [createTicket] = useCreateTicketMutation();
  const sendWithClientId = useClientId();

  const tooShortMessage = t('form.tooShort', { min: MIN_TEXT_LENGTH });
  const tooLongMessage = t('form.tooLong', { max: MAX_TEXT_LENGTH });
  const schema = z.object({
    category: z.custom<TicketCategory>(),
    bookingId: z.string().nullable(),
    text: z
      .string()
      .trim()
      .refine((text) => countCharacters(text) >= MIN_TEXT_LENGTH, tooShortMessage)
      .refine((text) => countCharacters(text) <= MAX_TEXT_LENGTH, tooLongMessage),
  });
  const form = useForm({
    defaultValues: { category, bookingId: bookingId ?? null, text: initialText },
    resolver: standardSchemaResolver(schema),
  });

  const submitTicket = useFormSubmit(form, async (values) => {
    const { ticket } = await sendWithClientId(
      { ...values, bookingId: values.bookingId ?? undefined, propertyId, reviewId },
      (ticketInput) => createTicket({ ticketInput }).unwrap(),
    );
    onCreated(ticket.id);
  });

  return { form, submitTicket };
}
