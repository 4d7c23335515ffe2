import { watchLocation } from '../platform/location';
import { distanceM } from '../platform/map/geometry';
import { useLocationStore } from '../stores/location.store';

const SLOW_AFTER_MS = 5000;
const COARSE_ABOVE_M = 100;
// Less than this is the wander of a phone that stands still.
const MOVED_BY_M = 25;

export const isCoarse = (fix) => fix.approximate || fix.accuracyM > COARSE_ABOVE_M;

const status = () => useLocationStore.getState().status;
const setStatus = (next) => useLocationStore.setState({ status: next });

function noteFix(fix) {
  const known = useLocationStore.getState().fix;
  const isNews =
    status() !== 'found' ||
    distanceM(known, fix) > Math.max(MOVED_BY_M, fix.accuracyM) ||
    fix.accuracyM < known.accuracyM / 2 ||
    (isCoarse(known) && !isCoarse(fix));
  if (isNews) useLocationStore.setState({ status: 'found', fix });
}

let stopFollowing = null;

/**
 * Keeps the location store up to date, unless that is being done already. Returns how to stop.
 * A rider who has refused is asked again only `byRider`, on their own tap.
 */
export function followRider({ ask, byRider }) {
  if (stopFollowing) return stopFollowing;
  // A fix from before the pause may be a whole trip away.
  if (status() === 'found') setStatus('locating');
  const timer = setTimeout(() => status() === 'locating' && setStatus('slow'), SLOW_AFTER_MS);
  const stopWatching = watchLocation({
    ask: ask && (byRider || status() !== 'denied'),
    onFix: noteFix,
    onDenied: () => setStatus('denied'),
  });
  stopFollowing = () => {
    clearTimeout(timer);
    stopWatching();
    stopFollowing = null;
  };
  return stopFollowing;
}
