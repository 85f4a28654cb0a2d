import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import type { User } from '@/store/api';
import { formatPhone } from '@/utils/mobile-number';

export function ProfileSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Avatar name={user.displayName} size={sizes.header} />
      <Column isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="label" color="secondary">
          {formatPhone(user.phone)}
        </Text>
      </Column>
      <IconButton
        icon="edit"
        label={t('profile.title')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Row>
  );
}
