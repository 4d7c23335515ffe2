import { LRUCache } from 'lru-cache';

const REMEMBERED_PHONES = 1000;
const MESSAGES_PER_PHONE = 20;

/** Stands in for the mobile network: it keeps each phone's latest messages and sends nothing. */
export function createTextMessages() {
  const byPhone = new LRUCache({ max: REMEMBERED_PHONES });
  const to = (phone) => byPhone.get(phone) ?? [];
  return {
    to,
    add({ phone, text, code }) {
      const message = { text, code, at: new Date().toISOString() };
      byPhone.set(phone, [...to(phone), message].slice(-MESSAGES_PER_PHONE));
    },
  };
}
