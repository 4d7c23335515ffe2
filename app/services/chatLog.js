/** Pages run from the newest to the oldest, and the messages within each the other way. */
export const storedMessages = ({ pages }) => [...pages].reverse().flatMap((page) => page.messages);

/** `chat` with `message` at its end, unless it is there already. */
export function withMessage(chat, message) {
  if (!chat) return { pages: [{ messages: [message], nextCursor: null }], pageParams: [null] };
  if (chat.pages.some((page) => page.messages.some(({ id }) => id === message.id))) return chat;
  const [newest, ...older] = chat.pages;
  return { ...chat, pages: [{ ...newest, messages: [...newest.messages, message] }, ...older] };
}

/** The stored messages, then the outbox's. One that was stored before its ack came shows once. */
export function withUnsent(stored, unsent) {
  const storedIds = new Set(stored.map(({ clientId }) => clientId));
  const waiting = unsent
    .filter(({ clientId }) => !storedIds.has(clientId))
    .map((message) => ({ ...message, sender: 'rider', delivered: false }));
  return [...stored, ...waiting];
}

export const countUnread = (stored, lastSeenId) =>
  stored
    .slice(stored.findIndex(({ id }) => id === lastSeenId) + 1)
    .filter(({ sender }) => sender !== 'rider').length;
