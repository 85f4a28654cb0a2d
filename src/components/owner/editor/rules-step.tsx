import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/ui/field-row';
import { FormTextField } from '@/components/ui/form-text-field';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-row';
import { OptionList } from '@/components/ui/option-list';
import { usePropertyFormContext } from '@/hooks/use-property-form';
import {
  bookingModes,
  cancelPolicies,
  getPricingUnit,
  isDayUseEnabled,
} from '@/utils/property-form';

import { FormSection } from './form-section';
import { StepHeading } from './step-heading';
import { SwitchField } from './switch-field';
import { TimeField } from './time-field';

const bookingModeIcons = { instant: 'bolt', request: 'hourglass' } as const;

function BookingModeSection(): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = usePropertyFormContext();
  const { field } = useController({ control, name: 'bookingMode' });
  const title = t('rules.bookingMode.title');
  const options = bookingModes.map((mode) => ({
    value: mode,
    label: t(`rules.bookingMode.${mode}.name`),
    description: t(`rules.bookingMode.${mode}.description`),
    icon: bookingModeIcons[mode],
  }));
  return (
    <FormSection title={title}>
      <OptionList label={title} options={options} value={field.value} onChange={field.onChange} />
    </FormSection>
  );
}

function CancelPolicySection(): ReactElement {
  const { t } = useTranslation(['editor', 'vocabulary']);
  const { control } = usePropertyFormContext();
  const { field } = useController({ control, name: 'cancelPolicy' });
  const title = t('rules.cancelPolicy');
  const options = cancelPolicies.map((policy) => ({
    value: policy,
    label: t(`vocabulary:cancelPolicy.${policy}.name`),
    description: t(`vocabulary:cancelPolicy.${policy}.description`),
  }));
  return (
    <FormSection title={title}>
      <OptionList label={title} options={options} value={field.value} onChange={field.onChange} />
    </FormSection>
  );
}

export function RulesStep({ isLicenceVerified }: { isLicenceVerified: boolean }): ReactElement {
  const { t } = useTranslation('editor');
  const { control } = usePropertyFormContext();
  const pricingUnit = getPricingUnit(useWatch({ control, name: 'type' }));
  const hasDayUse = useWatch({ control, compute: isDayUseEnabled });

  return (
    <>
      <StepHeading title={t('rules.title')} hint={t(`rules.${pricingUnit}.hint`)} />
      <FieldRow>
        <TimeField name="checkInTime" label={t(`rules.${pricingUnit}.checkIn`)} />
        <TimeField name="checkOutTime" label={t(`rules.${pricingUnit}.checkOut`)} />
      </FieldRow>
      {hasDayUse && <TimeField name="dayUseEndTime" label={t('rules.dayUseEndTime')} />}
      <BookingModeSection />
      <CancelPolicySection />
      <FormSection title={t('rules.houseRules')}>
        <ListGroup>
          <SwitchField name="familiesOnly" label={t('rules.familiesOnly')} />
          <SwitchField name="partiesAllowed" label={t('rules.partiesAllowed')} />
        </ListGroup>
        <FormTextField
          control={control}
          name="houseRules"
          label={t('rules.otherRules')}
          placeholder={t('rules.otherRulesPlaceholder')}
          multiline
        />
      </FormSection>
      <FormSection title={t('rules.licence')}>
        <FormTextField
          control={control}
          name="licenceNumber"
          label={t('rules.licenceNumber')}
          hint={t(isLicenceVerified ? 'rules.licenceVerified' : 'rules.licenceHint')}
          end={isLicenceVerified && <Icon name="verifiedFilled" color="green" />}
          autoCapitalize="characters"
          autoCorrect={false}
          isLtr
        />
      </FormSection>
    </>
  );
}
