import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { spacing } from '@/constants/theme';
import { useOwnerProperties } from '@/hooks/use-owner-properties';
import { usePropertyName } from '@/hooks/use-property-name';

interface PropertyFilterProps {
  /** Undefined selects all properties. */
  propertyId: string | undefined;
  onChange: (propertyId: string | undefined) => void;
}

/** Renders nothing for an owner with one property. */
export function PropertyFilter({ propertyId, onChange }: PropertyFilterProps): ReactElement | null {
  const { t } = useTranslation('owner');
  const formatPropertyName = usePropertyName();
  const properties = useOwnerProperties().currentData ?? [];

  if (properties.length < 2) {
    return null;
  }
  const options = [
    { id: undefined, label: t('bookings.allProperties') },
    ...properties.map((property) => ({ id: property.id, label: formatPropertyName(property) })),
  ];
  return (
    <View role="radiogroup" aria-label={t('properties.title')} style={styles.filter}>
      <ChipRow>
        {options.map(({ id, label }) => (
          <Chip
            key={id ?? label}
            role="radio"
            label={label}
            isSelected={id === propertyId}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingBottom: spacing.md },
});
