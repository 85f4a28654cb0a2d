import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CounterField } from '@/components/owner/counter-field';
import { PriceField } from '@/components/owner/price-field';
import { reportOutcome, reportSuccess } from '@/components/state/outcome';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldRow } from '@/components/ui/field-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useToday } from '@/hooks/use-server-time';
import {
  type OwnerProperty,
  useCreateSeasonalRateMutation,
  useDeleteSeasonalRateMutation,
} from '@/store/api';
import {
  getSeasonalRateValues,
  type SeasonalRateDraft,
  seasonalRateSchema,
} from '@/utils/calendar-forms';

import { FormSheet } from './form-sheet';

const MAX_MINIMUM_NIGHTS = 30;
const SUGGESTED_SEASONS = ['eid', 'khareef', 'nationalDay'] as const;

interface SeasonalRateSheetProps {
  property: OwnerProperty;
  rate: SeasonalRateDraft;
  isOpen: boolean;
  onSaved: () => void;
  onClose: () => void;
}

export function SeasonalRateSheet({
  property,
  rate,
  isOpen,
  onSaved,
  onClose,
}: SeasonalRateSheetProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDateRange } = useFormat();
  const today = useToday();
  const isOnline = useIsOnline();
  const [createRate] = useCreateSeasonalRateMutation();
  const [deleteRate, { isLoading: isDeleting }] = useDeleteSeasonalRateMutation();
  const isNightly = property.pricingUnit === 'night';
  const offersDayUse = isNightly && property.dayUsePriceWeekday !== undefined;
  const form = useForm({
    resolver: standardSchemaResolver(seasonalRateSchema),
    values: getSeasonalRateValues(offersDayUse ? rate : { ...rate, dayUsePrice: undefined }),
  });
  const { control } = form;
  const { id: rateId, toDate } = rate;
  // A rate that has begun is edited from today, because past dates cannot be priced.
  const fromDate = rate.fromDate < today ? today : rate.fromDate;

  const submitRate = useFormSubmit(form, async (values) => {
    await createRate({
      id: property.id,
      seasonalRateInput: { ...values, fromDate, toDate },
    }).unwrap();
    // The server replaces a rate only when the dates are equal.
    if (rateId && fromDate !== rate.fromDate) {
      await deleteRate({ id: rateId }).unwrap();
    }
    reportSuccess(t('rate.saved'));
    form.reset();
    onClose();
    onSaved();
  });

  async function removeRate(id: string): Promise<void> {
    if (await reportOutcome(deleteRate({ id }), t('rate.removed'))) {
      onClose();
    }
  }

  return (
    <FormSheet
      isOpen={isOpen}
      title={t('legend.seasonal')}
      control={control}
      submitLabel={t('rate.save')}
      onSubmit={submitRate}
      onClose={onClose}
    >
      <Notice icon="calendar" message={formatDateRange(fromDate, toDate)} />
      <Column gap="sm">
        <FormTextField control={control} name="label" label={t('rate.label')} />
        <Row gap="sm" isWrapping>
          {SUGGESTED_SEASONS.map((season) => {
            const label = t(`rate.seasons.${season}`);
            return (
              <Chip
                key={season}
                label={label}
                onPress={() => form.setValue('label', label, { shouldValidate: true })}
              />
            );
          })}
        </Row>
      </Column>
      <FieldRow>
        <PriceField
          control={control}
          name="price"
          label={t(`rate.price.${property.pricingUnit}`)}
        />
        {offersDayUse && (
          <PriceField
            control={control}
            name="dayUsePrice"
            label={t('rate.dayUsePrice')}
            hint={t('optional')}
          />
        )}
      </FieldRow>
      {isNightly && (
        <CounterField
          control={control}
          name="minimumNights"
          label={t('rate.minimumNights')}
          hint={t('rate.minimumNightsHint')}
          min={1}
          max={MAX_MINIMUM_NIGHTS}
        />
      )}
      {rateId ? (
        <Button
          label={t('rate.remove')}
          icon="trash"
          variant="dangerOutline"
          size="small"
          isBusy={isDeleting}
          disabled={!isOnline}
          onPress={() => removeRate(rateId)}
        />
      ) : null}
    </FormSheet>
  );
}
