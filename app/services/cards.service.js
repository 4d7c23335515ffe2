import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteOnce } from './deleteOnce';
import { http } from './http';
import { queryClient, refetchSubjects } from './queryCache';

const CARD_POLL_MS = 2500;

const cardsQuery = {
  queryKey: ['cards'],
  queryFn: async () => (await http.get('/v1/cards')).cards,
};

export const useCards = () => useQuery(cardsQuery);

const reloadCards = () => refetchSubjects('cards');

export const useMakeCardDefault = () =>
  useMutation({
    mutationFn: (id) => http.patch(`/v1/cards/${id}`, { isDefault: true }),
    onSettled: reloadCards,
  });

export const useDeleteCard = () =>
  useMutation({ mutationFn: (id) => deleteOnce(`/v1/cards/${id}`), onSuccess: reloadCards });

/** A new hosted form for each visit: `{url, returnUrl}`, with the ids of the cards saved before. */
export const useCardForm = () =>
  useQuery({
    queryKey: ['cardForm'],
    async queryFn() {
      const [cards, form] = await Promise.all([
        queryClient.fetchQuery({ ...cardsQuery, staleTime: 0 }),
        http.post('/v1/cards/form', {}),
      ]);
      return { ...form, knownIds: cards.map(({ id }) => id) };
    },
    staleTime: Infinity,
    gcTime: 0,
  });

export const restartCardForm = () => queryClient.resetQueries({ queryKey: ['cardForm'] });

/** The card that `form` has saved, if any. Polling finds it when the socket is down. */
export function useSavedCard(form) {
  const { data: cards, refetch } = useQuery({ ...cardsQuery, refetchInterval: CARD_POLL_MS });
  return { card: cards?.find(({ id }) => !form.knownIds.includes(id)), lookAgain: refetch };
}
