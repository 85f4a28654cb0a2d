import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/icon-text';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { BookingRole } from '@/hooks/use-booking';
import { useFormat } from '@/hooks/use-format';
import { useRequestRemainingMs } from '@/hooks/use-remaining-ms';
import { useToday } from '@/hooks/use-server-time';
import { getMuscatDate } from '@/utils/dates';

interface RequestCountdownProps {
  expiresAt: string;
  role: BookingRole;
}

export function RequestCountdownCaption({ expiresAt, role }: RequestCountdownProps): ReactElement {
  const { t } = useTranslation('booking');
  const duration = useFormat().formatDuration(useRequestRemainingMs(expiresAt));
  return <IconText icon="hourglass" text={t(`countdown.replyTime.${role}`, { duration })} />;
}

export function RequestCountdownNotice({ expiresAt, role }: RequestCountdownProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDuration, formatInstantTime } = useFormat();
  const duration = formatDuration(useRequestRemainingMs(expiresAt));
  // A request lasts at most 24 hours.
  const day = getMuscatDate(expiresAt) > useToday() ? 'tomorrow' : 'today';
  const instant = t(`countdown.${day}`, { time: formatInstantTime(expiresAt) });
  return (
    <Notice
      tone="warning"
      icon="clock"
      message={t(`countdown.replyBy.${role}`, { instant })}
      end={
        <Text variant="label" weight="semibold" color="warning">
          {t('countdown.timeLeft', { duration })}
        </Text>
      }
    />
  );
}
