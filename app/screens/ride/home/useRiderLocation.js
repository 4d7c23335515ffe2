import { useEffect, useState } from 'react';

import { onForeground } from '../../../platform/foreground';
import { watchLocation } from '../../../platform/location';
import { distanceM } from '../../../platform/map/geometry';
import { useLocationStore } from '../../../stores/location.store';

const SLOW_AFTER_MS = 5000;
const COARSE_ABOVE_M = 100;
// Less than this is the wander of a phone that stands still.
const MOVED_BY_M = 25;

export const isCoarse = (fix) => fix.approximate || fix.accuracyM > COARSE_ABOVE_M;

function noteFix(fix) {
  const { status, fix: known } = useLocationStore.getState();
  const isNews =
    status !== 'found' ||
    distanceM(known, fix) > Math.max(MOVED_BY_M, fix.accuracyM) ||
    fix.accuracyM < known.accuracyM / 2 ||
    (isCoarse(known) && !isCoarse(fix));
  if (isNews) useLocationStore.setState({ status: 'found', fix });
}

/** Keeps the location store up to date while `isWanted`. Returns a function that asks again. */
export default function useRiderLocation(isWanted) {
  const [request, setRequest] = useState({ ask: true });

  // The rider may have been to the settings. Android's own prompt also ends in a return to the
  // foreground, so asking here would never stop.
  useEffect(() => onForeground(() => setRequest({ ask: false })), []);

  useEffect(() => {
    if (!isWanted) return undefined;
    const setStatus = (status) => useLocationStore.setState({ status });
    const status = () => useLocationStore.getState().status;

    // A fix from before the pause may be a whole trip away.
    if (status() === 'found') setStatus('locating');
    const timer = setTimeout(() => status() === 'locating' && setStatus('slow'), SLOW_AFTER_MS);
    const stop = watchLocation({
      ask: request.ask && (request.byRider || status() !== 'denied'),
      onFix: noteFix,
      onDenied: () => setStatus('denied'),
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [isWanted, request]);

  return () => setRequest({ ask: true, byRider: true });
}
