import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow } from '@/components/ui/chip';
import { FullBleed } from '@/components/ui/full-bleed';
import { Seal } from '@/components/ui/seal';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { propertyTypeIcons } from '@/constants/property-icons';
import { getAccentTone, sizes, spacing } from '@/constants/theme';
import { propertyTypes } from '@/constants/vocabulary';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { PropertyType } from '@/store/api';

export function TypeShortcuts({
  onSelect,
}: {
  onSelect: (type: PropertyType) => void;
}): ReactElement {
  const { t } = useTranslation('vocabulary');
  const isLargeText = useIsLargeText();
  return (
    <FullBleed>
      <ChipRow gap={isLargeText ? 'lg' : 'sm'}>
        {propertyTypes.map((type, index) => (
          <Touchable
            key={type}
            aria-label={t(`propertyTypePlural.${type}`)}
            onPress={() => onSelect(type)}
            style={styles.shortcut}
          >
            <Seal
              icon={propertyTypeIcons[type]}
              tone={getAccentTone(index)}
              variant="tinted"
              size={sizes.header}
            />
            <Text variant="footnote" weight="medium">
              {t(`propertyTypePlural.${type}`)}
            </Text>
          </Touchable>
        ))}
      </ChipRow>
    </FullBleed>
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: spacing.xs },
});
