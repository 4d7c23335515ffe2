import { useMutation, useQueries, useQuery } from '@tanstack/react-query';

import { isListedActive } from '../../rules/status.js';
import { useByServerTime } from '../stores/connection.store';
import { http } from './http';
import {
  ACTIVE_IDS_KEY,
  heldActiveIds,
  heldOrder,
  isActiveNow,
  orderKey,
  rememberOrder,
} from './orderCache';
import { queryClient } from './queryCache';

// A server that was restored from a backup lacks the latest orders, and no car is coming for those.
function asCancelled(id, error) {
  const held = heldOrder(id);
  if (error.code !== 'not_found' || !held) throw error;
  return isActiveNow(held) ? { ...held, status: 'cancelled', version: held.version + 1 } : held;
}

const orderQuery = (id) => ({
  queryKey: orderKey(id),
  queryFn: () =>
    http
      .get(`/v1/orders/${id}`)
      .catch((error) => asCancelled(id, error))
      .then(rememberOrder),
});

/** Always a new request, where a query would join one that is under way. */
export const fetchActiveOrders = async () =>
  (await http.get('/v1/orders', { params: { active: true } })).orders.map(rememberOrder);

const activeIdsQuery = {
  queryKey: ACTIVE_IDS_KEY,
  async queryFn() {
    const knownBefore = heldActiveIds();
    const ids = (await fetchActiveOrders()).map(({ id }) => id);

    // These ended while we were not listening, and a screen may still show them.
    const ended = knownBefore.filter((id) => !ids.includes(id));
    await Promise.all(
      ended
        .filter(heldOrder)
        .map((id) => queryClient.fetchQuery({ ...orderQuery(id), staleTime: 0 })),
    );

    const placedMeanwhile = heldActiveIds().filter(
      (id) => !ended.includes(id) && !ids.includes(id),
    );
    return [...placedMeanwhile, ...ids];
  },
};

export const reloadActiveOrders = () => queryClient.fetchQuery({ ...activeIdsQuery, staleTime: 0 });

export const useOrder = (id) => useQuery(orderQuery(id));

const loadedOrders = (results) => results.map(({ data }) => data).filter(Boolean);

export const useOrders = (ids) =>
  useQueries({ queries: ids.map(orderQuery), combine: loadedOrders });

const NO_IDS = [];

/** Newest first. `isFresh` turns true once the server has been asked since this screen opened. */
export function useActiveOrders() {
  const { data: ids = NO_IDS, isFetchedAfterMount } = useQuery(activeIdsQuery);
  const held = useOrders(ids);
  const listedIds = useByServerTime((now) =>
    held.map((order) => isListedActive(order, now) && order.id).join(),
  );
  const orders = held.filter(({ id }) => listedIds.includes(id));
  return { orders, isFresh: isFetchedAfterMount };
}

/** Our route from the car to its next goal, for the map. */
export const usePathAhead = (order, enabled) =>
  useQuery({
    queryKey: ['pathAhead', order.id, order.version],
    queryFn: () => http.get(`/v1/orders/${order.id}/ahead`),
    enabled,
    staleTime: Infinity,
  }).data?.path;

export const useCancelOrder = (id) =>
  useMutation({
    mutationFn: (confirmed) => http.post(`/v1/orders/${id}/cancel`, { confirmed }),
    onSuccess: rememberOrder,
    // A refusal means that the order has moved on without us.
    onError: (error) =>
      error.isRefusal && queryClient.invalidateQueries({ queryKey: orderKey(id) }),
  });
