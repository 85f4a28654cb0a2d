import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ListGroup } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { CriteriaEditorProps } from '@/utils/search-criteria';

import { FamiliesOnlyRow, GuestCountRow } from './criteria-rows';

const GROUP_SIZES = [2, 6, 10, 15, 25, 50, 100, 200, 400];

export function WhoStep({ criteria, onChange }: CriteriaEditorProps): ReactElement {
  const { t } = useTranslation(['search', 'vocabulary']);
  return (
    <Column gap="lg">
      <ListGroup>
        <GuestCountRow criteria={criteria} onChange={onChange} />
      </ListGroup>
      <Text variant="label" color="secondary">
        {t('sheet.who.groupSizes')}
      </Text>
      <Row role="radiogroup" aria-label={t('sheet.who.groupSizes')} gap="sm" isWrapping>
        {GROUP_SIZES.map((guests) => (
          <View key={guests} style={styles.groupSize}>
            <Chip
              role="radio"
              label={t('vocabulary:count.guests', { count: guests })}
              isSelected={criteria.guests === guests}
              onPress={() => onChange({ guests })}
            />
          </View>
        ))}
      </Row>
      <ListGroup>
        <FamiliesOnlyRow criteria={criteria} onChange={onChange} />
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  groupSize: { flexGrow: 1, minWidth: '31%' },
});
