import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInLayout } from '@/components/auth/sign-in-layout';
import { Button } from '@/components/ui/button';
import { useIsRtl } from '@/hooks/use-is-rtl';
import { useSignInFlow } from '@/hooks/use-sign-in-flow';
import { useAppDispatch } from '@/store/hooks';
import { changeLocale } from '@/store/locale-thunks';
import { welcomeSkipped } from '@/store/preferences-slice';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const { exitSignIn } = useSignInFlow();
  const otherLocale = useIsRtl() ? 'en' : 'ar';

  function skipSignIn(): void {
    dispatch(welcomeSkipped());
    exitSignIn();
  }

  return (
    <SignInLayout
      title={t('welcome.title')}
      subtitle={t('welcome.subtitle')}
      headerAction={
        <Button
          label={t(`languageName.${otherLocale}`)}
          icon="globe"
          variant="secondary"
          size="small"
          onPress={() => dispatch(changeLocale(otherLocale))}
        />
      }
    >
      <Button label={t('welcome.browse')} variant="text" onPress={skipSignIn} />
    </SignInLayout>
  );
}
