import { fonts } from '../../../constants/theme';
import { palette } from '../palette';
import { byZoom, isKind, townLayer } from './styleParts';

const label = (id, sourceLayer, { color, size, layout, ...rest }) =>
  townLayer(id, 'symbol', sourceLayer, {
    ...rest,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': size,
      'text-max-width': 8,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': palette.ground, 'text-halo-width': 1.2 },
  });

const ALONG_LINE = { 'symbol-placement': 'line', 'symbol-spacing': 220, 'text-max-angle': 30 };

// Where labels collide, those later in the list win.
export const labelLayers = [
  label('house-number', 'house', {
    minzoom: 15.5,
    color: palette.houseNumber,
    size: byZoom([15.5, 10], [18, 13]),
  }),
  label('river-name', 'waterway', {
    color: palette.waterName,
    size: 12,
    layout: { ...ALONG_LINE, 'symbol-spacing': 350, 'text-letter-spacing': 0.15 },
  }),
  label('landmark-name', 'landmark', {
    filter: ['>=', ['zoom'], ['get', 'zoom']],
    color: ['case', isKind('park'), palette.parkName, palette.landmark],
    size: 11,
    layout: { 'symbol-sort-key': ['get', 'zoom'], 'text-padding': 10 },
  }),
  label('street-name', 'street', {
    color: palette.streetName,
    size: byZoom([13, 10], [16, 12], [18, 14]),
    layout: ALONG_LINE,
  }),
  label('district-name', 'place', {
    maxzoom: 15,
    filter: isKind('district', 'village'),
    color: palette.placeName,
    size: byZoom([10, 9.5], [14, 12]),
    layout: {
      'text-transform': ['case', isKind('district'), 'uppercase', 'none'],
      'text-letter-spacing': ['case', isKind('district'), 0.12, 0],
      'symbol-sort-key': ['case', isKind('district'), 0, 1],
      'text-padding': 14,
    },
  }),
  label('town-name', 'place', {
    maxzoom: 11.5,
    filter: isKind('town'),
    color: palette.streetName,
    size: 17,
  }),
];
