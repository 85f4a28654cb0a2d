import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorSkeleton } from '@/components/owner/editor/editor-skeleton';
import { PropertyEditor } from '@/components/owner/editor/property-editor';
import { QueryState } from '@/components/state/query-state';
import { SignedOutState } from '@/components/state/signed-out-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useIsSignedIn } from '@/hooks/use-current-user';
import type { RootScreenProps } from '@/navigation/types';
import { useGetOwnerPropertyQuery } from '@/store/api';

export function PropertyEditorScreen({ route }: RootScreenProps<'PropertyEditor'>): ReactElement {
  const { t } = useTranslation('editor');
  const isSignedIn = useIsSignedIn();
  const propertyId = route.params?.propertyId;
  const query = useGetOwnerPropertyQuery(isSignedIn && propertyId ? { id: propertyId } : skipToken);

  if (isSignedIn && (!propertyId || query.currentData)) {
    return <PropertyEditor key={propertyId} initialProperty={query.currentData} />;
  }
  return (
    <Screen header={<Header backIcon="close" title={t(propertyId ? 'title.edit' : 'title.new')} />}>
      {isSignedIn ? (
        <QueryState query={query} skeleton={<EditorSkeleton />}>
          {() => null}
        </QueryState>
      ) : (
        <SignedOutState icon="home" title={t('signedOut.title')} hint={t('signedOut.hint')} />
      )}
    </Screen>
  );
}
