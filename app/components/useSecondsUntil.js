import { useCallback, useSyncExternalStore } from 'react';

const CHECK_EVERY_MS = 250;

function subscribe(check) {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** Whole seconds from `now()` until `time`, negative once it has passed. Redraws once a second. */
export default function useSecondsUntil(time, now = Date.now) {
  const read = useCallback(() => Math.ceil((new Date(time) - now()) / 1000), [time, now]);
  return useSyncExternalStore(subscribe, read);
}
