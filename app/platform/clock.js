import { useSyncExternalStore } from 'react';

// The React Compiler caches whatever a render works out, so a render reads the time only through here.

const every = (ms) => (check) => {
  const timer = setInterval(check, ms);
  return () => clearInterval(timer);
};
const BRISKLY = every(250);
const NOW_AND_THEN = every(5000);

/** Whole seconds from `now()` until `time`, negative once it has passed. Redraws once a second. */
export const useSecondsUntil = (time, now = Date.now) =>
  useSyncExternalStore(BRISKLY, () => Math.ceil((new Date(time) - now()) / 1000));

/** A flag or a text that `read` works out from the time. Redraws soon after it changes. */
export const useTimeBound = (read) => useSyncExternalStore(NOW_AND_THEN, read);
