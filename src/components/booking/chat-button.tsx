import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenConversation } from '@/hooks/use-open-conversation';
import type { ConversationInput } from '@/store/api';

interface ChatButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'style'
> {
  conversationInput: ConversationInput;
}

export function ChatButton({ conversationInput, ...buttonProps }: ChatButtonProps): ReactElement {
  const { t } = useTranslation('booking');
  const { openConversation, isOpening } = useOpenConversation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('detail.chat')}
      icon="chat"
      variant="tinted"
      size="small"
      isBusy={isOpening}
      disabled={!isOnline}
      onPress={() => openConversation(conversationInput)}
      {...buttonProps}
    />
  );
}
