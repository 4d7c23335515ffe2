import { NO_WISHES } from '../../rules/wishes.js';
import { createRiderStore } from './riderStore';

const NO_PICKUP = { pickup: null, pickupSource: null };

const NO_TRIP = {
  stops: [],
  destination: null,
  wishes: NO_WISHES,
  cardId: null,
  cars: 1,
  // `{gap, routeKey}`: how far the offer is from the estimate, on the route that it was made for.
  offer: null,
};

/**
 * The order being put together. `pickupSource` is gps, coarse (awaits the rider's confirmation) or
 * rider (never moved by GPS). A null tariff or payment method means "as on the last order".
 * `attempt` is `{key, knownIds}` from the moment of sending until the outcome is known.
 */
export const useDraftStore = createRiderStore('draft', {
  ...NO_PICKUP,
  ...NO_TRIP,
  tariff: null,
  paymentMethod: null,
  attempt: null,
  changedAt: 0,
});

/** Resolves once the draft is on the phone's disk. */
export const changeDraft = (changes) =>
  useDraftStore.setState({ ...changes, changedAt: Date.now() });

export const choosePickup = (pickup) => changeDraft({ pickup, pickupSource: 'rider' });

// The phone's own doing, so it does not count as the rider touching the draft.
export const fillPickup = (pickup, pickupSource) =>
  useDraftStore.setState({ pickup, pickupSource });

export const releasePickup = () => useDraftStore.setState(NO_PICKUP);

export const clearDraft = () => changeDraft({ ...NO_PICKUP, ...NO_TRIP, attempt: null });

/** Fills the draft from a template or a past order. One with no pickup keeps the current pickup. */
export function prefillDraft({ pickup, stops, destination, tariff, wishes, paymentMethod }) {
  changeDraft({
    ...NO_TRIP,
    ...(pickup && { pickup, pickupSource: 'rider' }),
    stops: stops ?? [],
    destination,
    tariff,
    wishes: { ...NO_WISHES, ...wishes },
    paymentMethod,
  });
}

const DRAFT_LIFE_MS = 30 * 60_000;

/** Yesterday's pickup and wishes must not slip into today's order. */
export function dropAbandonedDraft() {
  const { attempt, changedAt, destination, pickup, pickupSource } = useDraftStore.getState();
  if (attempt && destination) return;
  const isRecent = Math.abs(Date.now() - changedAt) < DRAFT_LIFE_MS;
  if (!isRecent) clearDraft();
  else if (!pickup || (!destination && pickupSource !== 'rider')) releasePickup();
}
