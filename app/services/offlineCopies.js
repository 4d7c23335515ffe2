import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { historyQuery } from './history.service';
import { queryClient } from './queryCache';
import { templatesQuery } from './templates.service';

const FIRST_SCREEN_HEAD_START_MS = 1000;

/**
 * Keeps History and Templates fetched, and so stored for reading with no signal, whether or not the
 * rider opens them. Returns a function that stops it.
 */
export function keepOfflineCopies() {
  let stops = [];
  const timer = setTimeout(() => {
    stops = [
      new InfiniteQueryObserver(queryClient, historyQuery),
      new QueryObserver(queryClient, templatesQuery),
    ].map((observer) => observer.subscribe(() => {}));
  }, FIRST_SCREEN_HEAD_START_MS);

  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
