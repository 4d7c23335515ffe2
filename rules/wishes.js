import { COMMENT_MAX } from './limits.js';
import { usesCard } from './payment.js';
import { normalizePhone } from './phone.js';
import { countCharacters } from './text.js';

export const NO_WISHES = Object.freeze({
  childSeat: false,
  cardReader: false,
  forOther: false,
  otherPhone: null,
  comment: '',
});

/** The wishes that a car must be equipped for. */
export const EQUIPMENT = ['childSeat', 'cardReader'];

const invalid = (wish) => ({ code: 'invalid', field: `wishes.${wish}` });

export function checkWishes(wishes, paymentMethod) {
  if (wishes.forOther && !normalizePhone(wishes.otherPhone)) return invalid('otherPhone');
  if (countCharacters(wishes.comment ?? '') > COMMENT_MAX) return invalid('comment');
  // Paying in the car on top of a saved card would pay twice.
  if (wishes.cardReader && usesCard(paymentMethod)) return invalid('cardReader');
  return null;
}

/** What cannot be added to an order that is not yet placed. */
export const draftLocks = (wishes, paymentMethod) =>
  !wishes.cardReader && usesCard(paymentMethod)
    ? { cardReader: { code: 'wish_locked', wish: 'cardReader' } }
    : {};

/** `wishes` with the fields given in `change`. The other person's phone is kept only while needed. */
export function mergeWishes(wishes, change = {}) {
  const pick = (key) => (change[key] === undefined ? wishes[key] : change[key]);
  return {
    childSeat: pick('childSeat'),
    cardReader: pick('cardReader'),
    forOther: pick('forOther'),
    otherPhone: pick('forOther') ? normalizePhone(pick('otherPhone')) : null,
    comment: pick('comment') ?? '',
  };
}
