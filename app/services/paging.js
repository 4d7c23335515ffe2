import { infiniteQueryOptions } from '@tanstack/react-query';

import { http } from './http';

/** A list that the API hands out page by page, newest first. */
export const pagedQuery = (queryKey, path) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => http.get(path, { params: { cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
