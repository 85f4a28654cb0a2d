import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Seal } from '@/components/ui/seal';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';
import { useFormat } from '@/hooks/use-format';
import type { Notification, NotificationKind } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';
import { getNotificationRoute } from '@/utils/notification-route';

const KIND_SEALS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  arrival_reminder: { icon: 'pinFilled', tone: 'pink' },
  booking_approved: { icon: 'card', tone: 'green' },
  booking_cancelled: { icon: 'close', tone: 'danger' },
  booking_confirmed: { icon: 'check', tone: 'green' },
  booking_declined: { icon: 'close', tone: 'neutral' },
  booking_expired: { icon: 'hourglass', tone: 'neutral' },
  booking_requested: { icon: 'calendarFilled', tone: 'orange' },
  dates_available: { icon: 'calendarFilled', tone: 'green' },
  message_received: { icon: 'chatFilled', tone: 'primary' },
  payout_failed: { icon: 'warningFilled', tone: 'danger' },
  payout_paid: { icon: 'walletFilled', tone: 'green' },
  payout_scheduled: { icon: 'walletFilled', tone: 'primary' },
  refund_issued: { icon: 'card', tone: 'primary' },
  review_prompt: { icon: 'starFilled', tone: 'pink' },
  support_reply: { icon: 'supportFilled', tone: 'orange' },
};

function DayHeading({ date }: { date: string }): ReactElement {
  const label = useDayLabel(date);
  return (
    <Text role="heading" variant="caption" weight="medium" color="secondary" style={styles.day}>
      {label}
    </Text>
  );
}

interface NotificationItemProps {
  notification: Notification;
  /** The creation instant of the item above. A day's first item shows the day. */
  previousCreatedAt: string | undefined;
  isNew: boolean;
}

export const NotificationItem = memo(function NotificationItem({
  notification: { body, createdAt, kind, target, title },
  previousCreatedAt,
  isNew,
}: NotificationItemProps): ReactElement {
  const { t } = useTranslation('notification');
  const { formatInstantTime } = useFormat();
  const navigation = useNavigation();
  const date = getMuscatDate(createdAt);
  const isFirstOfDay = !previousCreatedAt || getMuscatDate(previousCreatedAt) !== date;

  function openTarget(): void {
    const { name, params } = getNotificationRoute({ kind, ...target });
    navigation.dispatch(StackActions.push(name, params));
  }

  return (
    <View style={styles.item}>
      {isFirstOfDay && <DayHeading date={date} />}
      <Card padding="md" onPress={openTarget} style={isNew && styles.newCard}>
        <Row gap="md" align="flex-start">
          <Seal {...KIND_SEALS[kind]} size={sizes.touchTarget} />
          <Column gap="xxs" isFlexible>
            <Row gap="sm">
              <Text weight="semibold" style={styles.title}>
                {title}
              </Text>
              {isNew && <View role="img" aria-label={t('new')} style={styles.dot} />}
            </Row>
            <Text variant="label" color="secondary">
              {body}
            </Text>
            <Text variant="footnote" color={isNew ? 'primary' : 'secondary'}>
              {formatInstantTime(createdAt)}
            </Text>
          </Column>
        </Row>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  day: { paddingVertical: spacing.sm },
  newCard: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  title: { flex: 1 },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginEnd: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
