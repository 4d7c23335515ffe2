import { clamp, project, unproject } from './geometry';

// A camera is { lat, lon, zoom }: the centre of the window, and MapLibre's zoom.
// A window is { width, height }: the part of the map that the header and the sheet leave open.

export const STREET_ZOOM = 16;
export const TOWN_ZOOM = 13;
export const MIN_ZOOM = 8;
export const MAX_ZOOM = 18.5;

const FIT_MARGIN = 48;
const VIEW_MARGIN = 20;
const MIN_WINDOW_HEIGHT = 80;

const worldSize = (zoom) => 512 * 2 ** zoom;

/** Padding that leaves some of the map open, however tall the sheet is. */
export function limitPadding({ top = 0, bottom = 0 }, height) {
  const room = Math.max(0, height - MIN_WINDOW_HEIGHT);
  const limitedTop = Math.round(clamp(top, 0, room));
  return { top: limitedTop, bottom: Math.round(clamp(bottom, 0, room - limitedTop)) };
}

const inside = (length, margin) => length * Math.max(1 - (2 * margin) / length, 1 - margin / 100);

/** The closest camera, up to street zoom, that shows every point. */
export function fitCamera(points, { width, height }) {
  const projected = points.map(project);
  const [xs, ys] = [projected.map(({ x }) => x), projected.map(({ y }) => y)];
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const size = Math.min(
    inside(width, FIT_MARGIN) / (east - west),
    inside(height, FIT_MARGIN) / (south - north),
  );
  return {
    ...unproject({ x: (west + east) / 2, y: (north + south) / 2 }),
    zoom: clamp(Math.log2(size / worldSize(0)), MIN_ZOOM, STREET_ZOOM),
  };
}

function pixelsFromCentre(camera, point) {
  const [centre, { x, y }] = [project(camera), project(point)];
  const size = worldSize(camera.zoom);
  return { x: Math.abs(x - centre.x) * size, y: Math.abs(y - centre.y) * size };
}

export function isInView(camera, point, { width, height }) {
  const { x, y } = pixelsFromCentre(camera, point);
  return x <= inside(width, VIEW_MARGIN) / 2 && y <= inside(height, VIEW_MARGIN) / 2;
}

export const isCentredOn = (camera, point) => {
  const { x, y } = pixelsFromCentre(camera, point);
  return Math.hypot(x, y) < 2;
};

/** What the window shows, as react-native-maps describes it. */
export function regionOf(camera, { width, height }) {
  const size = worldSize(camera.zoom);
  const { x, y } = project(camera);
  const latAt = (pixels) => unproject({ x, y: y + pixels / size }).lat;
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: latAt(-height / 2) - latAt(height / 2),
    longitudeDelta: (360 * width) / size,
  };
}

export const zoomOf = ({ longitudeDelta }, { width }) =>
  Math.log2((360 * width) / longitudeDelta / worldSize(0));
