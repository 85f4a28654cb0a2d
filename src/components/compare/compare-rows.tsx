import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Rating } from '@/components/ui/rating';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { amenityIcons } from '@/constants/property-icons';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { ComparedProperty } from '@/store/api';
import { flagBestValues, listComparedAmenities } from '@/utils/comparison';
import { getPricedStayType } from '@/utils/property-card';
import type { SearchCriteria } from '@/utils/search-criteria';

import { BooleanCell, TextCell } from './compare-cells';
import { CompareGridRow } from './compare-grid';

export interface ComparisonProps {
  properties: ComparedProperty[];
  criteria: SearchCriteria;
}

interface ComparisonRow {
  label: string;
  icon?: IconName;
  isHidden?: boolean;
  renderCell: (property: ComparedProperty, columnIndex: number) => ReactElement;
}

function usePriceRows({ properties, criteria }: ComparisonProps): ComparisonRow[] {
  const { t } = useTranslation('search');
  const { formatMoney, formatPrice } = useFormat();
  const isLowestPrice = flagBestValues(
    properties.map(({ card }) => card.price),
    'min',
  );
  const isLowestTotal = flagBestValues(
    properties.map(({ card }) => card.stay?.total),
    'min',
  );
  return [
    {
      label: t('compare.price'),
      renderCell: ({ card }, columnIndex) => {
        const isBest = isLowestPrice[columnIndex];
        const unit = t(`compare.perUnit.${getPricedStayType(card, criteria.stayType)}`);
        return (
          <TextCell
            text={formatPrice(card.price)}
            note={isBest ? t('compare.lowestPrice') : unit}
            isBest={isBest}
            isLarge
          />
        );
      },
    },
    {
      label: t('compare.total'),
      isHidden: criteria.startDate === undefined,
      renderCell: ({ card: { stay } }, columnIndex) => (
        <TextCell
          text={stay ? formatMoney(stay.total) : t('compare.unavailable')}
          isBest={isLowestTotal[columnIndex]}
        />
      ),
    },
  ];
}

function useFeatureRows(properties: ComparedProperty[]): ComparisonRow[] {
  const { t } = useTranslation(['search', 'vocabulary']);
  const isLargest = flagBestValues(
    properties.map(({ card }) => card.capacity),
    'max',
  );
  const hasMostBedrooms = flagBestValues(
    properties.map(({ bedroomCount }) => bedroomCount),
    'max',
  );
  return [
    {
      label: t('compare.capacity'),
      renderCell: ({ card }, columnIndex) => (
        <TextCell
          text={t('vocabulary:count.guests', { count: card.capacity })}
          isBest={isLargest[columnIndex]}
        />
      ),
    },
    {
      label: t('filters.bedrooms'),
      isHidden: properties.every(({ bedroomCount }) => !bedroomCount),
      renderCell: ({ bedroomCount }, columnIndex) => (
        <TextCell
          text={bedroomCount?.toString() ?? t('compare.unknown')}
          isBest={hasMostBedrooms[columnIndex]}
        />
      ),
    },
    {
      label: t('filters.section.governorate'),
      renderCell: ({ card }) => <TextCell text={t(`vocabulary:governorate.${card.governorate}`)} />,
    },
    {
      label: t('filters.section.rating'),
      renderCell: ({ card }) => (
        <Column align="center">
          <Rating average={card.ratingAvg} count={card.ratingCount} />
        </Column>
      ),
    },
    {
      label: t('filters.familiesOnly'),
      isHidden: properties.every(({ familiesOnly }) => !familiesOnly),
      renderCell: ({ familiesOnly }) => <BooleanCell value={familiesOnly} />,
    },
    ...listComparedAmenities(properties).map((amenity): ComparisonRow => ({
      label: t(`vocabulary:amenity.${amenity}`),
      icon: amenityIcons[amenity],
      renderCell: ({ amenities }) => <BooleanCell value={amenities.includes(amenity)} />,
    })),
  ];
}

/** The body of the comparison. The best value of a row is green, and differing amenities come first. */
export function CompareRows({ properties, criteria }: ComparisonProps): ReactElement[] {
  const rows = [...usePriceRows({ properties, criteria }), ...useFeatureRows(properties)];
  return rows
    .filter((row) => !row.isHidden)
    .map(({ label, icon, renderCell }, rowIndex) => (
      <CompareGridRow
        key={label}
        label={
          <Row gap="xs">
            {icon && <Icon name={icon} size={iconSizes.sm} color="secondary" />}
            <Text variant="footnote" weight="medium" color="secondary" style={styles.label}>
              {label}
            </Text>
          </Row>
        }
        cells={properties.map(renderCell)}
        style={[styles.row, rowIndex % 2 === 0 && styles.shaded]}
      />
    ));
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.input,
  },
  shaded: { backgroundColor: colors.surface },
  label: { flex: 1 },
});
