import { useQuery } from '@tanstack/react-query';

import { http } from './http';

export const useCards = () =>
  useQuery({ queryKey: ['cards'], queryFn: async () => (await http.get('/v1/cards')).cards });
