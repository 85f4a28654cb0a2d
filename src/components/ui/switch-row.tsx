import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow } from './list-row';
import { Touchable } from './touchable';

const trackColor = { false: colors.disabled, true: colors.primary };

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        end={
          <View aria-hidden>
            <Switch
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              trackColor={trackColor}
              thumbColor={colors.background}
            />
          </View>
        }
      />
    </Touchable>
  );
}
