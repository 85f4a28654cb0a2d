import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';

interface SignedOutStateProps {
  title?: string;
  hint?: string;
  icon?: IconName;
}

export function SignedOutState({ title, hint, icon = 'user' }: SignedOutStateProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('signedOut.title')}
      hint={hint ?? t('signedOut.hint')}
      actionLabel={t('common:actions.signIn')}
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}
