import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/action-bar';
import { Button } from '@/components/ui/button';

/** `text` prefills the new ticket. */
export function NewTicketBar({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  return (
    <ActionBar>
      <Button
        label={t('newTicket')}
        icon="plus"
        onPress={() => navigation.navigate('NewTicket', { text })}
      />
    </ActionBar>
  );
}
