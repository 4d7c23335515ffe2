/** Squares centred on their place, in every density: Google Maps shows a bitmap unscaled. */
export const mapPictures = {
  rider: require('./map/rider.png'),
  pickup: require('./map/pickup.png'),
  'stop-1': require('./map/stop-1.png'),
  'stop-2': require('./map/stop-2.png'),
  'stop-3': require('./map/stop-3.png'),
  passed: require('./map/passed.png'),
  destination: require('./map/destination.png'),
  pin: require('./map/pin.png'),
  car: require('./map/car.png'),
  'car-comfort': require('./map/car-comfort.png'),
};
