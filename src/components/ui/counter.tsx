import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

import { IconButton } from './icon-button';
import { Row } from './stack';
import { Text } from './text';

interface CounterProps {
  /** Names the counted quantity in the buttons' accessibility labels. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Counter({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
}: CounterProps): ReactElement {
  const { t } = useTranslation();

  function changeValue(delta: number): void {
    playSelectionHaptic();
    onChange(value + delta);
  }

  return (
    <Row>
      <IconButton
        icon="minus"
        label={t('counter.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text aria-live="polite" variant="subheading" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('counter.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: sizes.touchTarget },
});
