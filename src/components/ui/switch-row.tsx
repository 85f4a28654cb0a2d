import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow } from './list-row';

const trackColor = { false: colors.disabled, true: colors.primary };

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      end={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={trackColor}
          thumbColor={colors.background}
        />
      }
    />
  );
}
