import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { isOpen } from '../../rules/status.js';
import { historyQuery } from './history.service';
import { queryClient } from './queryCache';
import { templatesQuery } from './templates.service';

const FIRST_SCREEN_HEAD_START_MS = 1000;
const DAY_MS = 86_400_000;

/** A page of History outweighs a whole order, so launch fetches it only if it may lack a trip. */
function isHistoryBehind({ state: { dataUpdatedAt } }) {
  const endedSince = ({ state }) =>
    state.data && !isOpen(state.data) && state.dataUpdatedAt > dataUpdatedAt;
  return (
    Date.now() - dataUpdatedAt > DAY_MS ||
    queryClient
      .getQueryCache()
      .findAll({ queryKey: ['order'] })
      .some(endedSince)
  );
}

/**
 * Keeps History and Templates fetched, and so stored for reading with no signal, whether or not the
 * rider opens them. Returns a function that stops it.
 */
export function keepOfflineCopies() {
  let stops = [];
  const timer = setTimeout(() => {
    stops = [
      new InfiniteQueryObserver(queryClient, { ...historyQuery, refetchOnMount: isHistoryBehind }),
      new QueryObserver(queryClient, templatesQuery),
    ].map((observer) => observer.subscribe(() => {}));
  }, FIRST_SCREEN_HEAD_START_MS);

  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
