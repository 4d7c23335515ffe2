import { useQuery } from '@tanstack/react-query';

import { http } from './http';

export const useTemplates = () =>
  useQuery({
    queryKey: ['templates'],
    queryFn: async () => (await http.get('/v1/templates')).templates,
  });
