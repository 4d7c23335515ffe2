import { queryClient } from './queryCache';

const messagesKey = (orderId) => ['messages', orderId];

/** Adds a stored message to the newest page of its order's chat, once. */
export function rememberMessage(message) {
  queryClient.setQueryData(messagesKey(message.orderId), (chat) => {
    if (!chat || chat.pages.some((page) => page.messages.some(({ id }) => id === message.id))) {
      return undefined;
    }
    const [newest, ...older] = chat.pages;
    return { ...chat, pages: [{ ...newest, messages: [...newest.messages, message] }, ...older] };
  });
}
