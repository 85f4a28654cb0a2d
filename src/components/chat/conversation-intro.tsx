import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { draftChanged } from '@/store/chat-slice';
import { useAppDispatch } from '@/store/hooks';

const SUGGESTED_QUESTIONS = ['children', 'earlyArrival'] as const;

interface ConversationIntroProps {
  conversationId: string;
  isGuest: boolean;
}

/** The empty state of a conversation. It offers a guest questions to start from. */
export function ConversationIntro({
  conversationId,
  isGuest,
}: ConversationIntroProps): ReactElement {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const questions = isGuest ? SUGGESTED_QUESTIONS.map((key) => t(`intro.questions.${key}`)) : [];
  return (
    <EmptyState
      icon="chat"
      title={t('intro.title')}
      hint={t(isGuest ? 'intro.guestHint' : 'intro.ownerHint')}
    >
      <Column gap="sm">
        {questions.map((text) => (
          <Chip
            key={text}
            label={text}
            onPress={() => dispatch(draftChanged({ conversationId, text }))}
          />
        ))}
      </Column>
    </EmptyState>
  );
}
