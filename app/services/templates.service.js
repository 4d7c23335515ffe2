import { useMutation, useQuery } from '@tanstack/react-query';

import { mergeWishes, NO_WISHES } from '../../rules/wishes.js';
import { deleteOnce } from './deleteOnce';
import { http } from './http';
import { toAddress } from './ordering.service';
import { queryClient, refetchSubjects } from './queryCache';

export const templatesQuery = {
  queryKey: ['templates'],
  queryFn: async () => (await http.get('/v1/templates')).templates,
};

export const useTemplates = () => useQuery(templatesQuery);

const bodyOf = ({ name, pickup, stops = [], destination, tariff, wishes, paymentMethod }) => ({
  name: name.trim(),
  pickup: pickup ? toAddress(pickup) : null,
  stops: stops.map(toAddress),
  destination: toAddress(destination),
  tariff,
  wishes: mergeWishes(NO_WISHES, wishes),
  paymentMethod,
});

// The list is right at once, even if the signal is lost before it has been fetched again.
function changeList(change) {
  queryClient.setQueryData(templatesQuery.queryKey, (held) => held && change(held));
  refetchSubjects('templates');
}

const withTemplate = (held, saved) =>
  held.some(({ id }) => id === saved.id)
    ? held.map((each) => (each.id === saved.id ? saved : each))
    : [...held, saved];

/** Creates the template, or changes it if it has an `id`. */
export const useSaveTemplate = () =>
  useMutation({
    mutationFn: (template) =>
      template.id
        ? http.patch(`/v1/templates/${template.id}`, bodyOf(template))
        : http.post('/v1/templates', bodyOf(template)),
    onSuccess: (saved) => changeList((held) => withTemplate(held, saved)),
    onError: () => void refetchSubjects('templates'),
  });

export const useDeleteTemplate = () =>
  useMutation({
    mutationFn: (id) => deleteOnce(`/v1/templates/${id}`),
    onSuccess: (_, id) => changeList((held) => held.filter((each) => each.id !== id)),
  });
