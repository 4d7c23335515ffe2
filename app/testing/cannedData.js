import polyline from '@mapbox/polyline';

import { estimateFare, fareBreakdown } from '../../rules/fare.js';
import { tripPoints } from '../../rules/trip.js';
import { NO_WISHES } from '../../rules/wishes.js';

// The town is one street that runs north, so that a test can work out its prices by hand.
const DEGREES_PER_KM = 0.009;
const atKm = (km, label) => ({
  label,
  lat: Number((57 + km * DEGREES_PER_KM).toFixed(6)),
  lon: 30,
});

export const HOME = atKm(0, 'Садовая улица, 1');
export const PHARMACY = atKm(2, 'Аптека');
export const STATION = atKm(5, 'Вокзал');
export const HOSPITAL = atKm(7, 'Больница');
export const VILLAGE = atKm(20, 'Дальняя деревня');
export const PLACES = [HOME, PHARMACY, STATION, HOSPITAL, VILLAGE];

export const isInTown = ({ lat }) => lat < 57.1;

/** Two minutes a kilometre: Economy costs 50 + 20 a kilometre, and Comfort 100 + 30. */
export function routeThrough(points) {
  const degrees = points.slice(1).reduce((sum, to, i) => sum + Math.abs(to.lat - points[i].lat), 0);
  const km = degrees / DEGREES_PER_KM;
  return {
    distanceM: Math.round(km * 1000),
    durationS: Math.round(km * 120),
    path: polyline.encode(points.map(({ lat, lon }) => [lat, lon])),
  };
}

export const TARIFFS = {
  economy: { code: 'economy', baseFare: 50, perKm: 10, perMin: 5, minFare: 100 },
  comfort: { code: 'comfort', baseFare: 100, perKm: 20, perMin: 5, minFare: 150 },
  lady: { code: 'lady', baseFare: 70, perKm: 10, perMin: 5, minFare: 120 },
  auction: { code: 'auction', baseFare: 100, perKm: 10, perMin: 5, minFare: 100 },
};

export const TOWN = {
  name: 'Тестовск',
  bbox: [29.9, 56.9, 30.1, 57.3],
  center: { lat: PHARMACY.lat, lon: PHARMACY.lon },
  tariffs: Object.values(TARIFFS),
  dispatcherPhone: '+7 800 000-00-00',
  cards: true,
  demo: false,
};

export const RIDER = {
  id: 'rider-1',
  phone: '+79161234567',
  name: null,
  referralCode: 'ABCD2345',
  bonusBalance: 0,
  debt: 0,
};

export const SMS_CODE = '123456';

export const CARD = { id: 'card-1', brand: 'MIR', last4: '4242', isDefault: true };

export const TEMPLATE = {
  id: 'template-1',
  name: 'Work',
  pickup: null,
  stops: [],
  destination: HOSPITAL,
  tariff: 'comfort',
  wishes: { ...NO_WISHES, childSeat: true },
  paymentMethod: 'cash',
};

/** What an order gains when a driver takes it. */
export const WITH_CAR = {
  status: 'arriving',
  equipment: { childSeat: true, cardReader: true },
  driver: {
    name: 'Водитель 1',
    carModel: 'Skoda Octavia',
    color: 'белый',
    plate: 'А001АА60',
    lat: PHARMACY.lat,
    lon: PHARMACY.lon,
    heading: 180,
  },
};

/** By default a Comfort order from home to the station, for 250 ₽. */
export function makeOrder(fields) {
  const now = new Date().toISOString();
  const asked = {
    tariff: 'comfort',
    pickup: HOME,
    stops: [],
    destination: STATION,
    wishes: NO_WISHES,
    paymentMethod: 'cash',
    ...fields,
  };
  const rates = TARIFFS[asked.tariff];
  const route = routeThrough(tripPoints(asked));
  const estimate = estimateFare(rates, route, asked.wishes);
  const fare = asked.offeredPrice ?? estimate;
  return {
    id: 'order-1',
    number: 101,
    groupId: null,
    carIndex: 0,
    version: 1,
    status: 'searching',
    estimate,
    fare,
    offeredPrice: null,
    finalFare: null,
    cancelFee: null,
    bonusApplied: 0,
    driver: null,
    equipment: null,
    etaAt: null,
    stopsPassed: 0,
    intercity: false,
    paymentStatus: 'none',
    rating: null,
    changes: [],
    createdAt: now,
    updatedAt: now,
    breakdown: fareBreakdown(rates, route, asked.wishes, fare),
    ...route,
    ...asked,
  };
}

export const completed = (fare) => ({
  status: 'completed',
  finalFare: fare,
  paymentStatus: 'paid',
  completedAt: new Date().toISOString(),
});
