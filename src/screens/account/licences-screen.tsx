import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { credits } from '@/constants/credits';
import { licenceUrls, permissionNotices } from '@/constants/licences';
import { useServices } from '@/services/context';
import { isolateLtr } from '@/utils/text';

function CreditGroup({ group }: { group: keyof typeof credits }): ReactElement {
  const { t } = useTranslation('account');
  const { browser } = useServices();
  return (
    <ListGroup title={t(`licences.${group}`)}>
      {credits[group].map(([name, attribution, sourceUrl]) => (
        <ListRow
          key={name}
          title={name}
          subtitle={isolateLtr(attribution)}
          onPress={() => browser.openPage(sourceUrl)}
        />
      ))}
    </ListGroup>
  );
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { browser } = useServices();
  return (
    <Screen header={<Header title={t('licences.title')} />}>
      <Text color="secondary">{t('licences.intro')}</Text>
      <CreditGroup group="design" />
      <Column gap="sm">
        <CreditGroup group="maps" />
        <Text variant="caption" color="secondary">
          {t('licences.mapChanges')}
        </Text>
      </Column>
      <CreditGroup group="software" />
      <ListGroup title={t('licences.texts')}>
        {Object.entries(licenceUrls).map(([licence, url]) => (
          <ListRow key={licence} title={licence} onPress={() => browser.openPage(url)} />
        ))}
      </ListGroup>
      {Object.entries(permissionNotices).map(([licence, paragraphs]) => (
        <Card key={licence} gap="sm">
          <Text role="heading" weight="medium" style={styles.english}>
            {licence}
          </Text>
          <Text variant="footnote" color="secondary" style={styles.english}>
            {paragraphs.join('\n\n')}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  english: { writingDirection: 'ltr' },
});
