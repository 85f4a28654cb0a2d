import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import type { BookingGroup } from '@/store/api';

const GROUPS: BookingGroup[] = ['upcoming', 'past', 'cancelled'];

interface BookingGroupSwitchProps {
  value: BookingGroup;
  onChange: (group: BookingGroup) => void;
}

export function BookingGroupSwitch({ value, onChange }: BookingGroupSwitchProps): ReactElement {
  const { t } = useTranslation('booking');
  const options = GROUPS.map((group) => ({ value: group, label: t(`list.group.${group}`) }));
  return (
    <View style={styles.container}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
