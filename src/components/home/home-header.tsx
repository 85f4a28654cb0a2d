import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { OptionList } from '@/components/ui/option-list';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, iconSizes, radii, sizes, spacing } from '@/constants/theme';
import { governorates } from '@/constants/vocabulary';
import type { Governorate } from '@/store/api';

interface HomeHeaderProps {
  governorate?: Governorate;
  onGovernorateChange: (governorate?: Governorate) => void;
}

/** The logo and the governorate picker. */
export function HomeHeader({ governorate, onGovernorateChange }: HomeHeaderProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getLabel(value?: Governorate): string {
    return value ? t(`vocabulary:governorate.${value}`) : t('allGovernorates');
  }

  function selectGovernorate(value?: Governorate): void {
    setIsPickerOpen(false);
    onGovernorateChange(value);
  }

  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Logo />
      <Touchable
        accessibilityHint={t('home.chooseGovernorate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.picker}
      >
        <Icon name="pinFilled" color="primary" />
        <Text variant="label" weight="medium" numberOfLines={1} style={styles.label}>
          {getLabel(governorate)}
        </Text>
        <Icon name="chevronDown" size={iconSizes.sm} />
      </Touchable>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('home.chooseGovernorate')}
      >
        <OptionList
          label={t('home.chooseGovernorate')}
          options={[undefined, ...governorates].map((value) => ({ value, label: getLabel(value) }))}
          value={governorate}
          onChange={selectGovernorate}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginTop: spacing.xs, paddingHorizontal: spacing.gutter },
  picker: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
});
