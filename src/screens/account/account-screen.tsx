import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutGroup } from '@/components/account/about-group';
import { HelpGroup } from '@/components/account/help-group';
import { InboxButton } from '@/components/account/inbox-button';
import { OwnerCard } from '@/components/account/owner-card';
import { ProfileSummary } from '@/components/account/profile-summary';
import { PromptCard } from '@/components/account/prompt-card';
import { SessionGroup } from '@/components/account/session-group';
import { SettingsGroup } from '@/components/account/settings-group';
import { OfflineBanner } from '@/components/state/offline-banner';
import { LargeHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen header={<LargeHeader title={t('title')} end={user && <InboxButton />} />}>
      <OfflineBanner message={t('offline')} />
      {user ? (
        <ProfileSummary user={user} />
      ) : (
        <PromptCard
          icon="userFilled"
          tone="pink"
          title={t('signedOut.title')}
          hint={t('signedOut.hint')}
          actionLabel={t('common:actions.signIn')}
          onAction={() => navigation.navigate('SignIn')}
        />
      )}
      <OwnerCard />
      <SettingsGroup />
      <HelpGroup />
      <AboutGroup />
      <SessionGroup />
      <Text variant="footnote" color="secondary" isCentered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
