import { useMutation, useQuery } from '@tanstack/react-query';

import { randomId } from '../platform/randomId';
import { http, withRequestKey } from './http';
import { orderKey, rememberOrder } from './orderCache';
import { queryClient, refetchSubjects } from './queryCache';

function catchUp(id, error) {
  if (error.order) rememberOrder(error.order);
  if (error.code === 'order_closed') queryClient.invalidateQueries({ queryKey: orderKey(id) });
  throw error;
}

/** The order as it would be after `change`, with the lock that holds that price. */
export const usePreview = ({ id, version }, change) =>
  useQuery({
    queryKey: ['preview', id, version, change],
    queryFn: () =>
      http
        .post(`/v1/orders/${id}/preview`, { version, ...change })
        .catch((error) => catchUp(id, error)),
    enabled: change !== null,
    staleTime: Infinity,
    // In a trip the price depends on where the car is, so an unused preview is not kept.
    gcTime: 0,
  });

/** `send(change)` edits the order as the screen shows it; `retry()` repeats that very request. */
export function useOrderEdit({ id, version }, onUpdated) {
  const mutation = useMutation({
    mutationFn: ({ body, key }) =>
      http
        .patch(`/v1/orders/${id}`, body, withRequestKey(key))
        .then(rememberOrder, (error) => catchUp(id, error)),
    onSuccess: onUpdated,
    onError: (error) => error.code === 'fare_changed' && refetchSubjects('preview'),
  });

  const hasNoAnswer = mutation.isError && !mutation.error.isRefusal;
  const hasMovedOn = version > mutation.variables?.body.version;

  return {
    send: (change) => mutation.mutate({ body: { version, ...change }, key: randomId() }),
    retry: () => mutation.mutate(mutation.variables),
    reset: mutation.reset,
    sent: mutation.variables?.body,
    isSending: mutation.isPending,
    isDone: mutation.isSuccess,
    refusal: mutation.error?.isRefusal ? mutation.error : null,
    isUnconfirmed: hasNoAnswer && !hasMovedOn,
    /** No answer came, but a newer order did, and that shows what became of the edit. */
    isOvertaken: hasNoAnswer && hasMovedOn,
  };
}
