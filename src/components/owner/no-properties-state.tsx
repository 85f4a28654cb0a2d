import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function NoPropertiesState(): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="home"
      title={t('properties.empty.title')}
      hint={t('properties.empty.hint')}
      actionLabel={t('properties.empty.action')}
      actionIcon="plus"
      onAction={() => navigation.navigate('PropertyEditor')}
    />
  );
}
