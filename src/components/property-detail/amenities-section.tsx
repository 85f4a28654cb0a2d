import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Seal } from '@/components/ui/seal';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { amenityIcons } from '@/constants/property-icons';
import { fontScaleLimits, getAccentTone, spacing } from '@/constants/theme';
import type { Amenity } from '@/store/api';

const COLUMN_COUNT = 4;

function AmenityGrid({ amenities }: { amenities: Amenity[] }): ReactElement {
  const { t } = useTranslation('vocabulary');
  return (
    <Row align="flex-start" isWrapping style={styles.grid}>
      {amenities.map((amenity, index) => {
        const rowIndex = Math.floor(index / COLUMN_COUNT);
        return (
          <Column key={amenity} gap="xs" align="center" style={styles.cell}>
            <Seal icon={amenityIcons[amenity]} tone={getAccentTone(index + rowIndex)} />
            <Text
              variant="footnote"
              weight="medium"
              isCentered
              maxFontSizeMultiplier={fontScaleLimits.fixed}
            >
              {t(`amenity.${amenity}`)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

export const AmenitiesSection = memo(function AmenitiesSection({
  amenities,
}: {
  amenities: Amenity[];
}): ReactElement | null {
  const { t } = useTranslation('property');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const total = amenities.length;

  if (total === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('amenities.title')}
        actionLabel={total > COLUMN_COUNT ? t('amenities.seeAll', { total }) : undefined}
        onAction={() => setIsSheetOpen(true)}
      />
      <AmenityGrid amenities={amenities.slice(0, COLUMN_COUNT)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('amenities.title')}
      >
        <AmenityGrid amenities={amenities} />
      </Sheet>
    </Column>
  );
});

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md, marginBottom: -spacing.lg },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    paddingHorizontal: spacing.xxs,
    paddingBottom: spacing.lg,
  },
});
