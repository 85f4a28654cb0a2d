import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_LENGTH, CodeField } from '@/components/auth/code-field';
import { ResendCode } from '@/components/auth/resend-code';
import { OfflineBanner } from '@/components/state/offline-banner';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSignInFlow } from '@/hooks/use-sign-in-flow';
import type { RootScreenProps } from '@/navigation/types';
import { toApiError, useVerifyOtpMutation } from '@/store/api';
import { playErrorHaptic } from '@/utils/haptics';
import { formatPhone } from '@/utils/mobile-number';

export function VerifyCodeScreen({ route }: RootScreenProps<'VerifyCode'>): ReactElement {
  const { phone, resendDelaySeconds } = route.params;
  const { t } = useTranslation('auth');
  const { completeSignIn } = useSignInFlow();
  const isOnline = useIsOnline();
  const [verifyOtp] = useVerifyOtpMutation();
  const [isVerifying, setIsVerifying] = useState(false);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function verifyCode(completeCode: string): Promise<void> {
    setIsVerifying(true);
    try {
      const session = await verifyOtp({ otpVerification: { phone, code: completeCode } }).unwrap();
      await completeSignIn(session);
    } catch (error) {
      playErrorHaptic();
      setErrorMessage(toApiError(error).message);
      setIsVerifying(false);
    }
  }

  function changeCode(newCode: string): void {
    // Each request uses one of the code's five attempts.
    if (isVerifying) {
      return;
    }
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH) {
      void verifyCode(newCode);
    }
  }

  return (
    <Screen
      header={<Header />}
      gap="xl"
      footer={
        <ActionBar>
          <Button
            label={t('code.submit')}
            isBusy={isVerifying}
            disabled={!isOnline || code.length < CODE_LENGTH}
            onPress={() => verifyCode(code)}
          />
        </ActionBar>
      }
    >
      <ScreenIntro
        icon="chatFilled"
        title={t('code.title')}
        subtitle={t('code.subtitle', { phone: formatPhone(phone) })}
      />
      <OfflineBanner message={t('signIn.offline')} />
      <CodeField code={code} error={errorMessage} onChange={changeCode} />
      <ResendCode
        phone={phone}
        initialDelaySeconds={resendDelaySeconds}
        onResend={() => changeCode('')}
      />
    </Screen>
  );
}
