import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';

/** The booking screen's footer while offline, when neither payment nor a request can follow. */
export function OfflineBookBar(): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <ActionBar>
      <Button label={t('form.book')} icon="offline" disabled onPress={() => undefined} />
    </ActionBar>
  );
}
