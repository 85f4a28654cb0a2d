import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/auth/profile-fields';
import { DiscardGuard } from '@/components/state/discard-guard';
import { OfflineBanner } from '@/components/state/offline-banner';
import { SubmitBar } from '@/components/state/submit-bar';
import { Avatar } from '@/components/ui/avatar';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useProfileForm } from '@/hooks/use-profile-form';
import type { RootScreenProps } from '@/navigation/types';

const AVATAR_SIZE = 88;

export function EditProfileScreen({ navigation }: RootScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const user = useCurrentUser();
  const { form, submitProfile } = useProfileForm(() => {
    showToast(t('profile.saved'), 'success');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <Screen
      header={<Header title={t('profile.title')} />}
      footer={
        <SubmitBar
          control={form.control}
          label={t('common:actions.save')}
          onSubmit={submitProfile}
        />
      }
    >
      <OfflineBanner message={t('offline')} />
      <Column gap="md" align="center">
        <Avatar name={user?.displayName ?? ''} size={AVATAR_SIZE} />
        <Text variant="label" color="secondary" isCentered>
          {t('auth:profile.subtitle')}
        </Text>
      </Column>
      <ProfileFields form={form} submitProfile={submitProfile} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSubmitting} />
    </Screen>
  );
}
