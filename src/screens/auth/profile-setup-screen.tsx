import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/profile-fields';
import { OfflineBanner } from '@/components/state/offline-banner';
import { SubmitBar } from '@/components/state/submit-bar';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useProfileForm } from '@/hooks/use-profile-form';
import { useSignInFlow } from '@/hooks/use-sign-in-flow';
import type { RootScreenProps } from '@/navigation/types';
import { useAppStore } from '@/store/hooks';
import { selectCurrentUser } from '@/store/session-slice';
import { signOut } from '@/store/session-thunks';

export function ProfileSetupScreen({ navigation }: RootScreenProps<'ProfileSetup'>): ReactElement {
  const { t } = useTranslation('auth');
  const store = useAppStore();
  const { exitSignIn } = useSignInFlow();
  const { form, submitProfile } = useProfileForm(exitSignIn);

  // Bookings and chats need a name, so leaving without one cancels the sign-in.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (selectCurrentUser(store.getState())?.displayName === '') {
          void store.dispatch(signOut());
        }
      }),
    [navigation, store],
  );

  return (
    <Screen
      header={<Header backIcon="close" onBack={exitSignIn} />}
      footer={
        <SubmitBar control={form.control} label={t('profile.submit')} onSubmit={submitProfile} />
      }
    >
      <ScreenIntro
        icon="userFilled"
        tone="pink"
        title={t('profile.title')}
        subtitle={t('profile.subtitle')}
      />
      <OfflineBanner message={t('signIn.offline')} />
      <ProfileFields form={form} submitProfile={submitProfile} />
    </Screen>
  );
}
