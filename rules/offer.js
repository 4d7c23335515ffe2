import { PRICE_STEP } from './limits.js';

const AUCTION_FLOOR_TENTHS = 7;
const CEILING_TIMES = 3;

export function offerBounds(tariffCode, estimate) {
  const auctionFloor =
    Math.ceil((estimate * AUCTION_FLOOR_TENTHS) / (10 * PRICE_STEP)) * PRICE_STEP;
  return { min: tariffCode === 'auction' ? auctionFloor : estimate, max: estimate * CEILING_TIMES };
}

export function checkOffer(tariffCode, estimate, offer) {
  const { min, max } = offerBounds(tariffCode, estimate);
  if (offer < min) return { code: 'offer_too_low', min };
  if (offer > max) return { code: 'offer_too_high', max };
  return offer % PRICE_STEP === 0 ? null : { code: 'invalid', field: 'offeredPrice' };
}

/**
 * The price fields of an order whose rider offers `offerGap` more than the estimate. Only the fare
 * is clamped, never the gap, so that undoing an edit restores the fare.
 */
export function priceWithGap(tariffCode, estimate, offerGap) {
  const { min, max } = offerBounds(tariffCode, estimate);
  const fare = Math.min(max, Math.max(min, estimate + offerGap));
  const offeredPrice = tariffCode === 'auction' || offerGap !== 0 ? fare : null;
  return { estimate, offerGap, offeredPrice, fare };
}
