import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormError } from '@/components/state/form-error';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import type { BookingFormMethods } from '@/hooks/use-booking-form';
import { useCreateBooking } from '@/hooks/use-create-booking';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import type { StayQuote } from '@/hooks/use-stay-quote';
import type { Property } from '@/store/api';
import { hasDates, type StaySelection } from '@/utils/stay';

import { AmountRow } from './amount-row';
import { OfflineBookBar } from './offline-book-bar';

interface BookingSubmitBarProps {
  property: Property;
  stay: StaySelection;
  stayQuote: StayQuote;
  form: BookingFormMethods;
  payerCount: number;
}

export function BookingSubmitBar({
  property,
  stay,
  stayQuote: { quote, isFetching },
  form,
  payerCount,
}: BookingSubmitBarProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const { isSubmitting } = useFormState({ control: form.control });
  const { createBooking, errorCode } = useCreateBooking();

  const submitBooking = useFormSubmit(form, async (values) => {
    if (quote && hasDates(stay)) {
      const expectedTotal = quote.total;
      await createBooking(
        { propertyId: property.id, ...stay, ...values, expectedTotal },
        payerCount,
      );
    }
  });

  if (!isOnline) {
    return <OfflineBookBar />;
  }
  return (
    <ActionBar isVertical>
      <FormError control={form.control} />
      {/* On a short phone, the breakdown's total is below the visible area. */}
      {errorCode === 'price_changed' && quote && !isFetching && (
        <AmountRow label={t('price.newTotal')} amount={quote.total} isTotal />
      )}
      <Button
        label={t(
          errorCode === 'timeout' ? 'common:actions.retry' : `form.submit.${property.bookingMode}`,
        )}
        icon={property.bookingMode === 'instant' ? 'lock' : 'send'}
        isBusy={isSubmitting}
        disabled={!quote || isFetching}
        onPress={() => requireSignIn(submitBooking)}
      />
    </ActionBar>
  );
}
