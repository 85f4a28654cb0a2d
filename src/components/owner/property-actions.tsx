import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { usePropertyName } from '@/hooks/use-property-name';
import type { OwnerProperty } from '@/store/api';

interface PropertyActionsProps {
  property: OwnerProperty;
  /** Reduces the edit button to its icon. */
  isCompact?: boolean;
}

export function PropertyActions({ property, isCompact }: PropertyActionsProps): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const navigation = useNavigation();
  const formatPropertyName = usePropertyName();
  const name = formatPropertyName(property);
  const editLabel = t('properties.editNamed', { name });

  function openEditor(): void {
    navigation.navigate('PropertyEditor', { propertyId: property.id });
  }

  return (
    <Row gap="sm">
      <Button
        label={t('properties.calendar')}
        accessibilityLabel={t('properties.calendarNamed', { name })}
        icon="calendar"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('OwnerCalendar', { propertyId: property.id })}
        style={styles.button}
      />
      {isCompact ? (
        <IconButton icon="edit" label={editLabel} onPress={openEditor} />
      ) : (
        <Button
          label={t('common:actions.edit')}
          accessibilityLabel={editLabel}
          icon="edit"
          variant="secondary"
          size="small"
          onPress={openEditor}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
