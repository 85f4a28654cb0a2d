import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow } from '@/components/booking/amount-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import type { PayoutSummary } from '@/store/api';

import { BankAccountCard } from './bank-account-card';
import { getMonthTotal } from './month-segments';
import { MonthlyCard } from './monthly-card';

interface PayoutOverviewProps {
  summary: PayoutSummary;
  hasPayouts: boolean;
}

/** Everything above the list of payouts. */
export function PayoutOverview({ summary, hasPayouts }: PayoutOverviewProps): ReactElement {
  const { t } = useTranslation('payout');
  const hasChartData = summary.months.some((month) => getMonthTotal(month) > 0);
  return (
    <Column gap="md">
      {hasChartData && <MonthlyCard months={summary.months} />}
      <BankAccountCard account={summary.bankAccount} />
      <Card gap="sm">
        <AmountRow label={t('balance.upcoming')} amount={summary.upcomingAmount} />
        <AmountRow label={t('balance.scheduled')} amount={summary.scheduledAmount} />
        <AmountRow label={t('balance.paid')} amount={summary.paidAmount} amountColor="success" />
        <Divider />
        <IconText icon="info" text={t('balance.schedule')} />
      </Card>
      {hasPayouts && (
        <View style={styles.listTitle}>
          <SectionHeader title={t('listTitle')} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  listTitle: { paddingVertical: spacing.sm },
});
