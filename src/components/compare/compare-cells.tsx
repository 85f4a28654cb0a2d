import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { iconSizes, spacing } from '@/constants/theme';

interface TextCellProps {
  text: string;
  note?: string;
  isBest?: boolean;
  isLarge?: boolean;
}

export function TextCell({
  text,
  note,
  isBest = false,
  isLarge = false,
}: TextCellProps): ReactElement {
  return (
    <Column accessible style={!isLarge && styles.padded}>
      <Text
        variant={isLarge ? 'caption' : 'footnote'}
        weight={isLarge || isBest ? 'bold' : 'medium'}
        color={isBest ? 'green' : 'text'}
        isCentered
      >
        {text}
      </Text>
      {note ? (
        <Text variant="footnote" color={isBest ? 'green' : 'secondary'} isCentered>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

interface RatingCellProps {
  average: number;
  count: number;
  isBest?: boolean;
}

/** Stacks the review count below the average, because a column is too narrow for one line. */
export function RatingCell({ average, count, isBest = false }: RatingCellProps): ReactElement {
  const { t } = useTranslation(['common', 'vocabulary']);
  if (count === 0) {
    return <TextCell text={t('rating.new')} />;
  }
  const values = { average: average.toFixed(1), reviews: t('vocabulary:count.reviews', { count }) };
  return (
    <Column accessible role="img" aria-label={t('rating.summary', values)} align="center">
      <Row gap="xs">
        <Icon name="starFilled" size={iconSizes.xs} color="star" />
        <Text variant="caption" weight="bold" color={isBest ? 'green' : 'text'}>
          {values.average}
        </Text>
      </Row>
      <Text variant="footnote" color="secondary" isCentered>
        {values.reviews}
      </Text>
    </Column>
  );
}

export function BooleanCell({ value }: { value: boolean }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Column
      accessible
      role="img"
      aria-label={t(value ? 'compare.yes' : 'compare.no')}
      align="center"
    >
      {value ? (
        <Icon name="checkCircleFilled" size={iconSizes.lg} color="green" />
      ) : (
        <Icon name="minus" size={iconSizes.sm} color="secondary" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.xs },
});
