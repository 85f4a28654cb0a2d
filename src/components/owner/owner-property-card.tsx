import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Thumbnail } from '@/components/ui/photo';
import { Rating } from '@/components/ui/rating';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, sizes } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePropertyName } from '@/hooks/use-property-name';
import type { OwnerProperty } from '@/store/api';
import { joinDetails } from '@/utils/text';

import { PropertyActions } from './property-actions';
import { PropertyStatusBadge } from './property-status-badge';

const PHOTO_SIZE = 88;

function StatusDetail({ property }: { property: OwnerProperty }): ReactElement {
  const { t } = useTranslation('owner');
  const missingCount = property.publishErrors.length;

  if (property.status !== 'draft') {
    return <Rating average={property.ratingAvg} count={property.ratingCount} />;
  }
  return (
    <Text variant="footnote" weight="medium" color={missingCount > 0 ? 'warning' : 'success'}>
      {missingCount > 0
        ? t('properties.missingCount', { count: missingCount })
        : t('properties.readyToPublish')}
    </Text>
  );
}

export const OwnerPropertyCard = memo(function OwnerPropertyCard({
  property,
}: {
  property: OwnerProperty;
}): ReactElement {
  const { t } = useTranslation('vocabulary');
  const { formatWilayat } = useFormat();
  const formatPropertyName = usePropertyName();
  const [cover] = property.photos;
  const details = joinDetails(
    property.type && t(`propertyType.${property.type}`),
    property.wilayat && formatWilayat(property.wilayat),
  );

  return (
    <Card padding="md" gap="md">
      <Row gap="md">
        <Thumbnail uri={cover?.cardUrl} blurhash={cover?.blurhash} size={PHOTO_SIZE} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" justify="space-between" isWrapping>
            <PropertyStatusBadge status={property.status} />
            <StatusDetail property={property} />
          </Row>
          <Text variant="subheading" numberOfLines={2}>
            {formatPropertyName(property)}
          </Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
        </Column>
      </Row>
      <PropertyActions property={property} />
    </Card>
  );
});

export function OwnerPropertyCardSkeleton(): ReactElement {
  return (
    <Card padding="md" gap="md">
      <Row gap="md">
        <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} radius={radii.row} />
        <Column gap="md" isFlexible>
          <Skeleton width="35%" />
          <Skeleton width="80%" />
          <Skeleton width="55%" />
        </Column>
      </Row>
      <Skeleton height={sizes.touchTarget} radius={radii.full} />
    </Card>
  );
}
