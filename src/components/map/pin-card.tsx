import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardPrice, CardTotal, type PropertyCardProps } from '@/components/search/card-price';
import { PhotoActions } from '@/components/search/photo-actions';
import { Badge } from '@/components/ui/badge';
import { Photo } from '@/components/ui/photo';
import { Rating } from '@/components/ui/rating';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenProperty } from '@/hooks/use-open-property';

const PHOTO_SIZE = 144;

export function PinCard({ property, criteria }: PropertyCardProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatLocation, formatName } = useFormat();
  const openProperty = useOpenProperty();
  const [cover] = property.photos;
  const guests = t('vocabulary:count.guests', { count: property.capacity });

  return (
    <View>
      <Touchable role="link" onPress={() => openProperty(property, criteria)} style={styles.card}>
        <Photo uri={cover?.url} blurhash={cover?.blurhash} style={styles.photo} />
        <Column isFlexible justify="space-between">
          <Row justify="space-between" isWrapping>
            <Badge label={t(`vocabulary:propertyType.${property.type}`)} />
            <Rating average={property.ratingAvg} count={property.ratingCount} />
          </Row>
          <View>
            <Text variant="subheading" numberOfLines={2}>
              {formatName(property)}
            </Text>
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {formatLocation(property)}
            </Text>
            <Text variant="caption" color="secondary">
              {t('card.capacity', { guests })}
            </Text>
          </View>
          <View>
            <CardPrice property={property} criteria={criteria} />
            <CardTotal property={property} />
          </View>
        </Column>
      </Touchable>
      <View style={styles.photoArea}>
        <PhotoActions propertyId={property.id} />
      </View>
    </View>
  );
}

export function PinCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.card}>
      <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} radius={radii.row} />
      <Column isFlexible justify="space-around">
        <Skeleton width="45%" />
        <Skeleton />
        <Skeleton width="75%" />
        <Skeleton width="60%" />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.lg },
  photo: { width: PHOTO_SIZE, minHeight: PHOTO_SIZE, borderRadius: radii.row },
  photoArea: {
    position: 'absolute',
    start: 0,
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    pointerEvents: 'box-none',
  },
});
