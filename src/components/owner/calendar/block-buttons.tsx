import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reportOutcome } from '@/components/state/outcome';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBlockDaysMutation, useUnblockDaysMutation } from '@/store/api';
import type { InclusiveRange, RangeSummary } from '@/utils/owner-calendar';

interface BlockButtonsProps {
  propertyId: string;
  range: InclusiveRange;
  summary: RangeSummary;
  onDone: () => void;
}

/** Offers to block the free dates of `range` and to unblock its blocked dates. */
export function BlockButtons({
  propertyId,
  range,
  summary,
  onDone,
}: BlockButtonsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const isOnline = useIsOnline();
  const [blockDays, { isLoading: isBlocking }] = useBlockDaysMutation();
  const [unblockDays, { isLoading: isUnblocking }] = useUnblockDaysMutation();
  const { blockedCount, freeCount } = summary;
  const isMixed = blockedCount > 0 && freeCount > 0;

  async function changeDates(
    mutate: typeof blockDays | typeof unblockDays,
    message: string,
  ): Promise<void> {
    if (await reportOutcome(mutate({ id: propertyId, ...range }), message)) {
      onDone();
    }
  }

  return (
    <>
      {blockedCount > 0 && (
        <Button
          label={
            isMixed ? t('selection.unblock') : t('selection.unblockCount', { count: blockedCount })
          }
          variant="success"
          isBusy={isUnblocking}
          disabled={!isOnline}
          onPress={() => changeDates(unblockDays, t('selection.unblocked'))}
          style={styles.button}
        />
      )}
      {freeCount > 0 && (
        <Button
          label={isMixed ? t('selection.block') : t('selection.blockCount', { count: freeCount })}
          isBusy={isBlocking}
          disabled={!isOnline}
          onPress={() => changeDates(blockDays, t('selection.blocked'))}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
