import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnerPropertyCard } from '@/components/owner/owner-property-card';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import type { OwnerProperty } from '@/store/api';

import { PropertyCarousel } from './property-carousel';

/** Shows a single property as a full-width card, and several as a carousel. */
export function PropertySection({ properties }: { properties: OwnerProperty[] }): ReactElement {
  const { t } = useTranslation('owner');
  const [property] = properties;

  if (!property || properties.length > 1) {
    return <PropertyCarousel properties={properties} />;
  }
  return (
    <Column gap="md">
      <SectionHeader title={t('properties.title')} />
      <OwnerPropertyCard property={property} />
    </Column>
  );
}
