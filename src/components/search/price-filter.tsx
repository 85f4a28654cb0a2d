import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FieldRow } from '@/components/ui/field-row';
import { FullBleed } from '@/components/ui/full-bleed';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useFormat } from '@/hooks/use-format';
import { formatPriceLimit, parsePriceRange, type PriceRangeText } from '@/utils/price-range';

const LIMIT_NAMES = ['minPrice', 'maxPrice'] as const;
const SUGGESTED_MAX_PRICES = [30_000, 50_000, 80_000, 150_000];

const errorKeys = {
  invalid: 'common:priceError.invalid',
  ambiguous: 'common:priceError.ambiguous',
  tooHigh: 'filters.priceError.tooHigh',
  belowMinimum: 'filters.priceError.belowMinimum',
} as const;

interface PriceFilterProps {
  text: PriceRangeText;
  onChange: (text: PriceRangeText) => void;
}

export function PriceFilter({ text, onChange }: PriceFilterProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { formatPrice } = useFormat();
  const range = parsePriceRange(text);

  return (
    <Column gap="md">
      <FieldRow>
        {LIMIT_NAMES.map((name) => {
          const { error } = range[name];
          return (
            <TextField
              key={name}
              label={t(`filters.${name}`)}
              placeholder={t('filters.anyPrice')}
              suffix={t('filters.currency')}
              inputMode="decimal"
              value={text[name]}
              onChangeText={(limit) => onChange({ ...text, [name]: limit })}
              error={error && t(errorKeys[error])}
            />
          );
        })}
      </FieldRow>
      <FullBleed>
        <ChipRow>
          {SUGGESTED_MAX_PRICES.map((price) => {
            const isSelected = range.maxPrice.baisa === price;
            const maxPrice = formatPriceLimit(isSelected ? undefined : price);
            return (
              <Chip
                key={price}
                label={t('filters.priceUpTo', { price: formatPrice(price) })}
                isSelected={isSelected}
                onPress={() => onChange({ ...text, maxPrice })}
              />
            );
          })}
        </ChipRow>
      </FullBleed>
    </Column>
  );
}
