import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { playSelectionHaptic } from '@/utils/haptics';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

interface StarPickerProps {
  /** 0 until a star is chosen. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarPicker({ value, onChange, error }: StarPickerProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const selectedValue = STAR_VALUES.find((starValue) => starValue === value);

  function selectValue(starValue: number): void {
    playSelectionHaptic();
    onChange(starValue);
  }

  return (
    <Column gap="sm" align="center" style={styles.picker}>
      <Text role="heading" variant="title" isCentered>
        {t('form.question')}
      </Text>
      <Row role="radiogroup" aria-label={t('form.question')}>
        {STAR_VALUES.map((starValue) => (
          <Touchable
            key={starValue}
            role="radio"
            aria-label={t('common:rating.stars', { value: starValue })}
            aria-checked={starValue === value}
            onPress={() => selectValue(starValue)}
            style={styles.star}
          >
            <Icon
              name={starValue <= value ? 'starFilled' : 'star'}
              color={starValue <= value ? 'star' : 'secondary'}
              size={sizes.touchTarget}
              strokeWidth={1}
            />
          </Touchable>
        ))}
      </Row>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="label" weight="medium" color={selectedValue ? 'text' : 'secondary'}>
          {t(selectedValue ? `form.starLabel.${selectedValue}` : 'form.starsHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  picker: { paddingVertical: spacing.sm },
  star: { padding: spacing.xs },
});
