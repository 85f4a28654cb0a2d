import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, durations, iconSizes, radii, sizes } from '@/constants/theme';

import { Icon } from './icon';

interface PhotoSource {
  uri?: string | null;
  blurhash?: string | null;
}

interface PhotoProps extends PhotoSource {
  /** Omitted for a decorative photo. */
  label?: string;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function Photo({
  uri,
  blurhash,
  label = '',
  contentFit = 'cover',
  style,
}: PhotoProps): ReactElement {
  return (
    <View
      aria-hidden={label === ''}
      style={[styles.frame, contentFit === 'cover' && styles.filled, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          placeholder={blurhash ? { blurhash } : undefined}
          contentFit={contentFit}
          placeholderContentFit={contentFit}
          transition={durations.fade}
          accessible={label !== ''}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="gallery" size={iconSizes.lg} color="disabled" />
      )}
    </View>
  );
}

export function Thumbnail({
  size = sizes.thumbnail,
  ...source
}: PhotoSource & { size?: number }): ReactElement {
  const borderRadius = size > sizes.header ? radii.row : radii.input;
  return <Photo {...source} style={{ width: size, height: size, borderRadius }} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  filled: { backgroundColor: colors.skeleton },
});
