import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { credits } from '@/constants/credits';
import { useServices } from '@/services/context';
import { isolateLtr } from '@/utils/text';

const CREDIT_GROUPS = ['design', 'maps', 'software'] as const;

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { browser } = useServices();
  return (
    <Screen header={<Header title={t('licences.title')} />}>
      <Text color="secondary">{t('licences.intro')}</Text>
      {CREDIT_GROUPS.map((group) => (
        <ListGroup key={group} title={t(`licences.${group}`)}>
          {credits[group].map(([name, licence, url]) => (
            <ListRow
              key={name}
              title={name}
              subtitle={isolateLtr(licence)}
              onPress={() => browser.openPage(url)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
