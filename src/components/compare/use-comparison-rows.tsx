import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { amenityIcons } from '@/constants/property-icons';
import { useFormat } from '@/hooks/use-format';
import type { ComparedProperty } from '@/store/api';
import { flagBestValues, listComparedAmenities } from '@/utils/comparison';
import { formatAmount, groupThousands } from '@/utils/money';
import { getPricedStayType } from '@/utils/property-card';
import type { SearchCriteria } from '@/utils/search-criteria';

import { BooleanCell, RatingCell, TextCell } from './compare-cells';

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
  const { formatPrice } = useFormat();
  const stayTypes = properties.map(({ card }) => getPricedStayType(card, criteria));
  // A price per night is not comparable with a price per event or per day.
  const hasOneUnit = new Set(stayTypes).size === 1;
  const isLowestPrice = flagBestValues(
    properties.map(({ card }) => (hasOneUnit ? card.price : undefined)),
    'min',
  );
  const isLowestTotal = flagBestValues(
    properties.map(({ card }) => card.stay?.total),
    'min',
  );
  return [
    {
      label: t(criteria.startDate ? 'compare.price' : 'compare.fromPrice'),
      renderCell: ({ card }, columnIndex) => {
        const isBest = isLowestPrice[columnIndex];
        const unit = t(`compare.perUnit.${getPricedStayType(card, criteria)}`);
        return (
          <TextCell
            // A column can be too narrow for the currency and the amount on one line.
            text={formatPrice(card.price).replace('\u00a0', ' ')}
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
          text={stay ? groupThousands(formatAmount(stay.total)) : t('compare.unavailable')}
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
  const isTopRated = flagBestValues(
    properties.map(({ card }) =>
      card.ratingCount > 0 ? Number(card.ratingAvg.toFixed(1)) : undefined,
    ),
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
      renderCell: ({ card }, columnIndex) => (
        <RatingCell
          average={card.ratingAvg}
          count={card.ratingCount}
          isBest={isTopRated[columnIndex]}
        />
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

/** Lists the rows of the table. The best value of a row is green, and differing amenities come first. */
export function useComparisonRows({ properties, criteria }: ComparisonProps): ComparisonRow[] {
  const rows = [...usePriceRows({ properties, criteria }), ...useFeatureRows(properties)];
  return rows.filter((row) => !row.isHidden);
}
