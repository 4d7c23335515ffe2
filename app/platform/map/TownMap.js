import { canShowMap } from './availability';
import MapFrame from './MapFrame';
import NativeSurface from './native/NativeSurface';

/**
 * The town's map: Apple's on iOS and Google's on Android. The web twin takes the same props.
 *
 * - `town`: the answer of GET /v1/town.
 * - `padding`: `{ top, bottom }` covered by the header and the sheet. The centre is between them.
 * - `focus`: points that the camera fits when their values change. A new `focusToken` fits them again.
 * - `route`, `previousRoute`: encoded polylines.
 * - `markers`: `[{ key, kind, lat, lon, number? }]`, of the kinds in pictures.js.
 * - `car`: `{ tariff, path?, getPosition(), subscribe(listener) }`, kept in view until a drag.
 * - `onDragStart()`, `onDragEnd({ lat, lon })`: the rider's own gestures, and the centre after them.
 * - `active`: false while another screen covers this one.
 * - `yields`: true while the sheet has more pressing work than loading the web's map.
 * - `credit`, `accessibilityLabel`, `style`.
 */
export default function TownMap(props) {
  return <MapFrame {...props} Surface={canShowMap ? NativeSurface : null} />;
}
