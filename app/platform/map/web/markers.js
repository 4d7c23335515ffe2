import { Marker } from 'maplibre-gl';
import { carPicture, markerPicture, PICTURE_SIZE, stackingOf } from '../pictures';

// Markers are images above the canvas, so a moving car never makes the map redraw.
function createMarker() {
  const element = Object.assign(new Image(PICTURE_SIZE, PICTURE_SIZE), { alt: '' });
  element.style.cssText =
    'position:absolute;top:0;left:0;pointer-events:none;will-change:transform';
  return new Marker({ element, subpixelPositioning: true });
}

function dress(marker, picture, kind, testID) {
  const element = marker.getElement();
  if (element.getAttribute('src') !== picture.uri) element.src = picture.uri;
  element.style.zIndex = stackingOf(kind);
  element.dataset.testid = testID;
}

function place(marker, map, { lat, lon }) {
  marker.setLngLat([lon, lat]);
  if (!marker.getElement().parentNode) marker.addTo(map);
}

/** Returns a function that makes the map's markers match a list, moving those that it has. */
export function createMarkerSet(map) {
  const shown = new Map();
  return (markers) => {
    for (const [key, marker] of shown) {
      if (markers.some((wanted) => wanted.key === key)) continue;
      marker.remove();
      shown.delete(key);
    }
    for (const wanted of markers) {
      const marker = shown.get(wanted.key) ?? createMarker();
      shown.set(wanted.key, marker);
      dress(marker, markerPicture(wanted), wanted.kind, `map-marker-${wanted.kind}`);
      place(marker, map, wanted);
    }
  };
}

export function createCar(map) {
  const marker = createMarker();
  return {
    setTariff: (tariff) => dress(marker, carPicture(tariff), 'car', 'map-car'),
    place(pose) {
      if (pose) place(marker.setRotation(pose.heading), map, pose);
      else marker.remove();
    },
  };
}
