import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardPrice, type PropertyCardProps } from '@/components/search/card-price';
import { PhotoActions } from '@/components/search/photo-actions';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { gradients, radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useOpenProperty } from '@/hooks/use-open-property';

export const POSTER_SIZE = { width: 164, height: 252 };

export const PosterCard = memo(function PosterCard({ property }: PropertyCardProps): ReactElement {
  const { formatName, formatLocation } = useFormat();
  const openProperty = useOpenProperty();
  const [cover] = property.photos;
  return (
    <View>
      <Touchable role="link" onPress={() => openProperty(property)} style={styles.poster}>
        <Photo uri={cover?.url} blurhash={cover?.blurhash} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={gradients.photoCaption} style={styles.caption}>
          <Text weight="semibold" color="inverse" numberOfLines={2}>
            {formatName(property)}
          </Text>
          <Text variant="footnote" color="inverse" numberOfLines={1}>
            {formatLocation(property)}
          </Text>
          <CardPrice property={property} isOnPhoto />
        </LinearGradient>
      </Touchable>
      <PhotoActions propertyId={property.id} />
    </View>
  );
});

const styles = StyleSheet.create({
  poster: {
    ...POSTER_SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  caption: { padding: spacing.md, paddingTop: spacing.xxl + spacing.md },
});
