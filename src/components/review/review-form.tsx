import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PropertyHeading } from '@/components/booking/property-heading';
import { DiscardGuard } from '@/components/state/discard-guard';
import { OfflineBanner } from '@/components/state/offline-banner';
import { reportSuccess } from '@/components/state/outcome';
import { SubmitBar } from '@/components/state/submit-bar';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { type Booking, useCreateReviewMutation } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';
import { countCharacters } from '@/utils/text';

import { StarPicker } from './star-picker';

const TEXT_LENGTH = { min: 10, max: 1000 };

interface ReviewFormProps {
  booking: Booking;
  /** The instant at which the review period ends. */
  deadline: string;
}

export function ReviewForm({ booking, deadline }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('review');
  const { formatShortDate, formatShortDateRange } = useFormat();
  const navigation = useNavigation();
  const [createReview] = useCreateReviewMutation();
  const schema = z.object({
    stars: z.number().min(1, t('form.starsRequired')),
    text: z
      .string()
      .trim()
      .refine((text) => countCharacters(text) >= TEXT_LENGTH.min, t('form.tooShort', TEXT_LENGTH))
      .refine((text) => countCharacters(text) <= TEXT_LENGTH.max, t('form.tooLong', TEXT_LENGTH)),
  });
  const form = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: { stars: 0, text: '' },
  });
  const { isSubmitting } = form.formState;
  const length = countCharacters(useWatch({ control: form.control, name: 'text' }).trim());

  const submitReview = useFormSubmit(form, async (reviewInput) => {
    await createReview({ id: booking.id, reviewInput }).unwrap();
    reportSuccess(t('form.submitted'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<Header title={t('form.title')} />}
      footer={<SubmitBar control={form.control} label={t('form.submit')} onSubmit={submitReview} />}
    >
      <OfflineBanner message={t('form.offline')} />
      <Card padding="md">
        <PropertyHeading property={booking.property}>
          <Text variant="caption" color="secondary">
            {formatShortDateRange(booking.startDate, booking.endDate)}
          </Text>
        </PropertyHeading>
      </Card>
      <Controller
        control={form.control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarPicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.placeholder')}
        hint={t('form.length', { length, max: TEXT_LENGTH.max })}
        multiline
      />
      <IconText
        icon="info"
        text={t('form.visibility', { date: formatShortDate(getMuscatDate(deadline)) })}
      />
      <DiscardGuard hasUnsavedInput={length > 0 && !isSubmitting} />
    </Screen>
  );
}
