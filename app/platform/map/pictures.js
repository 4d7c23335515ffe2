import { mapPictures } from '../../assets/mapPictures';

export const PICTURE_SIZE = 56;

const STACKING = ['passed', 'rider', 'stop', 'pickup', 'destination', 'pin', 'car'];

export const stackingOf = (kind) => STACKING.indexOf(kind) + 1;

export const markerPicture = ({ kind, number }) =>
  mapPictures[kind === 'stop' ? `stop-${number}` : kind] ?? mapPictures.pin;

export const carPicture = (tariff) => mapPictures[`car-${tariff}`] ?? mapPictures.car;
