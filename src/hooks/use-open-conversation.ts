import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/components/ui/toast';
import { type ConversationInput, toApiError, useOpenConversationMutation } from '@/store/api';

import { useRequireSignIn } from './use-require-sign-in';

interface ConversationOpener {
  openConversation: (conversationInput: ConversationInput) => void;
  isOpening: boolean;
}

/** Finds or creates the conversation of a property or booking, after sign-in, and shows it. */
export function useOpenConversation(): ConversationOpener {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const [requestConversation, { isLoading }] = useOpenConversationMutation();

  async function showConversation(conversationInput: ConversationInput): Promise<void> {
    const { data: conversation, error } = await requestConversation({ conversationInput });
    if (conversation) {
      navigation.navigate('Conversation', { conversationId: conversation.id });
    } else {
      showToast(toApiError(error).message, 'error');
    }
  }

  return {
    openConversation: (input) => requireSignIn(() => showConversation(input)),
    isOpening: isLoading,
  };
}
