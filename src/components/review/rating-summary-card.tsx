import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Stars } from '@/components/ui/rating';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useGetRatingSummaryQuery } from '@/store/api';

export const SUMMARY_CARD_HEIGHT = 124;

/** Renders nothing if the summary fails to load: the list of reviews below it offers the retry. */
export function RatingSummaryCard({ propertyId }: { propertyId: string }): ReactElement | null {
  const { t } = useTranslation(['common', 'vocabulary']);
  const { data: summary, isError } = useGetRatingSummaryQuery({ id: propertyId });

  if (!summary) {
    return isError ? null : (
      <SkeletonGroup>
        <Skeleton height={SUMMARY_CARD_HEIGHT} />
      </SkeletonGroup>
    );
  }
  return (
    <Card>
      <Row gap="lg">
        <Column gap="xxs" align="center" style={styles.average}>
          <Text variant="display">{summary.ratingAvg.toFixed(1)}</Text>
          <Stars value={summary.ratingAvg} />
          <Text variant="caption" color="secondary">
            {t('vocabulary:count.reviews', { count: summary.ratingCount })}
          </Text>
        </Column>
        <Column isFlexible>
          {summary.distribution.map(({ stars, count }) => (
            <Row key={stars} gap="sm">
              <Text aria-hidden variant="footnote" color="secondary">
                {stars}
              </Text>
              <Column isFlexible>
                <ProgressBar
                  progress={count / Math.max(summary.ratingCount, 1)}
                  label={t('rating.stars', { value: stars })}
                  color="text"
                />
              </Column>
              <Text
                aria-hidden
                variant="footnote"
                color="secondary"
                isCentered
                style={styles.count}
              >
                {count}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  average: { paddingHorizontal: spacing.sm },
  count: { minWidth: spacing.xl },
});
