import { createRiderStore } from './riderStore';

const CHATS_REMEMBERED = 30;

/** The newest message that the rider has seen in each recent chat, as `{orderId, messageId}`. */
export const useChatSeenStore = createRiderStore('chatSeen', { marks: [] });

export const useLastSeenId = (orderId) =>
  useChatSeenStore(({ marks }) => marks.find((mark) => mark.orderId === orderId)?.messageId);

export const markSeen = (orderId, messageId) =>
  useChatSeenStore.setState(({ marks }) => ({
    marks: [{ orderId, messageId }, ...marks.filter((mark) => mark.orderId !== orderId)].slice(
      0,
      CHATS_REMEMBERED,
    ),
  }));
