import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/ui/link-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { SearchCount } from '@/store/api';

/** The number of matches, beside the link to the map. */
export function ResultCount({ total }: { total?: SearchCount }): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  const navigation = useNavigation();
  return (
    <Row gap="md">
      <Column isFlexible aria-live="polite">
        {total && (
          <Text role="heading" variant="subheading">
            {total.isCapped
              ? t('results.cappedCount', { cap: total.count })
              : t('vocabulary:count.places', { count: total.count })}
          </Text>
        )}
      </Column>
      <LinkButton
        icon="map"
        label={t('results.showMap')}
        onPress={() => navigation.navigate('Map')}
      />
    </Row>
  );
}
