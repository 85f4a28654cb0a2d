import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnablePush } from '@/hooks/use-enable-push';
import { draftChanged, messageQueued, selectDraft } from '@/store/chat-slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { Composer } from './composer';

interface MessageComposerProps {
  conversationId: string;
  onQueued: () => void;
}

/** The only subscriber to the draft, so that typing re-renders nothing else. */
export function MessageComposer({ conversationId, onQueued }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, conversationId));
  const enablePush = useEnablePush();

  function queueMessage(text: string): void {
    dispatch(messageQueued({ conversationId, text }));
    onQueued();
    enablePush();
  }

  return (
    <Composer
      label={t('composer.label')}
      value={draft}
      onChangeText={(text) => dispatch(draftChanged({ conversationId, text }))}
      onSend={queueMessage}
    />
  );
}
