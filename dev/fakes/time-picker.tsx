import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { useFormat } from '@/hooks/use-format';
import type { TimePickerProps } from '@/services/services';

const HOURLY_TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

/** Offers each full hour as a button. */
export function FakeTimePicker({
  isOpen,
  title,
  value,
  onConfirm,
  onClose,
}: TimePickerProps): ReactElement {
  const { formatTime } = useFormat();

  function selectTime(time: string): void {
    onConfirm(time);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Row gap="sm" isWrapping>
        {HOURLY_TIMES.map((time) => (
          <View key={time} style={styles.cell}>
            <Chip
              label={formatTime(time)}
              isSelected={time === value}
              onPress={() => selectTime(time)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
});
