import { getVersion, Map as MapLibre, setWorkerUrl } from 'maplibre-gl';
import { API_URL } from '../../../constants/api';
import { MAX_ZOOM, MIN_ZOOM } from '../camera';
import { decodePath } from '../geometry';
import { createCar, createMarkerSet } from './markers';
import { createStyle } from './style';

const MAX_PIXEL_RATIO = 2;
const TILE_RETRY_MS = 5000;
// Tags the events of our own moves. The rider's carry no sure sign: a wheel's has no source event.
const OURS = { isOurs: true };

const tilesOf = (town) =>
  `${API_URL}/v1/tiles/{z}/{x}/{y}.mvt?v=${encodeURIComponent(town.tilesVersion)}`;

const lineOf = (path) => ({
  type: 'MultiLineString',
  coordinates: path ? [decodePath(path).map(({ lat, lon }) => [lon, lat])] : [],
});

// Metro does not bundle the worker: the build copies it to the public folder.
setWorkerUrl(`/maplibre/maplibre-gl-worker.mjs?v=${getVersion()}`);

function createMap(container, town) {
  const map = new MapLibre({
    container,
    style: createStyle(tilesOf(town)),
    center: [town.center.lon, town.center.lat],
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    pixelRatio: Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO),
    fadeDuration: 100,
    attributionControl: false,
    boxZoom: false,
    dragRotate: false,
    touchPitch: false,
    renderWorldCopies: false,
    trackResize: false,
    validateStyle: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // A tile that fails leaves plain ground. MapLibre would not ask again when the signal is back.
  map.on('error', ({ tile }) => {
    if (tile) setTimeout(() => map.refreshTiles('town', [tile.tileID.canonical]), TILE_RETRY_MS);
  });
  // All that we need of MapLibre's style sheet.
  map.getCanvas().style.cssText +=
    'display:block;touch-action:none;cursor:grab;outline-offset:-2px';
  return map;
}

/** MapLibre behind the few calls that a screen's map needs. Rejects where there is no WebGL. */
export async function createEngine(firstTown) {
  const container = document.createElement('div');
  container.style.cssText = 'position:absolute;top:0;left:0;overflow:hidden;user-select:none';
  const map = createMap(container, firstTown);
  await map.once('style.load');

  const size = { width: 0, height: 0 };
  const paths = {};
  let placed = false;
  let tiles = tilesOf(firstTown);

  function setPath(source, path) {
    if (paths[source] === path) return;
    paths[source] = path;
    map.getSource(source).setData(lineOf(path));
  }

  return {
    car: createCar(map),
    setMarkers: createMarkerSet(map),

    attach(host, width, hostHeight) {
      if (container.parentNode !== host) host.append(container);
      // Resizing blanks the canvas, so it keeps the window's height and a shorter frame clips it.
      const height = Math.max(hostHeight, window.innerHeight);
      if (width === size.width && height === size.height) return;
      Object.assign(size, { width, height });
      Object.assign(container.style, { width: `${width}px`, height: `${height}px` });
      map.resize(OURS);
    },

    setTown(town) {
      if (tiles === tilesOf(town)) return;
      tiles = tilesOf(town);
      map.getSource('town').setTiles([tiles]);
    },

    setRoutes(route, previousRoute) {
      setPath('route', route);
      setPath('previous-route', previousRoute);
    },

    setLabel(label) {
      if (label) map.getCanvas().setAttribute('aria-label', label);
    },

    moveCamera({ lat, lon, zoom }, { height, padding }, duration) {
      const bottom = padding.bottom + size.height - height;
      const view = { center: [lon, lat], zoom, padding: { top: padding.top, bottom } };
      map.easeTo({ ...view, duration: placed ? duration : 0 }, OURS);
      placed = true;
    },

    /** Reports the start of the rider's own moves and the end of any. Returns how to stop. */
    watchMoves(onGrab, onRest) {
      const subscriptions = [
        map.on('movestart', ({ isOurs }) => isOurs || onGrab()),
        map.on('moveend', () => {
          const { lat, lng } = map.getCenter();
          onRest({ lat, lon: lng, zoom: map.getZoom() });
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
    },
  };
}
