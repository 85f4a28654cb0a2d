import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CAROUSEL_PRESS_DELAY_MS } from '@/components/property/photo-carousel';
import { Icon } from '@/components/ui/icon';
import { Rating } from '@/components/ui/rating';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { iconSizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenProperty } from '@/hooks/use-open-property';
import { joinDetails } from '@/utils/text';

import { CardPhotos } from './card-photos';
import { CardPrice, CardTotal, type PropertyCardProps } from './card-price';
import { CompareToggle } from './compare-toggle';
import { PhotoActions } from './photo-actions';

interface ResultCardProps extends PropertyCardProps {
  isComparable?: boolean;
}

export const ResultCard = memo(function ResultCard({
  property,
  criteria,
  isComparable = false,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const format = useFormat();
  const openProperty = useOpenProperty();
  const { distanceKm, stay } = property;

  const details = joinDetails(
    t(`vocabulary:propertyType.${property.type}`),
    format.formatLocation(property),
    distanceKm !== undefined && t('card.distance', { distance: Math.ceil(distanceKm) }),
  );

  return (
    <View style={styles.card}>
      <Touchable
        role="link"
        unstable_pressDelay={CAROUSEL_PRESS_DELAY_MS}
        onPress={() => openProperty(property, criteria)}
      >
        <CardPhotos propertyId={property.id} photos={property.photos} />
        <Column gap="xxs" style={styles.text}>
          <Row gap="md" align="flex-start">
            <Row gap="xs" isFlexible>
              <Text variant="subheading" numberOfLines={2} style={styles.name}>
                {format.formatName(property)}
              </Text>
              {property.isLicenceVerified && (
                <View role="img" aria-label={t('card.licensed')}>
                  <Icon name="verifiedFilled" size={iconSizes.sm} color="primary" />
                </View>
              )}
            </Row>
            <View style={styles.rating}>
              <Rating average={property.ratingAvg} count={property.ratingCount} />
            </View>
          </Row>
          <Text variant="label" color="secondary">
            {details}
          </Text>
          {stay?.stayType === 'event' && (
            <Text variant="label" weight="medium" color="green">
              {t('card.availableOn', { date: format.formatDate(stay.startDate) })}
            </Text>
          )}
          <Row justify="space-between" isWrapping>
            <CardPrice property={property} criteria={criteria} />
            <CardTotal property={property} />
          </Row>
        </Column>
      </Touchable>
      <PhotoActions
        propertyId={property.id}
        start={isComparable && <CompareToggle property={property} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.section },
  text: { paddingTop: spacing.sm },
  name: { flexShrink: 1 },
  // Centres the rating on the first line of the name.
  rating: { paddingTop: spacing.xxs },
});
