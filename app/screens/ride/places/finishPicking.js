import { Keyboard } from 'react-native';

import { usePlaceRequestStore } from '../../../stores/placeRequest.store';

/** Only a stop may lie outside the town. */
export const refusalFor = (role, place) =>
  place?.inArea === false && role !== 'stop' ? { code: 'outside_area', field: role } : null;

/** Closes the `depth` picking screens, and hands the place to the screen that asked for it. */
export function finishPicking(navigation, place, depth) {
  // A second tap may arrive while the screen is sliding away.
  if (!navigation.isFocused()) return;
  Keyboard.dismiss();
  navigation.pop(depth);
  usePlaceRequestStore.getState().onPicked(place);
}
