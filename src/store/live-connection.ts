import {
  openSocket,
  type ServerEventListeners,
  type SocketCredentials,
} from '@/services/socket-client';

import { api, type Tag } from './api';
import { refetchSubscribedQueries } from './api/refetch';
import { cacheMessage } from './chat-cache';
import { startChatSender } from './chat-sender';
import type { AppStore, AppThunk } from './create-store';
import { selectCurrentUser } from './session-slice';

const BOOKING_CHANGE_TAGS: Tag[] = ['Booking', 'Availability', 'OwnerCalendar', 'Payout'];

/** Everything that an event can change while the socket is disconnected. */
const LIVE_TAGS: Tag[] = [
  ...BOOKING_CHANGE_TAGS,
  'Conversation',
  'Message',
  'Notification',
  'Ticket',
];

/** Unlike an invalidation, this leaves the queries of closed screens in the offline cache. */
function refetchChangedQueries(tags: Tag[]): AppThunk {
  return async (dispatch) => {
    // A refetch would join a running request, whose response may predate the change.
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    dispatch(refetchSubscribedQueries(tags));
  };
}

function createEventListeners({ dispatch, getState }: AppStore): ServerEventListeners {
  return {
    'booking:changed': () => dispatch(refetchChangedQueries(BOOKING_CHANGE_TAGS)),
    'conversation:read': ({ readerId }) => {
      dispatch(refetchChangedQueries(['Conversation']));
      // Reading a conversation also marks its notification as read.
      if (readerId === selectCurrentUser(getState())?.id) {
        dispatch(refetchChangedQueries(['Notification']));
      }
    },
    'message:new': (message) => {
      void dispatch(cacheMessage(message));
      dispatch(refetchChangedQueries(['Conversation']));
    },
    'notification:new': ({ target }) => {
      dispatch(refetchChangedQueries(['Notification']));
      // The server can lose `message:new` in a crash, but it retries this event.
      if (target.conversationId) {
        dispatch(refetchChangedQueries(['Conversation']));
      }
      if (target.payoutId) {
        dispatch(refetchChangedQueries(['Payout']));
      }
      if (target.ticketId) {
        dispatch(refetchChangedQueries(['Ticket']));
      }
    },
  };
}

/** Applies server events to `store` and sends its chat queue, until the result is called. */
export function openLiveConnection(store: AppStore, credentials: SocketCredentials): () => void {
  let stopChatSender: (() => void) | undefined;
  const socket = openSocket(credentials, {
    ...createEventListeners(store),
    connect: () => {
      stopChatSender = startChatSender(store, socket);
      store.dispatch(refetchChangedQueries(LIVE_TAGS));
    },
    disconnect: () => stopChatSender?.(),
    // A WebSocket hides the handshake's status. `GET /me` tells an expired session from an outage.
    connect_error: () => store.dispatch(api.util.prefetch('getMe', undefined, { force: true })),
  });
  return socket.close;
}
