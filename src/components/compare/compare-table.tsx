import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { IconButton } from '@/components/ui/icon-button';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useBarOffset } from '@/hooks/use-bottom-inset';
import { useFormat } from '@/hooks/use-format';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useOpenProperty } from '@/hooks/use-open-property';
import { useSearchSummary } from '@/hooks/use-search-summary';
import { joinDetails } from '@/utils/text';

import { COMPARE_PHOTO_HEIGHT, CompareGridRow } from './compare-grid';
import { CompareRows } from './compare-rows';
import type { ComparisonProps } from './use-comparison-rows';

const NAME_ROW_INDEX = 1;

interface CompareTableProps extends ComparisonProps {
  onRemove: (propertyId: string) => void;
}

export function CompareTable({ properties, criteria, onRemove }: CompareTableProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const { formatName } = useFormat();
  const { when, who } = useSearchSummary(criteria);
  const openProperty = useOpenProperty();
  const barOffset = useBarOffset();
  const isLargeText = useIsLargeText();
  const summaryParts = [t('vocabulary:count.places', { count: properties.length }), when, who];

  const photos = properties.map(({ card }) => (
    <View key={card.id}>
      <Photo uri={card.photos[0]?.url} blurhash={card.photos[0]?.blurhash} style={styles.photo} />
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          variant="overlay"
          size="tiny"
          label={t('compare.remove', { name: formatName(card) })}
          onPress={() => onRemove(card.id)}
        />
      </View>
    </View>
  ));
  const names = properties.map(({ card }) => (
    <Text key={card.id} variant="caption" weight="semibold" isCentered numberOfLines={3}>
      {formatName(card)}
    </Text>
  ));
  const viewButtons = properties.map(({ card }) => (
    <Button
      key={card.id}
      label={t('compare.view')}
      accessibilityLabel={t('compare.viewProperty', { name: formatName(card) })}
      variant="tinted"
      size="small"
      onPress={() => openProperty(card, criteria)}
    />
  ));

  return (
    <>
      <ScrollView stickyHeaderIndices={[NAME_ROW_INDEX]} contentContainerStyle={styles.content}>
        <CompareGridRow
          align="flex-end"
          cells={photos}
          label={
            <Text variant="footnote" weight="medium" color="secondary">
              {isLargeText ? joinDetails(...summaryParts) : summaryParts.filter(Boolean).join('\n')}
            </Text>
          }
        />
        <View style={styles.names}>
          <CompareGridRow align="flex-start" cells={names} />
        </View>
        <CompareRows properties={properties} criteria={criteria} />
      </ScrollView>
      <Divider />
      <CompareGridRow cells={viewButtons} style={[styles.footer, { paddingBottom: barOffset }]} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.sm },
  photo: { height: COMPARE_PHOTO_HEIGHT, marginHorizontal: spacing.xxs, borderRadius: radii.row },
  removeButton: { position: 'absolute', top: -spacing.xs, end: -spacing.xxs },
  names: { paddingVertical: spacing.sm, backgroundColor: colors.background },
  footer: { paddingTop: spacing.md },
});
