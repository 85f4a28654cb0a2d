import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { iconSizes } from '@/constants/theme';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface RatingProps {
  average: number;
  count: number;
}

export function Rating({ average, count }: RatingProps): ReactElement {
  const { t } = useTranslation(['common', 'vocabulary']);
  const hasReviews = count > 0;
  const label = hasReviews
    ? t('rating.summary', {
        average: average.toFixed(1),
        reviews: t('vocabulary:count.reviews', { count }),
      })
    : t('rating.none');

  return (
    <Row accessible role="img" aria-label={label} gap="xs">
      <Icon name="starFilled" size={iconSizes.xs} color={hasReviews ? 'star' : 'disabled'} />
      {hasReviews && (
        <Text variant="label" weight="semibold">
          {average.toFixed(1)}
        </Text>
      )}
      <Text variant="label" color="secondary">
        {hasReviews ? `(${count})` : t('rating.new')}
      </Text>
    </Row>
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  const roundedValue = Math.round(value);
  return (
    <Row accessible role="img" aria-label={t('rating.stars', { value: roundedValue })}>
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          name="starFilled"
          size={iconSizes.xs}
          color={starValue <= roundedValue ? 'star' : 'border'}
        />
      ))}
    </Row>
  );
}
