import { useEffect, useState } from 'react';

import { onForeground } from '../../../platform/foreground';
import { usePlaceAt } from '../../../services/places.service';
import { isCoarse } from '../../../services/riderLocation';
import {
  changeDraft,
  choosePickup,
  dropAbandonedDraft,
  fillPickup,
  releasePickup,
  useDraftStore,
} from '../../../stores/draft.store';
import { useLocationStore } from '../../../stores/location.store';
import useRiderLocation from './useRiderLocation';

// GPS is not exact enough to overrule the entrance that the rider gave last time.
const withGuessedEntrance = ({ entrance, ...place }) => ({ ...place, guessedEntrance: entrance });

/**
 * Sets the pickup from GPS until the rider sets it, and from the map when they move it under the
 * pin. `trouble` names what stands in the way: denied, slow, coarse, outside or pinOutside.
 */
export default function useAutoPickup({ isMapShown, isRiding }) {
  const pickup = useDraftStore((draft) => draft.pickup);
  const source = useDraftStore((draft) => draft.pickupSource);
  const hasDestination = useDraftStore((draft) => draft.destination !== null);
  const { status, fix, demoFix } = useLocationStore();
  const [pin, setPin] = useState(null);

  const askAgain = useRiderLocation(isMapShown || (!pickup && (hasDestination || !isRiding)));

  // Once a price is on the screen, the pickup stays where it is.
  const followsGps = source !== 'rider' && !(pickup && hasDestination);
  const followsPin = source === 'rider' && !pickup;
  const position = demoFix ?? (status === 'found' ? fix : null);
  const point = followsPin ? pin : followsGps ? position : null;
  const lookup = usePlaceAt(point);
  const place = point && lookup.data;

  useEffect(() => {
    if (!place) return;
    if (followsPin && place.inArea) choosePickup(place);
    if (followsGps && !place.inArea) releasePickup();
    if (followsGps && place.inArea) {
      fillPickup(withGuessedEntrance(place), isCoarse(point) ? 'coarse' : 'gps');
    }
    // `source` is here so that a released pickup is filled again from the same fix.
  }, [place, point, source, followsPin, followsGps]);

  useEffect(() => (isMapShown ? onForeground(dropAbandonedDraft) : undefined), [isMapShown]);

  // A pickup that GPS can no longer vouch for needs the rider's word.
  const isUnvouched = source === 'gps' && !position && ['slow', 'denied'].includes(status);
  useEffect(() => {
    if (isUnvouched && followsGps) fillPickup(useDraftStore.getState().pickup, 'coarse');
  }, [isUnvouched, followsGps]);

  function findTrouble() {
    if (place && !place.inArea) return followsPin ? 'pinOutside' : 'outside';
    if (source === 'coarse') return 'coarse';
    if (pickup || followsPin || position) return null;
    return ['denied', 'slow'].includes(status) ? status : null;
  }

  return {
    trouble: findTrouble(),
    lookup,
    isDragging: followsPin && !pin,
    pin: followsPin ? pin : null,
    startDrag() {
      setPin(null);
      changeDraft({ pickup: null, pickupSource: 'rider' });
    },
    endDrag: setPin,
    locate() {
      releasePickup();
      if (status !== 'found') askAgain();
    },
  };
}
