import { useQuery } from '@tanstack/react-query';

import { http } from './http';

export const useRider = () => useQuery({ queryKey: ['rider'], queryFn: () => http.get('/v1/me') });
