import { colors } from '../../constants/theme';

/** The night map's colours, the same under MapLibre and Google Maps. */
export const palette = {
  ground: '#181D25',
  built: '#1B212A',
  green: '#182927',
  water: '#0E3050',
  building: '#262E3A',
  buildingEdge: '#323C4A',
  path: '#2D3842',
  rail: '#434C5A',
  yardRoad: '#303A48',
  street: '#3D495A',
  mainRoad: '#4E5D73',
  highway: '#5F7089',
  streetName: '#BAC4D2',
  houseNumber: '#98A4B4',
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
