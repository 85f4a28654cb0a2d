import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePasskeys } from '@/hooks/use-passkeys';
import { useSignInFlow } from '@/hooks/use-sign-in-flow';

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const { isSupported, authenticateWithPasskey } = usePasskeys();
  const { completeSignIn } = useSignInFlow();

  const [signIn, isSigningIn] = useAsyncAction(async () => {
    const session = await authenticateWithPasskey();
    if (session) {
      await completeSignIn(session);
    }
  }, t('signIn.passkeyFailed'));

  if (!isSupported) {
    return null;
  }
  return (
    <Button
      label={t('signIn.passkey')}
      variant="secondary"
      icon="key"
      isBusy={isSigningIn}
      disabled={!isOnline}
      onPress={signIn}
    />
  );
}
