import type { ReactElement } from 'react';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface StepHeadingProps {
  title: string;
  hint: string;
  detail?: string;
}

export function StepHeading({ title, hint, detail }: StepHeadingProps): ReactElement {
  return (
    <Column gap="xxs">
      <Row gap="md">
        <Column isFlexible>
          <Text role="heading" aria-live="polite" variant="title">
            {title}
          </Text>
        </Column>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Row>
      <Text variant="label" color="secondary">
        {hint}
      </Text>
    </Column>
  );
}
