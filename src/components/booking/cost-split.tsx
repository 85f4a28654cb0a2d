import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Counter } from '@/components/ui/counter';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { type StayPlan, useSharePlan } from '@/hooks/use-share-plan';
import { MAX_PAYER_COUNT, MIN_PAYER_COUNT, splitCost } from '@/utils/cost-split';

import { AmountRow } from './amount-row';

interface CostSplitProps {
  plan: StayPlan;
  payerCount: number;
  onPayerCountChange: (payerCount: number) => void;
}

function ShareTable({ total, payerCount }: { total: number; payerCount: number }): ReactElement {
  const { t } = useTranslation(['booking', 'vocabulary']);
  const { formatMoney } = useFormat();
  return (
    <Card variant="tinted" gap="md">
      {splitCost(total, payerCount).map((share) => (
        <Row key={share.amount} accessible justify="space-between" isWrapping>
          <Text>{t('vocabulary:count.people', { count: share.payerCount })}</Text>
          <Text variant="heading" weight="bold" color="primary">
            {t('split.each', { amount: formatMoney(share.amount) })}
          </Text>
        </Row>
      ))}
      <Divider />
      <AmountRow label={t('price.total')} amount={total} />
    </Card>
  );
}

/** The last row of a card: the share per person, which opens a sheet to change and share it. */
export function CostSplit({ plan, payerCount, onPayerCountChange }: CostSplitProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatMoney } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sharePlan = useSharePlan(plan, payerCount);
  const [largestShare] = splitCost(plan.total, payerCount);

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Icon name="users" color="primary" />
        <Text variant="label" weight="medium" color="primary" style={styles.label}>
          {t('split.perPerson', { count: payerCount })}
        </Text>
        <Text variant="label" weight="semibold" color="primary">
          {formatMoney(largestShare.amount)}
        </Text>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('split.title')}
        footer={
          <ActionBar>
            <Button label={t('split.sharePlan')} icon="share" onPress={sharePlan} />
          </ActionBar>
        }
      >
        <ListRow
          title={t('split.payers')}
          end={
            <Counter
              label={t('split.payers')}
              value={payerCount}
              min={MIN_PAYER_COUNT}
              max={MAX_PAYER_COUNT}
              onChange={onPayerCountChange}
            />
          }
        />
        <ShareTable total={plan.total} payerCount={payerCount} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's gap and padding.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
