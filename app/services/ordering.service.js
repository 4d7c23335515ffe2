import { useMutation, useQuery } from '@tanstack/react-query';

import { randomId } from '../platform/randomId';
import { changeDraft, useDraftStore } from '../stores/draft.store';
import { http, withRequestKey } from './http';
import { heldActiveIds, heldOrder, rememberOrder } from './orderCache';
import { reloadActiveOrders } from './orders.service';
import { refetchSubjects } from './queryCache';

// Well inside the two minutes for which the server holds a quoted price.
const QUOTE_FRESH_MS = 60_000;

export const toAddress = ({ label, lat, lon, entrance }) => ({
  label,
  lat,
  lon,
  ...(entrance && { entrance }),
});

export const routeKeyOf = ({ pickup, stops, destination }) =>
  [pickup, ...stops, destination].map((place) => `${place?.lat},${place?.lon}`).join(';');

const routeBody = ({ pickup, stops, destination }) => ({
  pickup: toAddress(pickup),
  stops: stops.map(toAddress),
  destination: toAddress(destination),
});

/** One quote prices every tariff and wish on a route, so switching them needs no request. */
export const useQuote = (trip) =>
  useQuery({
    queryKey: ['quote', routeKeyOf(trip)],
    queryFn: () => http.post('/v1/quotes', routeBody(trip)),
    enabled: Boolean(trip.pickup && trip.destination),
    staleTime: QUOTE_FRESH_MS,
  });

async function sendOrder(fields) {
  const earlier = useDraftStore.getState().attempt;
  const attempt = earlier ?? { key: randomId(), knownIds: heldActiveIds() };
  // The key is on disk before the request leaves, and is reused until the outcome is known.
  await changeDraft({ attempt });
  const body = { ...fields, ...routeBody(fields) };
  const { orders } = await http
    .post('/v1/orders', body, withRequestKey(attempt.key))
    .catch((error) => recover(error, attempt, Boolean(earlier)));
  const placed = orders.map(rememberOrder);
  // A repeated request is answered with the orders as they were at first.
  if (earlier) refetchSubjects('activeOrders');
  refetchSubjects('recent', 'rider', 'bonuses');
  return placed;
}

/** Active orders that were not there when the attempt began: it went through, reply or no reply. */
export const ordersPlacedBy = ({ knownIds }, activeOrders) =>
  activeOrders.filter(({ id }) => !knownIds.includes(id));

// These are given before the key is looked at, so they say nothing about an earlier try.
const EARLY_REFUSALS = [400, 401, 413, 429];

async function recover(error, attempt, isRepeat) {
  if (!error.isRefusal || (isRepeat && EARLY_REFUSALS.includes(error.status))) throw error;
  if (error.code === 'key_reused') {
    const orders = ordersPlacedBy(attempt, (await reloadActiveOrders()).map(heldOrder));
    if (orders.length > 0) return { orders };
  }
  await changeDraft({ attempt: null });
  if (error.code === 'fare_changed') await refetchSubjects('town', 'quote');
  throw error;
}

export const usePlaceOrder = () => useMutation({ mutationFn: sendOrder });
