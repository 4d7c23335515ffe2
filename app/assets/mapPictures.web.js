/** A browser draws the sources themselves, sharp at any density. */
export const mapPictures = {
  rider: require('./art/map/rider.svg'),
  pickup: require('./art/map/pickup.svg'),
  'stop-1': require('./art/map/stop-1.svg'),
  'stop-2': require('./art/map/stop-2.svg'),
  'stop-3': require('./art/map/stop-3.svg'),
  passed: require('./art/map/passed.svg'),
  destination: require('./art/map/destination.svg'),
  pin: require('./art/map/pin.svg'),
  car: require('./art/map/car.svg'),
  'car-comfort': require('./art/map/car-comfort.svg'),
};
