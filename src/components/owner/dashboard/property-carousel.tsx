import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PropertyActions } from '@/components/owner/property-actions';
import { PropertyStatusBadge } from '@/components/owner/property-status-badge';
import { ChipRow } from '@/components/ui/chip';
import { FullBleed } from '@/components/ui/full-bleed';
import { Photo } from '@/components/ui/photo';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { usePropertyName } from '@/hooks/use-property-name';
import type { OwnerProperty } from '@/store/api';

export const TILE_PHOTO_SIZE = { width: 160, height: 124 };
const MAX_TILE_COUNT = 6;

function PropertyTile({ property }: { property: OwnerProperty }): ReactElement {
  const navigation = useNavigation();
  const formatPropertyName = usePropertyName();
  const [cover] = property.photos;
  // The tile grows with the system font, so that its button's label stays on one line.
  const width = TILE_PHOTO_SIZE.width * Math.max(useWindowDimensions().fontScale, 1);
  return (
    <Column gap="sm" style={{ width }}>
      <Touchable
        onPress={() => navigation.navigate('PropertyEditor', { propertyId: property.id })}
        style={styles.summary}
      >
        <Photo uri={cover?.cardUrl} blurhash={cover?.blurhash} style={styles.photo} />
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {formatPropertyName(property)}
        </Text>
        <View style={styles.badge}>
          <PropertyStatusBadge status={property.status} isOnPhoto />
        </View>
      </Touchable>
      <PropertyActions property={property} isCompact />
    </Column>
  );
}

export function PropertyCarousel({ properties }: { properties: OwnerProperty[] }): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  return (
    <Column gap="xs" style={styles.section}>
      <SectionHeader
        title={t('properties.title')}
        actionLabel={t('properties.seeAll', { propertyCount: properties.length })}
        onAction={() => navigation.navigate('OwnerProperties')}
      />
      <FullBleed>
        <ChipRow gap="md">
          {properties.slice(0, MAX_TILE_COUNT).map((property) => (
            <PropertyTile key={property.id} property={property} />
          ))}
        </ChipRow>
      </FullBleed>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The touch target of the header's action is taller than the title.
  section: { marginTop: -spacing.sm },
  summary: { gap: spacing.sm },
  photo: { height: TILE_PHOTO_SIZE.height, borderRadius: radii.row },
  badge: { position: 'absolute', top: spacing.sm, start: spacing.sm },
});
