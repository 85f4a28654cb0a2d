import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/state/discard-guard';
import { OfflineBanner } from '@/components/state/offline-banner';
import { reportSuccess } from '@/components/state/outcome';
import { SubmitBar } from '@/components/state/submit-bar';
import { BookingField } from '@/components/support/booking-field';
import { CategoryPicker } from '@/components/support/category-picker';
import { ReportIntro } from '@/components/support/report-intro';
import { getReportKind } from '@/components/support/ticket-subject';
import { FormTextField } from '@/components/ui/form-text-field';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useTicketForm } from '@/hooks/use-ticket-form';
import type { RootScreenProps } from '@/navigation/types';

export function NewTicketScreen({
  navigation,
  route: { params = {} },
}: RootScreenProps<'NewTicket'>): ReactElement {
  const { t } = useTranslation('support');
  const initialInput = { ...params, reviewId: params.review?.id };
  const reportKind = getReportKind(initialInput);
  const { form, submitTicket } = useTicketForm(initialInput, (ticketId) => {
    reportSuccess(t('form.submitted'));
    // `replace` acts on the focused screen, which is another one if the user has gone back.
    if (navigation.isFocused()) {
      navigation.replace('Ticket', { ticketId });
    }
  });
  const { control, formState } = form;
  const { dirtyFields, isSubmitting } = formState;

  return (
    <Screen
      header={<Header title={reportKind ? t(`report.${reportKind}.title`) : t('newTicket')} />}
      footer={<SubmitBar control={control} label={t('form.submit')} onSubmit={submitTicket} />}
    >
      <OfflineBanner message={t('form.offline')} />
      {reportKind ? (
        <ReportIntro propertyId={params.propertyId} review={params.review} />
      ) : (
        <Controller
          control={control}
          name="category"
          render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormTextField
        control={control}
        name="text"
        label={reportKind ? t(`report.${reportKind}.text`) : t('form.text')}
        placeholder={t('form.placeholder')}
        multiline
      />
      {!reportKind && (
        <Controller
          control={control}
          name="bookingId"
          render={({ field }) => <BookingField bookingId={field.value} onChange={field.onChange} />}
        />
      )}
      <DiscardGuard hasUnsavedInput={Boolean(dirtyFields.text || params.text) && !isSubmitting} />
    </Screen>
  );
}
