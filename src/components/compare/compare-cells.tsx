import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { iconSizes } from '@/constants/theme';

interface TextCellProps {
  text: string;
  note?: string;
  isBest?: boolean;
  isLarge?: boolean;
}

export function TextCell({
  text,
  note,
  isBest = false,
  isLarge = false,
}: TextCellProps): ReactElement {
  return (
    <Column accessible>
      <Text
        variant={isLarge ? 'label' : 'footnote'}
        weight={isLarge || isBest ? 'bold' : 'medium'}
        color={isBest ? 'green' : 'text'}
        isCentered
      >
        {text}
      </Text>
      {note ? (
        <Text variant="footnote" color={isBest ? 'green' : 'secondary'} isCentered>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

export function BooleanCell({ value }: { value: boolean }): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Column
      accessible
      role="img"
      aria-label={t(value ? 'compare.yes' : 'compare.no')}
      align="center"
    >
      {value ? (
        <Icon name="checkCircleFilled" size={iconSizes.lg} color="green" />
      ) : (
        <Icon name="minus" size={iconSizes.sm} color="secondary" />
      )}
    </Column>
  );
}
