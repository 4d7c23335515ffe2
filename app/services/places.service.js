import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { http } from './http';

const PLACES_STALE_MS = 10 * 60_000;

const rounded = (point, digits) =>
  point && { lat: Number(point.lat.toFixed(digits)), lon: Number(point.lon.toFixed(digits)) };

/** Each text is its own query, so an older answer can never replace a newer one. */
export function usePlaceSearch(text, near) {
  const params = { q: text.trim(), ...rounded(near, 3) };
  return useQuery({
    queryKey: ['placeSearch', params],
    queryFn: async ({ signal }) =>
      (await http.get('/v1/places/search', { params, signal })).results,
    enabled: params.q !== '',
    placeholderData: params.q ? keepPreviousData : undefined,
    staleTime: PLACES_STALE_MS,
  });
}

export function usePlaceAt(point) {
  const params = rounded(point, 6);
  return useQuery({
    queryKey: ['placeAt', params],
    queryFn: ({ signal }) => http.get('/v1/places/reverse', { params, signal }),
    enabled: Boolean(point),
    staleTime: PLACES_STALE_MS,
  });
}

/** Recent destinations, and the tariff, payment method and entrances that the rider last used. */
export const useRecentChoices = () =>
  useQuery({ queryKey: ['recent'], queryFn: () => http.get('/v1/places/recent') });
