import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/theme';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import type { Review } from '@/store/api';

import { ReviewContent } from './review-content';

export const ReviewItem = memo(function ReviewItem({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();

  function openReportForm(): void {
    navigation.navigate('NewTicket', { category: 'complaint', review });
  }

  return (
    <View style={styles.review}>
      <ReviewContent review={review}>
        <IconButton
          icon="flag"
          variant="plain"
          color="secondary"
          label={t('report', { name: review.authorName })}
          onPress={() => requireSignIn(openReportForm)}
        />
      </ReviewContent>
    </View>
  );
});

const styles = StyleSheet.create({
  review: { paddingVertical: spacing.lg },
});
