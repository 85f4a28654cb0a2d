import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Booking } from '@/store/api';

interface NextStepButtonProps {
  booking: Pick<Booking, 'id' | 'total' | 'allowedActions'>;
  isInCard?: boolean;
}

/** Opens the booking's payment or review form. Renders nothing if the server allows neither. */
export function NextStepButton({
  booking: { id: bookingId, total, allowedActions },
  isInCard = false,
}: NextStepButtonProps): ReactElement | null {
  const { t } = useTranslation(['booking', 'review']);
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const size = isInCard ? 'small' : 'regular';

  if (allowedActions.includes('pay')) {
    return (
      <Button
        label={t('payment.pay', { amount: formatMoney(total) })}
        icon="lock"
        size={size}
        disabled={!isOnline}
        onPress={() => navigation.navigate('Payment', { bookingId })}
      />
    );
  }
  if (allowedActions.includes('review')) {
    return (
      <Button
        label={t('review:form.title')}
        icon="star"
        variant={isInCard ? 'tinted' : 'primary'}
        size={size}
        onPress={() => navigation.navigate('ReviewForm', { bookingId })}
      />
    );
  }
  return null;
}
