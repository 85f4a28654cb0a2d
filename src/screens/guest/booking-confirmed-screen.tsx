import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookingLoader } from '@/components/booking/booking-loader';
import { ConfirmationSkeleton } from '@/components/booking/booking-skeleton';
import { BookingTicket } from '@/components/booking/booking-ticket';
import { ChatButton } from '@/components/booking/chat-button';
import { ConfirmationBadge } from '@/components/booking/confirmation-badge';
import { CostSplit } from '@/components/booking/cost-split';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, spacing } from '@/constants/theme';
import { useEnablePush } from '@/hooks/use-enable-push';
import { useFormat } from '@/hooks/use-format';
import { useSharePlan } from '@/hooks/use-share-plan';
import type { RootScreenProps } from '@/navigation/types';
import type { Booking } from '@/store/api';
import { getDefaultPayerCount } from '@/utils/cost-split';
import { getFirstName } from '@/utils/first-name';
import { playSuccessHaptic } from '@/utils/haptics';
import { isolateText } from '@/utils/text';

type ScreenProps = RootScreenProps<'BookingConfirmed'>;

function Confirmation({
  booking,
  navigation,
  route,
}: ScreenProps & { booking: Booking }): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { formatDate } = useFormat();
  const { top } = useSafeAreaInsets();
  const { bookingId, payerCount = getDefaultPayerCount(booking.guests) } = route.params;
  const sharePlan = useSharePlan(booking, payerCount);

  return (
    <LinearGradient
      colors={[colors.successTint, colors.background]}
      locations={[0, 0.35]}
      style={[styles.flexible, { paddingTop: top }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <ConfirmationBadge />
        <View style={styles.closeButton}>
          <IconButton
            icon="close"
            label={t('common:actions.close')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Bookings' })}
          />
        </View>
        <Column gap="xxs">
          <Text role="heading" variant="display" isCentered>
            {t('confirmed.title')}
          </Text>
          <Text color="secondary" isCentered>
            {t('confirmed.message', {
              name: isolateText(getFirstName(booking.owner.displayName)),
              date: formatDate(booking.startDate),
            })}
          </Text>
        </Column>
        <BookingTicket booking={booking}>
          <CostSplit
            plan={booking}
            payerCount={payerCount}
            onPayerCountChange={(count) => navigation.setParams({ payerCount: count })}
          />
        </BookingTicket>
      </ScrollView>
      <ActionBar isVertical>
        <Button
          label={t('confirmed.viewBooking')}
          onPress={() => navigation.replace('BookingDetail', { bookingId, payerCount })}
        />
        <Row gap="sm">
          <ChatButton
            conversationInput={{ bookingId }}
            variant="secondary"
            style={styles.flexible}
          />
          <Button
            label={t('common:actions.share')}
            icon="share"
            variant="secondary"
            size="small"
            onPress={sharePlan}
            style={styles.flexible}
          />
        </Row>
      </ActionBar>
    </LinearGradient>
  );
}

export function BookingConfirmedScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation('booking');
  const enablePush = useEnablePush();

  useEffect(() => {
    playSuccessHaptic();
    enablePush();
  }, [enablePush]);

  return (
    <BookingLoader
      bookingId={props.route.params.bookingId}
      title={t('confirmed.title')}
      skeleton={<ConfirmationSkeleton />}
    >
      {(booking) => <Confirmation booking={booking} {...props} />}
    </BookingLoader>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xxl },
  closeButton: { position: 'absolute', top: spacing.md, end: spacing.gutter },
});
