import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/state/discard-guard';
import { OfflineBanner } from '@/components/state/offline-banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Rating } from '@/components/ui/rating';
import { Screen } from '@/components/ui/screen';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { type BookingFormValues, useBookingForm } from '@/hooks/use-booking-form';
import { useRouteStay } from '@/hooks/use-route-stay';
import { useStayQuote } from '@/hooks/use-stay-quote';
import type { Property } from '@/store/api';
import { getDefaultPayerCount } from '@/utils/cost-split';
import { parseInteger } from '@/utils/digits';
import { hasDates, type StaySelection } from '@/utils/stay';

import { AmountCardSkeleton } from './amount-card-skeleton';
import { BookingSubmitBar } from './booking-submit-bar';
import { CancellationTerms } from './cancellation-terms';
import { CostSplit } from './cost-split';
import { GuestCountField } from './guest-count-field';
import { HouseRulesSection } from './house-rules';
import { NoteField } from './note-field';
import { PriceBreakdown } from './price-breakdown';
import { PropertyHeading } from './property-heading';
import { QuoteError } from './quote-error';
import { SameDayNotice } from './same-day-notice';
import { StayTypeSwitch } from './stay-calendar';
import { StayDatesField } from './stay-dates-field';

interface BookingFormProps {
  property: Property;
  initialValues: Partial<BookingFormValues>;
}

export function BookingForm({ property, initialValues }: BookingFormProps): ReactElement {
  const { t } = useTranslation('booking');
  const { stay, onStayChange } = useRouteStay(property);
  const stayQuote = useStayQuote(property, stay);
  const { quote } = stayQuote;
  const form = useBookingForm(property.capacity, initialValues);
  const { control } = form;
  const { dirtyFields, errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const hasUnsentNote = Boolean(dirtyFields.note) && !isSubmitting && !isSubmitSuccessful;
  const guestCount = parseInteger(useWatch({ control, name: 'guests' })) ?? 1;
  const [chosenPayerCount, setChosenPayerCount] = useState<number>();
  const payerCount = chosenPayerCount ?? getDefaultPayerCount(guestCount);

  function handleStayChange(nextStay: StaySelection): void {
    form.clearErrors('root');
    onStayChange(nextStay);
  }

  const pickerProps = { property, stay, onStayChange: handleStayChange };
  return (
    <Screen
      header={<Header title={t('form.title')} />}
      footer={
        <BookingSubmitBar
          property={property}
          stay={stay}
          stayQuote={stayQuote}
          form={form}
          payerCount={payerCount}
        />
      }
    >
      <OfflineBanner message={t('form.offline')} />
      <PropertyHeading property={property}>
        <Rating average={property.ratingAvg} count={property.ratingCount} />
      </PropertyHeading>
      <StayTypeSwitch {...pickerProps} />
      <QuoteError {...pickerProps} stayQuote={stayQuote} isRefusalShown={Boolean(errors.root)} />
      <Card gap="md">
        <StayDatesField {...pickerProps} quote={quote} />
        <Divider />
        <GuestCountField control={control} capacity={property.capacity} />
        <Divider />
        <NoteField control={control} />
      </Card>
      {!hasDates(stay) && <Notice icon="calendar" message={t('form.datesRequired')} />}
      {hasDates(stay) && !quote && !stayQuote.error && (
        <SkeletonGroup>
          <AmountCardSkeleton />
        </SkeletonGroup>
      )}
      {hasDates(stay) && quote && (
        <>
          <SameDayNotice quote={quote} />
          <PriceBreakdown quote={quote}>
            <CostSplit
              plan={{ ...stay, ...quote, property }}
              payerCount={payerCount}
              onPayerCountChange={setChosenPayerCount}
            />
          </PriceBreakdown>
          <CancellationTerms quote={quote} />
        </>
      )}
      {property.bookingMode === 'request' && (
        <Notice icon="hourglass" message={t('form.requestNotice')} />
      )}
      <HouseRulesSection rules={property.rules} />
      <Text variant="footnote" color="secondary" isCentered>
        {t('form.terms')}
      </Text>
      <DiscardGuard hasUnsavedInput={hasUnsentNote} />
    </Screen>
  );
}
