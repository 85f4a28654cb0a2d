import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { SECOND_MS } from '@/constants/time';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceNow } from '@/hooks/use-device-now';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRequestOtpMutation } from '@/store/api';
import { formatCountdown } from '@/utils/countdown';

/** The server sends one code per minute to a number. */
const RESEND_DELAY_SECONDS = 60;

interface ResendCodeProps {
  phone: string;
  initialDelaySeconds?: number;
  onResend: () => void;
}

export function ResendCode({
  phone,
  initialDelaySeconds = RESEND_DELAY_SECONDS,
  onResend,
}: ResendCodeProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const [requestOtp] = useRequestOtpMutation();
  const now = useDeviceNow(SECOND_MS);
  // A deadline stays correct while timers are paused and the user reads the SMS in another app.
  const [deadline, setDeadline] = useState(now + initialDelaySeconds * SECOND_MS);

  const [resendCode, isSending] = useAsyncAction(async () => {
    await requestOtp({ otpRequest: { phone } }).unwrap();
    setDeadline(now + RESEND_DELAY_SECONDS * SECOND_MS);
    showToast(t('code.resent'), 'success');
    onResend();
  });

  if (now < deadline) {
    return (
      <Text variant="label" color="secondary" isCentered>
        {t('code.resendIn', { time: formatCountdown(deadline - now) })}
      </Text>
    );
  }
  return (
    <Button
      label={t('code.resend')}
      variant="text"
      isBusy={isSending}
      disabled={!isOnline}
      onPress={resendCode}
    />
  );
}
