import { useMutation, useQuery } from '@tanstack/react-query';

import { randomId } from '../platform/randomId';
import { changeDraft, useDraftStore } from '../stores/draft.store';
import { http, withRequestKey } from './http';
import { heldActiveIds, rememberOrder } from './orderCache';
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
  // The key is on disk before the request leaves, and is reused until the outcome is known.
  const attempt = useDraftStore.getState().attempt ?? {
    key: randomId(),
    knownIds: heldActiveIds(),
  };
  await changeDraft({ attempt });
  const body = { ...fields, ...routeBody(fields) };
  const { orders } = await http.post('/v1/orders', body, withRequestKey(attempt.key));
  return orders.map(rememberOrder);
}

async function settleRefusal({ code, isRefusal, status }) {
  // These are given before the key is looked at, so an earlier try may still have gone through.
  if (!isRefusal || [400, 401, 429].includes(status)) return;
  if (code === 'fare_changed') await refetchSubjects('town', 'quote');
  // An earlier try with this key went through, so its order should be among the active ones.
  if (code === 'key_reused') await reloadActiveOrders().catch(() => {});
  else await changeDraft({ attempt: null });
}

export const usePlaceOrder = () =>
  useMutation({
    mutationFn: sendOrder,
    onSuccess: () => void refetchSubjects('recent', 'history', 'rider', 'bonuses'),
    onError: settleRefusal,
  });
