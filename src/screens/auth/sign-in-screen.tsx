import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from '@/components/auth/sign-in-layout';
import { IconButton } from '@/components/ui/icon-button';
import { useIsSignedIn } from '@/hooks/use-current-user';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { expiredSessionClosed } from '@/store/session-slice';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  // Only an expired session opens this screen for a signed-in user.
  const [isSessionExpired] = useState(useIsSignedIn());

  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(expiredSessionClosed())),
    [dispatch, navigation],
  );

  return (
    <SignInLayout
      title={t(isSessionExpired ? 'signIn.expiredTitle' : 'signIn.title')}
      subtitle={t(isSessionExpired ? 'signIn.expiredSubtitle' : 'signIn.subtitle')}
      headerAction={
        <IconButton
          icon="close"
          variant="overlay"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
