import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { Seal } from '@/components/ui/seal';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, type Tone } from '@/constants/theme';

interface PromptCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  actionLabel: string;
  onAction: () => void;
}

export function PromptCard({
  icon,
  tone,
  title,
  hint,
  actionLabel,
  onAction,
}: PromptCardProps): ReactElement {
  return (
    <Card gap="lg">
      <Row gap="md">
        <Seal icon={icon} tone={tone} variant="tinted" size={sizes.header} />
        <Column isFlexible>
          <Text variant="subheading">{title}</Text>
          <Text variant="label" color="secondary">
            {hint}
          </Text>
        </Column>
      </Row>
      <Button label={actionLabel} onPress={onAction} />
    </Card>
  );
}
