import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useIsSignedIn } from '@/hooks/use-current-user';
import { useRequireSignIn } from '@/hooks/use-require-sign-in';
import { useTicketPagesInfiniteQuery } from '@/store/api';

export function HelpGroup(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useIsSignedIn();
  const { currentData } = useTicketPagesInfiniteQuery(undefined, { skip: !isSignedIn });
  const latestTickets = currentData?.pages[0]?.items ?? [];
  const count = latestTickets.filter(({ status }) => status === 'answered').length;

  return (
    <ListGroup title={t('groups.help')}>
      <ListRow
        icon="supportFilled"
        tone="orange"
        title={t('help.support')}
        end={count > 0 && <Badge tone="success" label={t('help.replies', { count })} />}
        onPress={() => requireSignIn(() => navigation.navigate('Support'))}
      />
      <ListRow
        icon="chatFilled"
        title={t('help.complaints')}
        onPress={() =>
          requireSignIn(() => navigation.navigate('NewTicket', { category: 'complaint' }))
        }
      />
    </ListGroup>
  );
}
