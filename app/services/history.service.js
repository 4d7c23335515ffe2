import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { isOpen } from '../../rules/status.js';
import { http } from './http';
import { orderKey } from './orderCache';
import { useOrder } from './orders.service';
import { pagedQuery } from './paging';
import { queryClient, refetchSubjects } from './queryCache';

export const historyQuery = pagedQuery(['history'], '/v1/orders');

const pastOrders = ({ pages }) =>
  pages.flatMap((page) => page.orders).filter((order) => !isOpen(order));

/** Its `data` is the past orders that have been loaded, newest first. */
export const useHistory = () => useInfiniteQuery({ ...historyQuery, select: pastOrders });

/** An order's query, with History's copy standing in while it loads and with no signal. */
export function useTrip(id) {
  const { data: held, isError, error, refetch } = useOrder(id);
  const history = queryClient.getQueryData(historyQuery.queryKey);
  const listed = history && pastOrders(history).find((order) => order.id === id);
  const data = !held || listed?.version > held.version ? listed : held;
  return { data, isError, error, refetch };
}

export const useRateTrip = (id) =>
  useMutation({
    mutationFn: (rating) => http.post(`/v1/orders/${id}/rating`, rating),
    onSuccess: (_, rating) =>
      queryClient.setQueryData(orderKey(id), (order) => order && { ...order, rating }),
    // Also after a failure: a rating whose reply was lost may have been stored.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: orderKey(id) });
      refetchSubjects('history');
    },
  });
