import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import { type MessageAcknowledgement, openSocket } from '@/services/socket-client';
import type { Conversation, PropertyInput, Session } from '@/store/api';

import type { ApiClient } from './api-client';
import type { AppDriver } from './app-driver';
import { getTranslate } from './translator';

/** Publishes a property of `owner`, and resolves to the id of its conversation with `guest`. */
export async function createConversation(
  api: ApiClient,
  { guest, owner }: { guest: Session; owner: Session },
  propertyInput?: PropertyInput,
): Promise<string> {
  const property = await api.publishProperty(owner, propertyInput);
  const options = { session: guest, body: { propertyId: property.id } };
  return (await api.sendRequest<Conversation>('POST', '/v1/conversations', options)).id;
}

/** Sends `text` as `session` over a socket of its own, without the app. */
export async function sendSocketMessage(
  api: ApiClient,
  session: Session,
  conversationId: string,
  text: string,
): Promise<void> {
  const socket = openSocket({ apiUrl: api.serverUrl, token: session.token }, {});
  const { error } = await new Promise<MessageAcknowledgement>((resolve) =>
    socket.sendMessage({ conversationId, text, clientId: randomUUID() }, resolve),
  );
  socket.close();
  if (error) {
    throw new Error(`message:send to conversation ${conversationId} failed with ${error.code}`);
  }
}

export async function sendMessage(app: AppDriver, text: string): Promise<void> {
  const t = getTranslate(app.locale);
  await app.getTextField(t('chat:composer.label')).fill(text);
  await app.getButton(t('chat:composer.send')).click();
}

export function getBubble(app: AppDriver, text: string): Locator {
  return app.page.getByRole('article').getByText(text, { exact: true });
}

/** Refuses the sockets of pages that load from now on, until the resolved function is called. */
export async function blockSockets(app: AppDriver): Promise<() => void> {
  let isBlocked = true;
  await app.page.routeWebSocket(/\/socket\.io\//, (route) =>
    isBlocked ? route.close() : route.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
}
