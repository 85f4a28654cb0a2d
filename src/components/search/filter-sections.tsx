import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Counter } from '@/components/ui/counter';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { MAX_ROOM_COUNT } from '@/constants/limits';
import { amenityIcons, propertyTypeIcons } from '@/constants/property-icons';
import { amenities, governorates, propertyTypes } from '@/constants/vocabulary';
import { type CriteriaEditorProps, toggleItem } from '@/utils/search-criteria';

import { DayUseRow, FamiliesOnlyRow, GuestCountRow } from './criteria-rows';

const MIN_RATINGS = [3, 4, 4.5];

export function TypeFilter({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  return (
    <Row gap="sm" isWrapping>
      {propertyTypes.map((type) => (
        <Chip
          key={type}
          icon={propertyTypeIcons[type]}
          label={t(`propertyTypePlural.${type}`)}
          isSelected={criteria.type?.includes(type) ?? false}
          onPress={() => onChange({ type: toggleItem(criteria.type, type) })}
        />
      ))}
    </Row>
  );
}

export function StayFilter({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <ListGroup>
      <GuestCountRow criteria={criteria} onChange={onChange} />
      <ListRow
        title={t('filters.bedrooms')}
        subtitle={t('filters.bedroomsHint')}
        end={
          <Counter
            label={t('filters.bedrooms')}
            value={criteria.minBedrooms ?? 0}
            max={MAX_ROOM_COUNT}
            onChange={(count) => onChange({ minBedrooms: count || undefined })}
          />
        }
      />
      <DayUseRow criteria={criteria} onChange={onChange} />
      <FamiliesOnlyRow criteria={criteria} onChange={onChange} />
    </ListGroup>
  );
}

export function RatingFilter({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Row gap="sm" isWrapping>
      {MIN_RATINGS.map((rating) => {
        const isSelected = criteria.minRating === rating;
        return (
          <Chip
            key={rating}
            icon="star"
            label={t('filters.minRating', { rating })}
            accessibilityLabel={t('filters.ratedAtLeast', { rating })}
            isSelected={isSelected}
            onPress={() => onChange({ minRating: isSelected ? undefined : rating })}
          />
        );
      })}
    </Row>
  );
}

export function AmenityFilter({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  return (
    <Row gap="sm" isWrapping>
      {amenities.map((amenity) => (
        <Chip
          key={amenity}
          icon={amenityIcons[amenity]}
          label={t(`amenity.${amenity}`)}
          isSelected={criteria.amenities?.includes(amenity) ?? false}
          onPress={() => onChange({ amenities: toggleItem(criteria.amenities, amenity) })}
        />
      ))}
    </Row>
  );
}

export function GovernorateFilter({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation('vocabulary');
  return (
    <Row gap="sm" isWrapping>
      {governorates.map((governorate) => {
        const isSelected = criteria.governorate === governorate;
        return (
          <Chip
            key={governorate}
            label={t(`governorate.${governorate}`)}
            isSelected={isSelected}
            onPress={() =>
              onChange({ governorate: isSelected ? undefined : governorate, wilayat: undefined })
            }
          />
        );
      })}
    </Row>
  );
}
