import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/state/query-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { type Property, toApiError, useGetPropertyQuery } from '@/store/api';

interface PropertyLoaderProps {
  propertyId: string;
  /** The header's title until the property has loaded. */
  title?: string;
  skeleton: ReactNode;
  children: (property: Property) => ReactNode;
}

export function PropertyLoader({ propertyId, ...screenProps }: PropertyLoaderProps): ReactNode {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const query = useGetPropertyQuery({ id: propertyId });
  const notFound = (
    <EmptyState
      icon="home"
      title={t('unavailable.title')}
      hint={t('unavailable.hint')}
      actionLabel={t('unavailable.action')}
      actionIcon="search"
      onAction={() => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true })}
    />
  );
  // The id of a truncated share link is refused as invalid input, not as unknown.
  if (toApiError(query.error).fields?.some(({ field }) => field === 'id')) {
    return <Screen header={<Header />}>{notFound}</Screen>;
  }
  return <QueryScreen query={query} notFound={notFound} {...screenProps} />;
}
