import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OwnerProperty } from '@/store/api';
import { joinDetails } from '@/utils/text';

import { PropertyRow } from './property-row';

interface PropertySwitcherProps {
  property: OwnerProperty;
  /** The sold dates of the displayed month. Undefined while the month loads. */
  bookedCount: number | undefined;
  /** Omitted when there is no other property to switch to. */
  onPress?: () => void;
}

export function PropertySwitcher({
  property,
  bookedCount,
  onPress,
}: PropertySwitcherProps): ReactElement {
  const { t } = useTranslation('calendar');
  const details = joinDetails(
    bookedCount !== undefined &&
      t(`switcher.booked.${property.pricingUnit}`, { count: bookedCount }),
    t('switcher.currency'),
  );
  return (
    <PropertyRow
      property={property}
      details={details}
      icon={onPress && 'chevronDown'}
      accessibilityHint={t('switcher.title')}
      disabled={!onPress}
      onPress={onPress}
    />
  );
}
