import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getAccentTone, radii, sizes, tones } from '@/constants/theme';

import { Icon } from './icon';
import { Text } from './text';

const FONT_SIZE_RATIO = 0.38;

interface AvatarProps {
  name: string;
  size?: number;
}

/** Shows the initial of `name`, in a tone that is stable for that initial. */
export function Avatar({ name, size = sizes.touchTarget }: AvatarProps): ReactElement {
  const [initial] = Array.from(name.trim().toUpperCase());
  const { foreground, background } = tones[getAccentTone(initial?.codePointAt(0) ?? 0)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {initial ? (
        <Text
          style={{ fontSize: size * FONT_SIZE_RATIO, lineHeight: size }}
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="user" color={foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
