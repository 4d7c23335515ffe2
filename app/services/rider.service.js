import { useMutation, useQuery } from '@tanstack/react-query';

import { http } from './http';
import { endSession } from './localData';
import { queryClient } from './queryCache';

const RIDER_KEY = ['rider'];

export const useRider = () => useQuery({ queryKey: RIDER_KEY, queryFn: () => http.get('/v1/me') });

export const useRenameRider = () =>
  useMutation({
    mutationFn: (name) => http.patch('/v1/me', { name: name.trim() || null }),
    onSuccess: (rider) => queryClient.setQueryData(RIDER_KEY, (held) => ({ ...held, ...rider })),
  });

/** `onDeleted` runs even though ending the session closes the screen that asked. */
export const useDeleteAccount = (onDeleted) =>
  useMutation({
    mutationFn: () => http.delete('/v1/me'),
    onSuccess: () => endSession().then(onDeleted),
  });
