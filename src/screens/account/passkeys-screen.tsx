import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IntroListSkeleton } from '@/components/account/intro-list-skeleton';
import { PasskeyRow } from '@/components/account/passkey-row';
import { RemovePasskeySheet } from '@/components/account/remove-passkey-sheet';
import { OfflineBanner } from '@/components/state/offline-banner';
import { QueryState } from '@/components/state/query-state';
import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { showToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePasskeys } from '@/hooks/use-passkeys';
import { type PasskeyList, useListPasskeysQuery } from '@/store/api';

export function PasskeysScreen(): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const query = useListPasskeysQuery();
  const { isSupported, registerPasskey } = usePasskeys();
  const [passkeyIdToRemove, setPasskeyIdToRemove] = useState<string | null>(null);

  const [addPasskey, isAdding] = useAsyncAction(async () => {
    if (await registerPasskey()) {
      showToast(t('passkeys.added'), 'success');
    }
  }, t('passkeys.addFailed'));

  function renderPasskeys({ items }: PasskeyList): ReactElement {
    const title = t('passkeys.introTitle');
    const hint = t('passkeys.introHint');
    if (items.length === 0) {
      return <EmptyState icon="key" title={title} hint={hint} />;
    }
    return (
      <>
        <ScreenIntro icon="keyFilled" tone="pink" title={title} subtitle={hint} />
        <ListGroup>
          {items.map((passkey) => (
            <PasskeyRow
              key={passkey.id}
              passkey={passkey}
              onRemove={() => setPasskeyIdToRemove(passkey.id)}
            />
          ))}
        </ListGroup>
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('passkeys.title')} />}
      footer={
        query.currentData && (
          <ActionBar>
            <Button
              label={t('passkeys.add')}
              icon="plus"
              isBusy={isAdding}
              disabled={!isOnline || !isSupported}
              onPress={addPasskey}
            />
          </ActionBar>
        )
      }
    >
      {query.currentData && <OfflineBanner message={t('offline')} />}
      {!isSupported && <Notice tone="neutral" message={t('passkeys.unsupported')} />}
      <QueryState query={query} skeleton={<IntroListSkeleton rowCount={1} />}>
        {renderPasskeys}
      </QueryState>
      <RemovePasskeySheet
        passkeyId={passkeyIdToRemove}
        onClose={() => setPasskeyIdToRemove(null)}
      />
    </Screen>
  );
}
