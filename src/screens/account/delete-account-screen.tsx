import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionForm } from '@/components/account/deletion-form';
import { BlockingBookings, MissingBankAccount } from '@/components/account/deletion-obstacles';
import { IntroListSkeleton } from '@/components/account/intro-list-skeleton';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { type DeletionCheck, useGetDeletionCheckQuery } from '@/store/api';

function renderDeletionStep(check: DeletionCheck): ReactElement {
  if (check.blockingBookings.length > 0) {
    return <BlockingBookings bookings={check.blockingBookings} />;
  }
  if (check.isBankAccountRequired) {
    return <MissingBankAccount owedAmount={check.owedAmount} />;
  }
  return <DeletionForm owedAmount={check.owedAmount} />;
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const query = useGetDeletionCheckQuery();
  return (
    <Screen header={<Header title={t('deletion.title')} />}>
      {query.currentData && <OfflineBanner message={t('deletion.offline')} />}
      <QueryState query={query} skeleton={<IntroListSkeleton rowCount={4} />}>
        {renderDeletionStep}
      </QueryState>
    </Screen>
  );
}
