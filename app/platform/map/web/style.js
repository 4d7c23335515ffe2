import { palette, routeLook } from '../palette';
import { labelLayers } from './labelLayers';
import { byZoom, isKind, townLayer } from './styleParts';

// The server's deepest tiles; the map enlarges them for closer views.
const TILE_MAX_ZOOM = 15;

const ROUND = { 'line-cap': 'round', 'line-join': 'round' };

// Widths in pixels at zooms 10, 13, 16 and 19, narrowest first.
const ROADS = {
  service: { color: palette.yardRoad, widths: [0, 0.2, 3, 20] },
  street: { color: palette.street, widths: [0.2, 1.1, 7.5, 44] },
  secondary: { color: palette.mainRoad, widths: [0.7, 2.2, 11, 62] },
  primary: { color: palette.highway, widths: [1.3, 3.2, 14, 76] },
};

const perRoad = (valueOf) => [
  'match',
  ['get', 'kind'],
  ...Object.entries(ROADS).flatMap(([kind, road], rank) => [kind, valueOf(road, rank)]),
  valueOf(ROADS.service, 0),
];

const roadWidth = (edge = 0) =>
  byZoom(
    ...[10, 13, 16, 19].map((zoom, step) => [
      zoom,
      perRoad(({ widths }) => widths[step] + edge * step),
    ]),
  );

const roadLayer = (id, filter) =>
  townLayer(id, 'line', 'road', {
    filter,
    layout: { ...ROUND, 'line-sort-key': perRoad((road, rank) => rank) },
    paint: { 'line-color': perRoad(({ color }) => color), 'line-width': roadWidth() },
  });

const groundLayers = [
  { id: 'ground', type: 'background', paint: { 'background-color': palette.ground } },
  townLayer('built', 'fill', 'land', {
    filter: isKind('built'),
    paint: { 'fill-color': palette.built, 'fill-antialias': false },
  }),
  townLayer('green', 'fill', 'land', {
    filter: isKind('green'),
    paint: { 'fill-color': palette.green, 'fill-antialias': false },
  }),
  townLayer('waterway', 'line', 'waterway', {
    layout: ROUND,
    paint: { 'line-color': palette.water, 'line-width': byZoom([10, 1], [18, 8]) },
  }),
  townLayer('water', 'fill', 'water', { paint: { 'fill-color': palette.water } }),
  townLayer('path', 'line', 'path', {
    minzoom: 15,
    paint: { 'line-color': palette.path, 'line-width': byZoom([15, 0.5], [19, 4]) },
  }),
  townLayer('building', 'fill', 'building', {
    paint: {
      'fill-color': byZoom([13, palette.built], [15, palette.building]),
      'fill-outline-color': byZoom([13, palette.built], [16, palette.buildingEdge]),
    },
  }),
];

const transportLayers = [
  roadLayer('road', ['!', ['has', 'bridge']]),
  townLayer('rail', 'line', 'rail', {
    paint: {
      'line-color': palette.rail,
      'line-width': byZoom([10, 0.7], [18, 2.5]),
      'line-dasharray': [5, 2],
    },
  }),
  townLayer('bridge-edge', 'line', 'road', {
    minzoom: 13,
    filter: ['has', 'bridge'],
    paint: { 'line-color': palette.ground, 'line-width': roadWidth(2) },
  }),
  roadLayer('bridge', ['has', 'bridge']),
];

const routeLayer = (id, source, color, width, paint) => ({
  id,
  type: 'line',
  source,
  layout: paint ? {} : ROUND,
  paint: { 'line-color': color, 'line-width': width, ...paint },
});

const routeLayers = [
  routeLayer('previous-route', 'previous-route', routeLook.previousColor, routeLook.previousWidth, {
    'line-dasharray': routeLook.previousDash.map((pixels) => pixels / routeLook.previousWidth),
  }),
  routeLayer('route-casing', 'route', routeLook.casingColor, routeLook.casingWidth),
  routeLayer('route', 'route', routeLook.color, routeLook.width),
];

const emptySource = () => ({ type: 'geojson', data: { type: 'FeatureCollection', features: [] } });

/** With no `glyphs` address, MapLibre draws the labels in the font that the app has loaded. */
export const createStyle = (tiles) => ({
  version: 8,
  sources: {
    town: { type: 'vector', tiles: [tiles], maxzoom: TILE_MAX_ZOOM },
    route: emptySource(),
    'previous-route': emptySource(),
  },
  layers: [...groundLayers, ...transportLayers, ...labelLayers, ...routeLayers],
});
