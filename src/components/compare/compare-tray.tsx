import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FloatingBar } from '@/components/ui/floating-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { hiddenTabBarStyle } from '@/components/ui/tab-bar';
import { Text } from '@/components/ui/text';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  comparisonCleared,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  selectComparedItems,
} from '@/store/search-slice';

const PHOTO_SIZE = 40;

/** Replaces the tab bar while any property is selected for comparison. */
export function CompareTray(): ReactElement | null {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectComparedItems);
  const isVisible = items.length > 0;
  const canCompare = items.length >= MIN_COMPARED_COUNT;

  useFocusEffect(
    useCallback(() => {
      if (!isVisible) {
        return;
      }
      const tabNavigation = navigation.getParent();
      tabNavigation?.setOptions({ tabBarStyle: hiddenTabBarStyle });
      return () => tabNavigation?.setOptions({ tabBarStyle: undefined });
    }, [isVisible, navigation]),
  );

  if (!isVisible) {
    return null;
  }
  return (
    <FloatingBar>
      <Row isFlexible style={styles.tray}>
        {items.map(({ propertyId, photo }) => (
          <Photo
            key={propertyId}
            uri={photo?.url}
            blurhash={photo?.blurhash}
            style={styles.photo}
          />
        ))}
        <Column isFlexible aria-live="polite" style={styles.count}>
          <Text variant="label" weight="semibold" color="inverse" numberOfLines={1}>
            {t('compare.selectedCount', { selectedCount: items.length, limit: MAX_COMPARED_COUNT })}
          </Text>
          <Text variant="footnote" color="inverseMuted" numberOfLines={1}>
            {t(canCompare ? 'compare.selected' : 'compare.addAnother')}
          </Text>
        </Column>
        <Button
          label={t('compare.open')}
          size="small"
          disabled={!canCompare}
          onPress={() => navigation.navigate('Compare')}
        />
        <IconButton
          icon="close"
          variant="plain"
          color="inverse"
          label={t('compare.clear')}
          onPress={() => dispatch(comparisonCleared())}
        />
      </Row>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  tray: {
    ...shadows.floating,
    minHeight: sizes.tabBar,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    marginEnd: -spacing.xl,
    borderRadius: radii.full,
    borderWidth: sizes.outline,
    borderColor: colors.inverse,
  },
  count: { marginStart: spacing.xxl },
});
