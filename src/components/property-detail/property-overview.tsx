import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Rating } from '@/components/ui/rating';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { typography } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Property } from '@/store/api';
import { joinDetails } from '@/utils/text';

export const PropertyOverview = memo(function PropertyOverview({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation(['vocabulary', 'property']);
  const { formatLocation, formatName, formatTime } = useFormat();
  const { bedroomCount = 0, bathroomCount = 0 } = property;
  const capacity = t('count.guests', { count: property.capacity });
  // A time cannot wrap, and with large text it needs more than a third of the row.
  const isLargeText = useIsLargeText();

  return (
    <Column gap="lg">
      <Column gap="xxs">
        <Row gap="md" align="flex-start">
          <Text role="heading" variant="title" style={styles.name}>
            {formatName(property)}
          </Text>
          <Row style={styles.rating}>
            <Rating average={property.ratingAvg} count={property.ratingCount} />
          </Row>
        </Row>
        <Text variant="label" color="secondary">
          {joinDetails(t(`propertyType.${property.type}`), formatLocation(property))}
        </Text>
      </Column>
      <Card padding="md" gap="md">
        <Row gap="xs" align="flex-start">
          {!isLargeText && (
            <>
              <LabelledValue label={t('property:facts.capacity')} value={capacity} isCentered />
              <Divider isVertical />
            </>
          )}
          <LabelledValue
            label={t('property:facts.checkIn')}
            value={formatTime(property.checkInTime)}
            isCentered
          />
          <Divider isVertical />
          <LabelledValue
            label={t('property:facts.checkOut')}
            value={formatTime(property.checkOutTime)}
            isCentered
          />
        </Row>
        {(isLargeText || bedroomCount + bathroomCount > 0) && (
          <>
            <Divider />
            <Row gap="sm" justify="space-evenly" isWrapping>
              {isLargeText && <IconText icon="users" text={capacity} />}
              {bedroomCount > 0 && (
                <IconText icon="bed" text={t('count.bedrooms', { count: bedroomCount })} />
              )}
              {bathroomCount > 0 && (
                <IconText icon="bath" text={t('count.bathrooms', { count: bathroomCount })} />
              )}
            </Row>
          </>
        )}
      </Card>
    </Column>
  );
});

const styles = StyleSheet.create({
  name: { flex: 1 },
  rating: { minHeight: typography.title.lineHeight },
});
