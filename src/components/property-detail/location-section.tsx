import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconText } from '@/components/ui/icon-text';
import { LocationPin } from '@/components/ui/location-pin';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { colors, radii } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenDirections } from '@/hooks/use-open-directions';
import { useServices } from '@/services/context';
import type { Property } from '@/store/api';
import { isolateText } from '@/utils/text';

const MAP_HEIGHT = 180;
const MAP_ZOOM = 9;

export const LocationSection = memo(function LocationSection({
  property,
}: {
  property: Property;
}): ReactElement {
  const { t } = useTranslation(['property', 'common']);
  const { formatLocation } = useFormat();
  const { MapView } = useServices();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const position = { lat: property.lat, lng: property.lng };
  const openDirections = useOpenDirections(position);

  return (
    <Column gap="md">
      <SectionHeader title={t('location.title')} />
      {hasMapFailed ? (
        <Notice
          tone="neutral"
          icon="map"
          message={t('location.mapError')}
          actionLabel={t('common:actions.retry')}
          onAction={() => setHasMapFailed(false)}
        />
      ) : (
        <View style={styles.map}>
          <MapView
            initialCamera={{ center: position, zoom: MAP_ZOOM }}
            markers={[{ id: property.id, position, anchor: 'bottom', element: <LocationPin /> }]}
            isInteractive={false}
            onError={() => setHasMapFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <IconText icon="pin" text={isolateText(property.address || formatLocation(property))} />
      <Button
        label={t('location.directions')}
        icon="map"
        variant="secondary"
        size="small"
        onPress={openDirections}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  map: {
    height: MAP_HEIGHT,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
