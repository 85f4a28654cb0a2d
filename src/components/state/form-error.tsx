import type { ReactElement } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { useVoiceOverAnnouncement } from '@/hooks/use-voice-over-announcement';

/** Shows the submission error that belongs to no field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  useVoiceOverAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}
