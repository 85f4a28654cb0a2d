import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Property } from '@/store/api';

import { PropertyHero } from './property-hero';

const MAX_HERO_WINDOW_RATIO = 0.48;

interface PropertyPageProps {
  property: Property;
  headerActions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Photos at the top, and a floating header that turns solid as they scroll out of view. */
export function PropertyPage({
  property,
  headerActions,
  footer,
  children,
}: PropertyPageProps): ReactElement {
  const { formatName } = useFormat();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const heroHeight = Math.round(Math.min(width, height * MAX_HERO_WINDOW_RATIO));
  const solidOffset = heroHeight - radii.sheet - sizes.header - top;

  const headerOpacity = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const fadeRange = [solidOffset - sizes.header, solidOffset];
    headerOpacity.set(interpolate(contentOffset.y, fadeRange, [0, 1], 'clamp'));
  });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: headerOpacity.get() }));
  const [isHeaderSolid, setIsHeaderSolid] = useState(false);
  useAnimatedReaction(
    () => headerOpacity.get() === 1,
    (isSolid, wasSolid) => {
      if (isSolid !== wasSolid) {
        scheduleOnRN(setIsHeaderSolid, isSolid);
      }
    },
  );

  return (
    <View style={styles.page}>
      {isFocused && !isHeaderSolid && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: top }]}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, fadeStyle]} />
        <Header end={headerActions}>
          {isHeaderSolid && (
            <Text variant="subheading" numberOfLines={1}>
              {formatName(property)}
            </Text>
          )}
        </Header>
      </View>
      <Animated.ScrollView onScroll={handleScroll} bounces={false}>
        <PropertyHero property={property} width={width} height={heroHeight} />
        <Column gap="section" style={styles.content}>
          {children}
        </Column>
      </Animated.ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, start: 0, end: 0, zIndex: 1 },
  headerBackground: {
    borderBottomWidth: sizes.hairline,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: {
    marginTop: -radii.sheet,
    padding: spacing.gutter,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
