import { apiMock } from '@test/api-mock';
import { buildConversation } from '@test/builders/chat';
import { buildUser } from '@test/builders/user';
import { renderWithProviders } from '@test/render';
import type { TestStoreOptions } from '@test/store';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { messageQueued, messageRefused } from '@/store/chat-slice';

import { ConversationView } from './conversation-view';

const conversation = buildConversation({ isPeerDeleted: true });

async function renderConversation(options: TestStoreOptions = {}) {
  apiMock.onGet(`/conversations/${conversation.id}/messages`).reply(200, { items: [] });
  renderWithProviders(<ConversationView conversation={conversation} />, {
    user: buildUser(),
    ...options,
  });
  await waitForElementToBeRemoved(() => screen.getByLabelText('Loading'));
}

describe('a conversation with a deleted peer', () => {
  it('has a notice instead of the composer', async () => {
    await renderConversation();

    expect(
      screen.getByText("This account was deleted, so it can't receive messages."),
    ).toBeVisible();
    expect(screen.queryByLabelText('Write a message')).toBeNull();
  });

  it('suggests no first question', async () => {
    await renderConversation();

    expect(screen.queryByText('Can we arrive early?')).toBeNull();
  });

  it('shows the refusal of a message that was queued earlier', async () => {
    const queued = messageQueued({ conversationId: conversation.id, text: 'Hello' });
    const refusal = { reason: 'The account is deleted.', isPermanent: true };
    const refused = messageRefused({ clientId: queued.payload.clientId, refusal });

    await renderConversation({ actions: [queued, refused] });

    expect(screen.getByText('Not sent. The account is deleted.')).toBeVisible();
  });
});
