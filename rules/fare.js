import { PRICE_STEP } from './limits.js';

export const TARIFF_CODES = ['economy', 'comfort', 'lady', 'auction'];
export const WISH_SURCHARGES = { childSeat: 50, cardReader: 0 };

// A metre and a second both cost a whole number of 1/3000 roubles, so nothing is rounded early.
const PARTS = 3000;

function meter({ baseFare, perKm, perMin, minFare }, { distanceM, durationS }) {
  const distance = perKm * distanceM * (PARTS / 1000);
  const time = perMin * durationS * (PARTS / 60);
  const formula = baseFare * PARTS + distance + time;
  return { distance, time, formula, total: Math.max(minFare * PARTS, formula) };
}

const roundHalfUp = (parts, step = 1) =>
  Math.floor((parts + (step * PARTS) / 2) / (step * PARTS)) * step;

const surchargeFor = (wishes, wish) => (wishes?.[wish] ? WISH_SURCHARGES[wish] : 0);

export function estimateFare(tariff, route, wishes) {
  const surcharges = surchargeFor(wishes, 'childSeat') + surchargeFor(wishes, 'cardReader');
  return roundHalfUp(meter(tariff, route).total, PRICE_STEP) + surcharges;
}

/** Whole roubles that sum to `fare`. `rounding` and `offer` may be negative. */
export function fareBreakdown(tariff, route, wishes, fare) {
  const parts = meter(tariff, route);
  const estimate = estimateFare(tariff, route, wishes);
  const base = tariff.baseFare;
  const distance = roundHalfUp(parts.distance);
  const time = roundHalfUp(parts.time);
  const metered = base + distance + time;
  const minimum = parts.total > parts.formula ? Math.max(0, tariff.minFare - metered) : 0;
  const childSeat = surchargeFor(wishes, 'childSeat');
  const rounding = estimate - metered - minimum - childSeat;
  return { base, distance, time, minimum, rounding, childSeat, offer: fare - estimate };
}
