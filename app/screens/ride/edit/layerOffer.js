import { checkOffer, offerBounds, priceWithGap } from '../../../../rules/offer.js';

/**
 * The fare stepper of the editor. `rerouted` is the order with every other change applied, and
 * `offer` is the rider's `{gap, estimate, status}`, as things stood when they set it.
 */
export function layerOffer(rerouted, offer, { status, raiseFare, lowerFare }) {
  const { tariff, estimate, fare } = rerouted;
  const bounds = offerBounds(tariff, estimate);
  const limits = { min: lowerFare ? fare : bounds.min, max: raiseFare ? fare : bounds.max };
  if (!offer) return { ...limits, value: fare };

  // An amount typed at this estimate stays as typed, so that the rider sees why it is refused.
  const value =
    offer.estimate === estimate
      ? estimate + offer.gap
      : priceWithGap(tariff, estimate, offer.gap).fare;
  if (value === fare) return { ...limits, value };

  const lock = value > fare ? raiseFare : lowerFare;
  // The order has moved on since the rider set it, so the amount is taken back rather than blamed.
  if (lock && offer.status !== status) return { ...limits, value: fare, dropped: lock };
  const problem = lock ? { code: 'offer_too_low', min: fare } : checkOffer(tariff, estimate, value);
  return { ...limits, value, problem, offeredPrice: problem ? undefined : value };
}
