import { useMutation, useQuery } from '@tanstack/react-query';

import { http } from './http';
import { rememberOrder } from './orderCache';
import { refetchSubjects } from './queryCache';

export const useUnpaidOrders = (options) =>
  useQuery({
    queryKey: ['unpaidOrders'],
    queryFn: async () =>
      (await http.get('/v1/orders', { params: { unpaid: true } })).orders.map(rememberOrder),
    ...options,
  });

/** Charges the card whose id it is given. The result arrives later, as a live event. */
export const useRetryPayment = (orderId) =>
  useMutation({
    mutationFn: (cardId) => http.post(`/v1/orders/${orderId}/payment`, { cardId }),
    onSuccess: rememberOrder,
    onError: (error) => void (error.isRefusal && refetchSubjects('cards')),
  });
