import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { LabelledValue } from '@/components/ui/labelled-value';
import { LinkButton } from '@/components/ui/link-button';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { StayPickerProps } from '@/hooks/use-route-stay';
import { useStayLength } from '@/hooks/use-stay-length';
import type { Quote } from '@/store/api';
import { hasDates } from '@/utils/stay';
import { joinDetails } from '@/utils/text';

import { StayCalendar } from './stay-calendar';

interface StayDatesFieldProps extends StayPickerProps {
  quote?: Quote;
}

/** Shows the chosen dates. Its calendar sheet starts open if there are none. */
export function StayDatesField({ quote, ...pickerProps }: StayDatesFieldProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { formatDateRange, formatMoney } = useFormat();
  const { stay } = pickerProps;
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(isOnline && !hasDates(stay));
  const stayLength = useStayLength(stay);

  return (
    <Row gap="md">
      <LabelledValue
        label={joinDetails(
          t(stay.stayType === 'overnight' ? 'form.dates' : 'form.date'),
          stayLength,
        )}
        value={
          hasDates(stay) ? formatDateRange(stay.startDate, stay.endDate) : t('form.chooseDates')
        }
      />
      <LinkButton
        label={t(hasDates(stay) ? 'common:actions.change' : 'form.choose')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('form.chooseDates')}
        footer={
          <ActionBar
            title={quote && formatMoney(quote.total)}
            subtitle={joinDetails(t('price.total'), stayLength)}
          >
            <Button
              label={t('common:actions.done')}
              disabled={!hasDates(stay)}
              onPress={() => setIsSheetOpen(false)}
            />
          </ActionBar>
        }
      >
        <StayCalendar {...pickerProps} />
      </Sheet>
    </Row>
  );
}
