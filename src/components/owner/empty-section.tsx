import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Seal } from '@/components/ui/seal';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, type Tone } from '@/constants/theme';

interface EmptySectionProps {
  icon: IconName;
  tone: Tone;
  message: string;
}

/** The compact empty state of one section of a screen. */
export function EmptySection({ icon, tone, message }: EmptySectionProps): ReactElement {
  return (
    <Card variant="surface" padding="md">
      <Row gap="md">
        <Seal icon={icon} tone={tone} variant="tinted" size={sizes.touchTarget} />
        <Column isFlexible>
          <Text variant="label" color="secondary">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
