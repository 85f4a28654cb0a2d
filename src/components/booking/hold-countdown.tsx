import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import type { BookingRole } from '@/hooks/use-booking';
import { useRemainingMs } from '@/hooks/use-remaining-ms';
import type { Booking } from '@/store/api';
import { formatCountdown } from '@/utils/countdown';

interface HoldTimerProps {
  label: string;
  startedAt: string;
  expiresAt: string;
  isInCard: boolean;
}

function HoldTimer({ label, startedAt, expiresAt, isInCard }: HoldTimerProps): ReactElement {
  const holdMs = Date.parse(expiresAt) - Date.parse(startedAt);
  const remainingMs = useRemainingMs(expiresAt, holdMs, SECOND_MS);
  return (
    <Column gap="sm" style={[styles.panel, !isInCard && styles.pagePanel]}>
      <Row accessible role="timer" gap="sm">
        <Icon name="clock" color="warning" />
        <Text variant="label" color="warning" style={[styles.label, !isInCard && styles.pageLabel]}>
          {label}
        </Text>
        <Text variant="subheading" weight="bold" color="warning">
          {formatCountdown(remainingMs)}
        </Text>
      </Row>
      <ProgressBar
        progress={remainingMs / holdMs}
        label={label}
        color="warning"
        trackColor="warningBorder"
      />
    </Column>
  );
}

interface HoldCountdownProps {
  booking: Pick<Booking, 'status' | 'holdStartedAt' | 'holdExpiresAt'>;
  role: BookingRole;
  isInCard?: boolean;
}

/** Renders nothing unless the booking is awaiting payment. */
export function HoldCountdown({
  booking,
  role,
  isInCard = false,
}: HoldCountdownProps): ReactElement | null {
  const { t } = useTranslation('booking');
  const { status, holdStartedAt, holdExpiresAt } = booking;
  if (status !== 'awaiting_payment' || !holdStartedAt || !holdExpiresAt) {
    return null;
  }
  const label = t(`countdown.hold.${role}`);
  return (
    <HoldTimer
      label={label}
      startedAt={holdStartedAt}
      expiresAt={holdExpiresAt}
      isInCard={isInCard}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.row, backgroundColor: colors.warningTint },
  label: { flex: 1 },
  // Outside a card, the border, icon and text align with those of an adjacent `Notice`.
  pagePanel: {
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.warningBorder,
  },
  pageLabel: { marginStart: spacing.xs },
});
