import type { ReactElement } from 'react';

import { sizes, type Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { Seal } from './seal';
import { Column } from './stack';
import { Text } from './text';

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
}

/** The badge, heading and explanation at the top of a screen with a single task. */
export function ScreenIntro({ icon, tone, title, subtitle }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="lg">
      <Seal icon={icon} tone={tone} size={sizes.header} />
      <Column gap="xs">
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text color="secondary">{subtitle}</Text>
      </Column>
    </Column>
  );
}
