import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Thumbnail } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Conversation } from '@/store/api';

interface ConversationPropertyProps {
  conversation: Conversation;
  isGuest: boolean;
}

/** The property that a conversation is about. It hides while the keyboard needs the space. */
export function ConversationProperty({
  conversation: { fromPrice, pricingUnit, property, propertyId },
  isGuest,
}: ConversationPropertyProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { formatName, formatPrice } = useFormat();
  const navigation = useNavigation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { coverPhoto, isPublished } = property;

  if (isKeyboardVisible) {
    return null;
  }
  return (
    <Card padding="sm" style={styles.card}>
      <Row gap="sm">
        <Touchable
          disabled={!isPublished}
          onPress={() => navigation.navigate('PropertyDetail', { propertyId })}
          style={styles.link}
        >
          <Row gap="md">
            <Thumbnail uri={coverPhoto?.url} blurhash={coverPhoto?.blurhash} size={sizes.button} />
            <Column isFlexible>
              <Text variant="label" weight="semibold" numberOfLines={1}>
                {formatName(property)}
              </Text>
              <Text variant="caption" color="secondary">
                {fromPrice === undefined
                  ? t('property.unavailable')
                  : t(`property.fromPrice.${pricingUnit}`, { price: formatPrice(fromPrice) })}
              </Text>
            </Column>
          </Row>
        </Touchable>
        {isGuest && isPublished && (
          <Button
            label={t('property.book')}
            variant="tinted"
            size="small"
            onPress={() => navigation.navigate('Booking', { propertyId })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  // An unpublished property has no page to open, but its name must stay readable.
  link: { flex: 1, opacity: 1 },
});
