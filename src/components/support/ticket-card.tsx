import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { UserText } from '@/components/ui/user-text';
import { spacing } from '@/constants/theme';
import type { Ticket } from '@/store/api';
import { isolateLtr } from '@/utils/text';

import { TicketHeading } from './ticket-heading';

export const TicketCard = memo(function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { id, bookingRef, text } = ticket;
  return (
    <Card
      gap="md"
      onPress={() => navigation.navigate('Ticket', { ticketId: id })}
      style={styles.card}
    >
      <TicketHeading ticket={ticket} />
      <UserText variant="label" numberOfLines={2}>
        {text}
      </UserText>
      {bookingRef ? (
        <IconText icon="calendar" text={t('bookingRef', { reference: isolateLtr(bookingRef) })} />
      ) : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
