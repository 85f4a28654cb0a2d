import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/form-text-field';

/** A form field for an amount in rials. `optionalPriceSchema` converts its text to baisa. */
export function PriceField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const { t } = useTranslation('owner');
  return <FormTextField inputMode="decimal" suffix={t('price.currency')} {...props} />;
}
