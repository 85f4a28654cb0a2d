import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/chat/composer';
import { DiscardGuard } from '@/components/state/discard-guard';
import { useClientId } from '@/hooks/use-client-id';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useIsOnline } from '@/hooks/use-is-online';
import { type Ticket, useReplyToTicketMutation } from '@/store/api';

import { NewTicketBar } from './new-ticket-bar';

/** If staff close the ticket while a reply is being typed, its text moves to a new ticket. */
export function ReplyComposer({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation('support');
  const isOnline = useIsOnline();
  const [replyToTicket] = useReplyToTicketMutation();
  const sendWithClientId = useClientId();
  const form = useForm({ defaultValues: { text: '' } });
  const { field } = useController({ control: form.control, name: 'text' });
  const { errors, isSubmitting } = form.formState;

  const submitReply = useFormSubmit(form, async ({ text }) => {
    await sendWithClientId({ text: text.trim() }, (ticketReplyInput) =>
      replyToTicket({ id: ticket.id, ticketReplyInput }).unwrap(),
    );
    form.reset();
  });

  if (ticket.status === 'closed') {
    return <NewTicketBar text={field.value} />;
  }
  return (
    <>
      <Composer
        label={t('thread.reply')}
        value={field.value}
        onChangeText={field.onChange}
        onSend={submitReply}
        error={(errors.text ?? errors.root)?.message}
        isBusy={isSubmitting}
        isSendDisabled={!isOnline}
      />
      <DiscardGuard hasUnsavedInput={field.value.trim() !== ''} />
    </>
  );
}
