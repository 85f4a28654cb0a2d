import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { radii } from '@/constants/theme';
import type { QueryResult } from '@/hooks/use-paged-list';
import type { PayoutSummary } from '@/store/api';

import { PAYOUT_CARD_HEIGHT, PayoutCard } from './payout-card';

export function PayoutSection({ query }: { query: QueryResult<PayoutSummary> }): ReactElement {
  const { t } = useTranslation('owner');
  const navigation = useNavigation();
  const summary = query.currentData;

  if (!summary && query.isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={PAYOUT_CARD_HEIGHT} radius={radii.sheet} />
      </SkeletonGroup>
    );
  }
  return (
    <Column gap="md">
      <PayoutCard summary={summary} />
      {summary && !summary.bankAccount && (
        <Notice
          tone="warning"
          icon="wallet"
          message={t('payouts.ibanPrompt')}
          actionLabel={t('payouts.addIban')}
          onAction={() => navigation.navigate('BankAccount')}
        />
      )}
    </Column>
  );
}
