import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';

import type { IconName } from './icon';
import { Seal } from './seal';
import { Column } from './stack';
import { Text } from './text';

export const INTRO_SEAL_SIZE = 72;

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
}

/** The badge, heading and explanation at the top of a screen with a single task. */
export function ScreenIntro({ icon, tone, title, subtitle }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="md" align="center">
      <Seal icon={icon} tone={tone} size={INTRO_SEAL_SIZE} />
      <Column gap="xs">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {subtitle}
        </Text>
      </Column>
    </Column>
  );
}
