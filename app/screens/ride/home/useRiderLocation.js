import { useEffect, useState } from 'react';

import { onForeground } from '../../../platform/foreground';
import { followRider } from '../../../services/riderLocation';

/** Keeps the location store up to date while `isWanted`. Returns a function that asks again. */
export default function useRiderLocation(isWanted) {
  const [request, setRequest] = useState({ ask: true });

  // The rider may have been to the settings. Android's own prompt also ends in a return to the
  // foreground, so asking here would never stop.
  useEffect(() => onForeground(() => setRequest({ ask: false })), []);

  useEffect(() => (isWanted ? followRider(request) : undefined), [isWanted, request]);

  return () => setRequest({ ask: true, byRider: true });
}
