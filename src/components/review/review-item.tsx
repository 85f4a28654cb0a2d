import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { PersonRow } from '@/components/ui/person-row';
import { Stars } from '@/components/ui/rating';
import { Column } from '@/components/ui/stack';
import { UserText } from '@/components/ui/user-text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import type { Review } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

export const ReviewItem = memo(function ReviewItem({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation('review');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function openReportForm(): void {
    navigation.navigate('NewTicket', { category: 'complaint', reviewId: review.id });
  }

  return (
    <Column gap="sm" style={styles.review}>
      <PersonRow name={review.authorName} detail={formatMonth(getMuscatDate(review.createdAt))}>
        <IconButton
          icon="flag"
          variant="plain"
          color="secondary"
          label={t('report', { name: review.authorName })}
          onPress={() => requireSignIn(openReportForm)}
        />
      </PersonRow>
      <Stars value={review.stars} />
      <UserText>{review.text}</UserText>
    </Column>
  );
});

const styles = StyleSheet.create({
  review: { paddingVertical: spacing.lg },
});
