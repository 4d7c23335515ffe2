export const REFUSALS = {
  invalid: [400, 'The request is malformed.'],
  unauthorized: [401, 'The token or signature is missing, wrong or expired.'],
  wrong_code: [401, 'The code is wrong or has expired.'],
  not_found: [404, 'There is no such thing here.'],
  stale_version: [409, 'The order has changed.'],
  event_conflict: [409, 'The event no longer fits the order.'],
  too_large: [413, 'The request is too large.'],
  outside_area: [422, 'The address is outside the town.'],
  no_route: [422, 'No road joins these places.'],
  fare_changed: [422, 'The price has changed.'],
  offer_too_low: [422, 'The offer is below the minimum.'],
  offer_too_high: [422, 'The offer is above the maximum.'],
  fare_locked: [422, 'The fare can no longer be changed that way.'],
  tariff_locked: [422, 'The tariff can be changed only after a search found no cars.'],
  stop_passed: [422, 'A stop that the car has passed cannot be changed.'],
  car_lacks_wish: [422, 'The assigned car does not have this.'],
  wish_locked: [422, 'This wish cannot be changed on this order.'],
  order_closed: [422, 'The order is over.'],
  confirm_cancel: [422, 'The car has arrived, so cancelling needs confirmation.'],
  unpaid_debt: [422, 'An earlier trip is unpaid.'],
  no_card: [422, 'There is no such card to pay with.'],
  card_in_use: [422, 'An active order or a pending charge uses this card.'],
  cards_unavailable: [422, 'This town takes no card payments.'],
  active_order: [422, 'An order is still active.'],
  already_rated: [422, 'The trip has been rated.'],
  rating_closed: [422, 'A trip can be rated for 24 hours after it ends.'],
  unknown_referral: [422, 'There is no such referral code.'],
  key_reused: [422, 'This Idempotency-Key was used for another request.'],
  too_many_orders: [422, 'Too many orders are active.'],
  too_many_templates: [422, 'Too many templates are saved.'],
  too_many_cards: [422, 'Too many cards are saved.'],
  rate_limited: [429, 'Too many requests.'],
  internal: [500, 'The server failed, and the request may not have been saved.'],
  unavailable: [503, 'The service is unavailable. Try again.'],
};

/** An answer that the API documents. Thrown in a transaction, it undoes the whole of it. */
export class Refusal extends Error {
  name = 'Refusal';

  constructor(code, details = {}) {
    const [status, message] = REFUSALS[code];
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export function refuse(code, details) {
  throw new Refusal(code, details);
}

/** Throws the refusal that a rule gave, if it gave one. */
export function enforce(refusal) {
  if (refusal) refuse(refusal.code, refusal);
}

export const refuseUntil = (atMs, nowMs) =>
  refuse('rate_limited', { retryAfterS: Math.max(1, Math.ceil((atMs - nowMs) / 1000)) });
