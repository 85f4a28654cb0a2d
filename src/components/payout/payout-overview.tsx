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
import { MonthlyCard } from './monthly-card';

/** Everything above the list of payouts. */
export function PayoutOverview({ summary }: { summary: PayoutSummary }): ReactElement {
  const { t } = useTranslation('payout');
  return (
    <Column gap="md">
      <MonthlyCard months={summary.months} />
      <BankAccountCard account={summary.bankAccount} />
      <Card gap="sm">
        <AmountRow label={t('balance.upcoming')} amount={summary.upcomingAmount} />
        <AmountRow label={t('balance.scheduled')} amount={summary.scheduledAmount} />
        <AmountRow label={t('balance.paid')} amount={summary.paidAmount} amountColor="success" />
        <Divider />
        <IconText icon="info" text={t('balance.schedule')} />
      </Card>
      <View style={styles.listTitle}>
        <SectionHeader title={t('history.title')} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  listTitle: { paddingVertical: spacing.sm },
});
