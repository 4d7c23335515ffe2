import { useInfiniteQuery } from '@tanstack/react-query';

import { useLastSeenId } from '../stores/chatSeen.store';
import { countUnread, storedMessages, withMessage } from './chatLog';
import { pagedQuery } from './paging';
import { queryClient } from './queryCache';

const messagesKey = (orderId) => ['messages', orderId];

/** Its `data` is the stored messages that have been loaded, oldest first. */
export const useMessages = (orderId) =>
  useInfiniteQuery({
    ...pagedQuery(messagesKey(orderId), `/v1/orders/${orderId}/messages`),
    select: storedMessages,
  });

/** Messages from the driver or the system that the rider has not had on screen. */
export function useUnreadCount(orderId) {
  const { data: stored = [] } = useMessages(orderId);
  return countUnread(stored, useLastSeenId(orderId));
}

/** Adds a stored message to the newest page of its order's chat, once. */
export function rememberMessage(message) {
  const queryKey = messagesKey(message.orderId);
  const held = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, (chat) => withMessage(chat, message));
  // Earlier messages may be missing, and an answer that is under way may lack this one.
  if (!held?.data || held.isInvalidated || held.fetchStatus === 'fetching') {
    queryClient.invalidateQueries({ queryKey });
  }
}
