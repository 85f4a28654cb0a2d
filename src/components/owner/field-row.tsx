import { Children, type ReactElement, type ReactNode } from 'react';

import { Column, Row } from '@/components/ui/stack';

/** Lays out short fields side by side with equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => field && <Column isFlexible>{field}</Column>)}
    </Row>
  );
}
