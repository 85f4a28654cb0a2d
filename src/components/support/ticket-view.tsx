import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Bubble } from '@/components/chat/bubble';
import { OfflineBanner } from '@/components/state/offline-banner';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Header } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { Ticket, TicketReply, TicketThread } from '@/store/api';
import { isolateLtr, joinDetails } from '@/utils/text';

import { ReplyComposer } from './reply-composer';
import { TicketHeading } from './ticket-heading';

function TicketSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { bookingId, bookingRef } = ticket;
  return (
    <Card padding="none">
      <Column style={styles.heading}>
        <TicketHeading ticket={ticket} />
      </Column>
      {bookingId && bookingRef ? (
        <Column style={styles.booking}>
          <Divider />
          <ListRow
            start={<Icon name="calendar" color="secondary" />}
            title={t('bookingRef', { reference: isolateLtr(bookingRef) })}
            onPress={() => navigation.navigate('BookingDetail', { bookingId })}
          />
        </Column>
      ) : null}
    </Card>
  );
}

function TicketMessage({ text, createdAt, isFromStaff }: Omit<TicketReply, 'id'>): ReactElement {
  const { t } = useTranslation(['support', 'chat']);
  const { formatInstant } = useFormat();
  const authorName = isFromStaff ? t('staffName') : t('chat:you');
  return (
    <Bubble text={text} authorName={authorName} isOwn={!isFromStaff}>
      <Text variant="footnote" color="secondary" style={styles.caption}>
        {joinDetails(isFromStaff && authorName, formatInstant(createdAt))}
      </Text>
    </Bubble>
  );
}

export function TicketView({ ticket, replies }: TicketThread): ReactElement {
  const { t } = useTranslation('support');
  const scrollRef = useRef<ScrollView>(null);
  const isClosed = ticket.status === 'closed';

  function scrollToLastReply(): void {
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('thread.title')} />}
      footer={<ReplyComposer ticket={ticket} />}
    >
      <OfflineBanner hasGutter message={isClosed ? undefined : t('thread.offline')} />
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={scrollToLastReply}
        onLayout={scrollToLastReply}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={styles.content}
      >
        <TicketSummary ticket={ticket} />
        <TicketMessage text={ticket.text} createdAt={ticket.createdAt} isFromStaff={false} />
        {replies.map(({ id, ...reply }) => (
          <TicketMessage key={id} {...reply} />
        ))}
        {ticket.status === 'open' && <Notice icon="bell" message={t('thread.awaitingAnswer')} />}
        {isClosed && <Notice tone="neutral" icon="lock" message={t('thread.closed')} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  heading: { padding: spacing.md },
  booking: { paddingHorizontal: spacing.lg },
  caption: { paddingHorizontal: spacing.xs },
});
