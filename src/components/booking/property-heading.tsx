import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Thumbnail } from '@/components/ui/photo';
import { Skeleton } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { CardPhoto, Property, PropertySummary } from '@/store/api';

const PHOTO_SIZE = 72;

function getCoverPhoto(property: Property | PropertySummary): CardPhoto | undefined {
  if (!('photos' in property)) {
    return property.coverPhoto;
  }
  const [cover] = property.photos;
  return cover && { url: cover.cardUrl, blurhash: cover.blurhash };
}

interface PropertyHeadingProps {
  property: Property | PropertySummary;
  hasChevron?: boolean;
  /** Shown below the location. */
  children?: ReactNode;
}

export function PropertyHeading({
  property,
  hasChevron = false,
  children,
}: PropertyHeadingProps): ReactElement {
  const { formatLocation, formatName } = useFormat();
  const cover = getCoverPhoto(property);
  return (
    <Row gap="md">
      <Thumbnail uri={cover?.url} blurhash={cover?.blurhash} size={PHOTO_SIZE} />
      <Column isFlexible>
        <Text variant="subheading" numberOfLines={2}>
          {formatName(property)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatLocation(property)}
        </Text>
        {children}
      </Column>
      {hasChevron && <Icon name="forward" color="secondary" />}
    </Row>
  );
}

export function PropertyHeadingSkeleton({
  photoSize = PHOTO_SIZE,
}: {
  photoSize?: number;
}): ReactElement {
  return (
    <Row gap="md">
      <Skeleton width={photoSize} aspectRatio={1} radius={radii.row} />
      <Column gap="sm" isFlexible>
        <Skeleton width="75%" />
        <Skeleton width="55%" />
        <Skeleton width="30%" />
      </Column>
    </Row>
  );
}
