import { offerBounds } from '../../rules/offer.js';

const AT_THE_ESTIMATE_S = 30;
// The share of the estimate that halves the wait when added, and doubles it when taken off.
const HALVING_RISE = 0.2;
const DOUBLING_CUT = 0.09;
const EACH_FURTHER_CAR = 0.35;

/** The town's seconds until a driver takes this order. Nobody takes the lowest auction offer. */
export function searchTimeS({ tariff, fare, estimate, carIndex }) {
  if (fare < estimate && fare <= offerBounds(tariff, estimate).min) return Infinity;
  const premium = fare / estimate - 1;
  const halvings = premium / (premium > 0 ? HALVING_RISE : DOUBLING_CUT);
  return (AT_THE_ESTIMATE_S * (1 + EACH_FURTHER_CAR * (carIndex ?? 0))) / 2 ** halvings;
}
