import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type ReactElement, useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CounterField } from '@/components/owner/counter-field';
import { PriceField } from '@/components/owner/price-field';
import { reportSuccess } from '@/components/state/outcome';
import { FieldRow } from '@/components/ui/field-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useCreateExternalBookingMutation, useUpdateExternalBookingMutation } from '@/store/api';
import {
  type ExternalBookingDraft,
  externalBookingSchema,
  getExternalBookingValues,
} from '@/utils/calendar-forms';
import { MAX_DAYS_AHEAD } from '@/utils/dates';

import { DateField } from './date-field';
import { FormSheet } from './form-sheet';

interface ExternalBookingFormSheetProps {
  booking: ExternalBookingDraft;
  isOpen: boolean;
  onSaved?: () => void;
  onClose: () => void;
}

export function ExternalBookingFormSheet({
  booking,
  isOpen,
  onSaved,
  onClose,
}: ExternalBookingFormSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const [createBooking] = useCreateExternalBookingMutation();
  const [updateBooking] = useUpdateExternalBookingMutation();
  const form = useForm({
    resolver: standardSchemaResolver(externalBookingSchema),
    defaultValues: getExternalBookingValues(booking),
  });
  const { control, getValues, reset } = form;

  // A new booking keeps its typed details when the owner returns with other dates.
  useEffect(() => {
    const values = getExternalBookingValues(booking);
    const { dateCount, fromDate } = values;
    reset(booking.id ? values : { ...getValues(), dateCount, fromDate });
  }, [booking, getValues, reset]);

  const submitBooking = useFormSubmit(form, async (externalBookingInput) => {
    const request = booking.id
      ? updateBooking({ id: booking.id, externalBookingInput })
      : createBooking({ id: booking.propertyId, externalBookingInput });
    await request.unwrap();
    reportSuccess(t('external.saved'));
    reset(getExternalBookingValues(booking));
    onClose();
    onSaved?.();
  });

  return (
    <FormSheet
      isOpen={isOpen}
      title={t(booking.id ? 'external.editTitle' : 'external.addTitle')}
      control={control}
      submitLabel={t('external.save')}
      onSubmit={submitBooking}
      onClose={onClose}
    >
      <Text variant="label" color="secondary">
        {t('external.privacy')}
      </Text>
      <FormTextField
        control={control}
        name="guestName"
        label={t('external.guestName')}
        autoCapitalize="words"
      />
      <FieldRow>
        <FormTextField
          control={control}
          name="phone"
          label={t('external.phone')}
          hint={t('optional')}
          inputMode="tel"
          isLtr
        />
        <PriceField
          control={control}
          name="amount"
          label={t('external.amount')}
          hint={t('optional')}
        />
      </FieldRow>
      <Controller
        control={control}
        name="fromDate"
        render={({ field, fieldState }) => (
          <DateField
            label={t('external.arrival')}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <CounterField
        control={control}
        name="dateCount"
        label={t('external.dateCount')}
        hint={t('external.dateCountHint')}
        min={1}
        max={MAX_DAYS_AHEAD}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('external.note')}
        placeholder={t('external.notePlaceholder')}
        multiline
      />
    </FormSheet>
  );
}
