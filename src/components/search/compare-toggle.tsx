import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckboxMark } from '@/components/ui/checkbox-mark';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { PropertyCard } from '@/store/api';
import { useAppSelector, useAppStore } from '@/store/hooks';
import {
  comparedItemAdded,
  comparedItemRemoved,
  MAX_COMPARED_COUNT,
  selectComparedItems,
  selectIsCompared,
} from '@/store/search-slice';
import { playErrorHaptic, playSelectionHaptic } from '@/utils/haptics';

export function CompareToggle({ property }: { property: PropertyCard }): ReactElement {
  const { t } = useTranslation('search');
  const { formatName } = useFormat();
  const store = useAppStore();
  const isCompared = useAppSelector((state) => selectIsCompared(state, property.id));

  function toggleCompared(): void {
    // A subscription to the count would re-render every toggle when it changes.
    const isFull = selectComparedItems(store.getState()).length >= MAX_COMPARED_COUNT;
    if (isFull && !isCompared) {
      playErrorHaptic();
      showToast(t('compare.limit', { limit: MAX_COMPARED_COUNT }));
      return;
    }
    playSelectionHaptic();
    store.dispatch(
      isCompared
        ? comparedItemRemoved(property.id)
        : comparedItemAdded({ propertyId: property.id, photo: property.photos[0] }),
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('compare.toggleProperty', { name: formatName(property) })}
      aria-checked={isCompared}
      onPress={toggleCompared}
      style={styles.target}
    >
      <Row gap="sm" style={styles.pill}>
        <CheckboxMark isChecked={isCompared} />
        <Text variant="caption" weight="semibold">
          {t('compare.toggle')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  pill: {
    minHeight: sizes.smallControl,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
