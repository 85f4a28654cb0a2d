import type { ReactElement, ReactNode } from 'react';

import { Avatar } from './avatar';
import { Column, Row } from './stack';
import { Text } from './text';

interface PersonRowProps {
  name: string;
  /** Defaults to `name`. */
  title?: string;
  detail: string;
  /** The buttons that contact the person. */
  children?: ReactNode;
}

export function PersonRow({ name, title = name, detail, children }: PersonRowProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column accessible isFlexible>
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
