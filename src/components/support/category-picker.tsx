import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionTile } from '@/components/ui/option-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { TicketCategory } from '@/store/api';

import { CATEGORY_SEALS } from './ticket-subject';

const CATEGORY_ROWS: TicketCategory[][] = [
  ['inquiry', 'payment_technical'],
  ['complaint', 'suggestion'],
];

interface CategoryPickerProps {
  value: TicketCategory;
  onChange: (category: TicketCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('support');
  return (
    <Column role="radiogroup" aria-label={t('form.category')} gap="sm">
      <Text variant="caption" weight="semibold">
        {t('form.category')}
      </Text>
      {CATEGORY_ROWS.map((categories, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {categories.map((category) => (
            <OptionTile
              key={category}
              role="radio"
              label={t(`category.${category}`)}
              {...CATEGORY_SEALS[category]}
              isSelected={category === value}
              onPress={() => onChange(category)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
