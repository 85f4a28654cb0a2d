import type { ReactElement } from 'react';

import { Column } from './stack';
import { Text } from './text';

interface LabelledValueProps {
  label: string;
  value: string;
  detail?: string;
  isCentered?: boolean;
}

/** One cell of a row of facts. It takes an equal part of the row's free width. */
export function LabelledValue({
  label,
  value,
  detail,
  isCentered,
}: LabelledValueProps): ReactElement {
  return (
    <Column accessible isFlexible>
      <Text variant="footnote" color="secondary" isCentered={isCentered}>
        {label}
      </Text>
      <Text weight="semibold" isCentered={isCentered}>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondary" isCentered={isCentered}>
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}
