import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Seal } from '@/components/ui/seal';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, type Tone } from '@/constants/theme';
import { useDayLabel } from '@/hooks/use-day-label';
import type { Ticket, TicketStatus } from '@/store/api';
import { getMuscatDate } from '@/utils/dates';

import { CATEGORY_SEALS, getReportKind } from './ticket-subject';

const STATUS_TONES: Record<TicketStatus, Tone> = {
  open: 'primary',
  answered: 'success',
  closed: 'neutral',
};

export function TicketHeading({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const lastActivityDay = useDayLabel(getMuscatDate(ticket.updatedAt));
  const reportKind = getReportKind(ticket);
  return (
    <Row gap="md">
      <Seal {...CATEGORY_SEALS[ticket.category]} size={sizes.touchTarget} />
      <Column isFlexible>
        <Text weight="semibold">
          {reportKind ? t(`report.${reportKind}.subject`) : t(`category.${ticket.category}`)}
        </Text>
        <Text variant="caption" color="secondary">
          {lastActivityDay}
        </Text>
      </Column>
      <Badge label={t(`status.${ticket.status}`)} tone={STATUS_TONES[ticket.status]} />
    </Row>
  );
}
