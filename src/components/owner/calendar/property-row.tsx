import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Thumbnail } from '@/components/ui/photo';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { usePropertyName } from '@/hooks/use-property-name';
import type { OwnerProperty } from '@/store/api';

interface PropertyRowProps extends ComponentProps<typeof Touchable> {
  property: OwnerProperty;
  details: string;
  icon?: IconName;
  isSelected?: boolean;
}

export function PropertyRow({
  property,
  details,
  icon,
  isSelected,
  ...touchableProps
}: PropertyRowProps): ReactElement {
  const formatPropertyName = usePropertyName();
  const [cover] = property.photos;
  return (
    <Touchable {...touchableProps} style={[styles.row, isSelected && styles.selected]}>
      <Thumbnail uri={cover?.cardUrl} blurhash={cover?.blurhash} />
      <Column isFlexible>
        <Text weight="semibold" numberOfLines={1}>
          {formatPropertyName(property)}
        </Text>
        <Text variant="caption" color="secondary">
          {details}
        </Text>
      </Column>
      {icon && <Icon name={icon} color={isSelected ? 'primary' : 'text'} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radii.row,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    opacity: 1,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
