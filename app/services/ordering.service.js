import { useMutation, useQuery } from '@tanstack/react-query';

import { randomId } from '../platform/randomId';
import { changeDraft, useDraftStore } from '../stores/draft.store';
import { ApiError, http, withRequestKey } from './http';
import { heldActiveIds, rememberOrder } from './orderCache';
import { fetchActiveOrders } from './orders.service';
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

/** Active orders that were not there when the attempt began: it went through, reply or no reply. */
export const ordersPlacedBy = ({ knownIds }, activeOrders) =>
  activeOrders.filter(({ id }) => !knownIds.includes(id));

const post = async (fields, { key }) =>
  (await http.post('/v1/orders', { ...fields, ...routeBody(fields) }, withRequestKey(key))).orders;

async function sendFirst(fields) {
  const attempt = { key: randomId(), knownIds: heldActiveIds() };
  // The key is on disk before the request leaves, and is reused until the outcome is known.
  await changeDraft({ attempt });
  try {
    return (await post(fields, attempt)).map(rememberOrder);
  } catch (error) {
    if (error.isRefusal) await changeDraft({ attempt: null });
    throw error;
  }
}

/**
 * A refusal keeps the key, since the first request may yet arrive. A success may be the first one's,
 * repeated as it was then, so only the active orders tell whether a car is coming.
 */
async function sendAgain(fields, attempt) {
  await post(fields, attempt).catch((error) => {
    if (error.code !== 'key_reused') throw error;
  });
  const orders = ordersPlacedBy(attempt, await fetchActiveOrders());
  if (orders.length > 0) return orders;
  await changeDraft({ attempt: null });
  throw new ApiError({ code: 'key_reused' }, 422);
}

function sendOrder(fields) {
  const { attempt } = useDraftStore.getState();
  return attempt ? sendAgain(fields, attempt) : sendFirst(fields);
}

export const usePlaceOrder = () =>
  useMutation({
    mutationFn: sendOrder,
    onSuccess: () => void refetchSubjects('recent', 'rider', 'bonuses'),
    onError: ({ code }) => code === 'fare_changed' && refetchSubjects('town', 'quote'),
  });
