import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceField } from '@/components/owner/price-field';
import { FieldRow } from '@/components/ui/field-row';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import { getPricingUnit } from '@/utils/property-form';

import { FormSection } from './form-section';
import { StepHeading } from './step-heading';
import { SwitchField } from './switch-field';

interface WeeklyPriceFieldsProps {
  weekdayName: 'priceWeekday' | 'dayUsePriceWeekday';
  weekendName: 'priceWeekend' | 'dayUsePriceWeekend';
}

/** An empty weekend price means the weekday price, so that is its placeholder. */
function WeeklyPriceFields({ weekdayName, weekendName }: WeeklyPriceFieldsProps): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = usePropertyFormContext();
  const [weekdayPrice, thursdayIsWeekend] = useWatch({
    control,
    name: [weekdayName, 'thursdayIsWeekend'],
  });
  const weekendStart = thursdayIsWeekend ? 'fromThursday' : 'fromFriday';
  return (
    <FieldRow>
      <PriceField
        control={control}
        name={weekdayName}
        label={t(`prices.${weekdayName}`)}
        hint={t(`prices.${weekendStart}.weekdays`)}
      />
      <PriceField
        control={control}
        name={weekendName}
        label={t(`prices.${weekendName}`)}
        hint={t(`prices.${weekendStart}.weekend`)}
        placeholder={weekdayPrice}
      />
    </FieldRow>
  );
}

export function PricesStep(): ReactElement {
  const { t } = useTranslation(['editor', 'vocabulary']);
  const { control } = usePropertyFormContext();
  const [type, offersDayUse] = useWatch({ control, name: ['type', 'offersDayUse'] });
  const pricingUnit = getPricingUnit(type);

  return (
    <>
      <StepHeading title={t(`prices.title.${pricingUnit}`)} hint={t('prices.hint')} />
      <WeeklyPriceFields weekdayName="priceWeekday" weekendName="priceWeekend" />
      <ListGroup>
        <SwitchField name="thursdayIsWeekend" label={t('prices.thursdayIsWeekend')} />
      </ListGroup>
      {pricingUnit === 'night' && (
        <FormSection title={t('vocabulary:stayType.day_use')}>
          <ListGroup>
            <SwitchField
              name="offersDayUse"
              label={t('prices.offersDayUse')}
              hint={t('prices.dayUseHint')}
            />
          </ListGroup>
          {offersDayUse && (
            <WeeklyPriceFields weekdayName="dayUsePriceWeekday" weekendName="dayUsePriceWeekend" />
          )}
        </FormSection>
      )}
      <FormSection title={t('prices.deposit')}>
        <PriceField
          control={control}
          name="securityDeposit"
          label={t('prices.depositAmount')}
          hint={t('prices.depositHint')}
        />
      </FormSection>
      <Notice icon="calendar" message={t('prices.seasonalHint')} />
    </>
  );
}
