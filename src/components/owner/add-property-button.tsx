import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function AddPropertyButton(): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      label={t('properties.add')}
      onPress={() => navigation.navigate('PropertyEditor')}
    />
  );
}
