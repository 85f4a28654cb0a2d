import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/state/offline-banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session-thunks';

/** Stays mounted after sign-out, so that its sheet can finish closing. */
export function SessionGroup(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSignedIn = useIsSignedIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmSignOut(): void {
    setIsSheetOpen(false);
    void dispatch(signOut());
  }

  return (
    <>
      {isSignedIn && (
        <ListGroup>
          <ListRow
            icon="logoutFilled"
            tone="neutral"
            title={t('signOut.action')}
            hasChevron={false}
            onPress={() => setIsSheetOpen(true)}
          />
          <ListRow
            icon="trashFilled"
            title={t('deletion.title')}
            isDestructive
            hasChevron={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      )}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onConfirm={confirmSignOut}
        onClose={() => setIsSheetOpen(false)}
      >
        <OfflineBanner message={t('signOut.offlineWarning')} />
      </ConfirmSheet>
    </>
  );
}
