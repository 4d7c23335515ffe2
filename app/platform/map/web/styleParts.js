/** A layer drawn from one of the layers in the server's tiles (town/tiles/classify.js). */
export const townLayer = (id, type, sourceLayer, rest) => ({
  id,
  type,
  source: 'town',
  'source-layer': sourceLayer,
  ...rest,
});

/** A value that grows through `[zoom, value]` stops. */
export const byZoom = (...stops) => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...stops.flat(),
];

export const isKind = (...kinds) => ['in', ['get', 'kind'], ['literal', kinds]];
