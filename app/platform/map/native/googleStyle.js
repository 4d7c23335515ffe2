import { palette } from '../palette';

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});
const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

export const googleStyle = [
  paint('all', 'geometry', palette.ground),
  paint('all', 'labels.text.fill', palette.placeName),
  paint('all', 'labels.text.stroke', palette.ground),
  hide('all', 'labels.icon'),
  paint('landscape.man_made', 'geometry.fill', palette.built),
  paint('landscape.man_made', 'geometry.stroke', palette.street),
  paint('poi', 'labels.text.fill', palette.landmark),
  hide('poi.business', 'labels'),
  paint('poi.park', 'geometry', palette.green),
  paint('poi.park', 'labels.text.fill', palette.parkName),
  paint('road', 'geometry.fill', palette.street),
  paint('road', 'labels.text.fill', palette.streetName),
  paint('road.arterial', 'geometry.fill', palette.mainRoad),
  paint('road.highway', 'geometry.fill', palette.highway),
  paint('transit.line', 'geometry', palette.rail),
  paint('water', 'geometry', palette.water),
  paint('water', 'labels.text.fill', palette.waterName),
];
