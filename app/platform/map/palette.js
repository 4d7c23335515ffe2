import { colors } from '../../constants/theme';

/** The night map's colours, the same under MapLibre and Google Maps. */
export const palette = {
  ground: '#12161C',
  built: '#161B22',
  green: '#13241F',
  water: '#0A2A44',
  building: '#212832',
  buildingEdge: '#2C3542',
  path: '#29323D',
  rail: '#39414D',
  yardRoad: '#29323E',
  street: '#364150',
  mainRoad: '#48566A',
  highway: '#5A6B83',
  streetName: '#BAC4D2',
  houseNumber: '#8F9BAB',
  placeName: '#98A6B8',
  landmark: '#C9B68A',
  parkName: '#74AD93',
  waterName: '#6A9FCB',
};

export const routeLook = {
  color: colors.accent,
  width: 5,
  casingColor: colors.ground,
  casingWidth: 9,
  previousColor: '#98A2B0',
  previousWidth: 3,
  previousDash: [6, 6],
};
