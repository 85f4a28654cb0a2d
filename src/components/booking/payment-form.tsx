import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Header } from '@/components/ui/header';
import { LinkButton } from '@/components/ui/link-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePayment } from '@/hooks/use-payment';
import type { Booking, Payment } from '@/store/api';
import { playErrorHaptic } from '@/utils/haptics';

import { HoldCountdown } from './hold-countdown';
import { PriceBreakdown } from './price-breakdown';
import { PropertyHeading } from './property-heading';
import { StayTimes } from './stay-times';

function RefusalNotice({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation('booking');
  useEffect(playErrorHaptic, [payment.id]);
  return (
    <Notice
      tone="danger"
      title={t('payment.refused')}
      message={payment.refusalReason ?? t('payment.refusedHint')}
    />
  );
}

export function PaymentForm({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { openPaymentPage, isPageOpen, error } = usePayment(booking.id);
  const { payment } = booking;

  function getButtonLabel(): string {
    if (error || payment?.status === 'refused') {
      return t('payment.retry');
    }
    return payment?.status === 'pending'
      ? t('payment.reopen')
      : t('payment.pay', { amount: formatMoney(booking.total) });
  }

  return (
    <Screen
      header={<Header title={t('payment.title')} />}
      footer={
        <ActionBar>
          <Button
            label={getButtonLabel()}
            icon="lock"
            isBusy={isPageOpen}
            disabled={!isOnline || !booking.allowedActions.includes('pay')}
            onPress={openPaymentPage}
          />
        </ActionBar>
      }
      gap="md"
    >
      <OfflineBanner message={t('payment.offline')} />
      {error && <Notice tone="danger" message={error.message} />}
      {!error && payment?.status === 'refused' && <RefusalNotice payment={payment} />}
      {!error && payment?.status === 'pending' && (
        <Notice icon="hourglass" title={t('payment.pending')} message={t('payment.pendingHint')} />
      )}
      <HoldCountdown booking={booking} role="guest" />
      <Card gap="md">
        <PropertyHeading property={booking.property}>
          <Text variant="caption" color="secondary">
            {t('vocabulary:count.guests', { count: booking.guests })}
          </Text>
        </PropertyHeading>
        <Divider />
        <StayTimes booking={booking} />
      </Card>
      <PriceBreakdown quote={booking} />
      <Notice tone="success" icon="shieldFilled" message={t('payment.secure')} />
      <LinkButton
        label={t('payment.help')}
        icon="support"
        justify="center"
        onPress={() =>
          navigation.navigate('NewTicket', { category: 'payment_technical', bookingId: booking.id })
        }
      />
    </Screen>
  );
}
