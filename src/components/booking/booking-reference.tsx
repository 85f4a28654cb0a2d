import * as Clipboard from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { isolateLtr } from '@/utils/text';

/** A cell beside a `LabelledValue`. A tap copies the reference. */
export function BookingReference({ reference }: { reference: string }): ReactElement {
  const { t } = useTranslation('booking');

  async function copyReference(): Promise<void> {
    await Clipboard.setStringAsync(reference);
    showToast(t('stay.referenceCopied'), 'success');
  }

  return (
    <Touchable
      aria-label={t('stay.copyReference', { reference })}
      onPress={copyReference}
      style={styles.cell}
    >
      <Text variant="footnote" color="secondary">
        {t('stay.reference')}
      </Text>
      <Row gap="sm" isWrapping style={styles.value}>
        <Text weight="bold">{isolateLtr(reference)}</Text>
        <Icon name="copy" color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.touchTarget },
  // With large text, the icon extends into the gap between the cells before it wraps.
  value: { marginEnd: -spacing.lg },
});
