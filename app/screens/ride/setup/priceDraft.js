import { fareBreakdown, WISH_SURCHARGES } from '../../../../rules/fare.js';
import { checkOffer, offerBounds } from '../../../../rules/offer.js';
import { routeKeyOf } from '../../../services/ordering.service';

/** Every price that Order setup shows, from one quote. */
export function priceDraft(draft, quote, tariffs) {
  const surcharge = Object.entries(WISH_SURCHARGES).reduce(
    (sum, [wish, price]) => sum + (draft.wishes[wish] ? price : 0),
    0,
  );
  // The quote's lock holds its own estimates, and the tariffs stored on the phone may be older.
  const estimates = Object.fromEntries(
    Object.entries(quote.estimates).map(([code, estimate]) => [code, estimate + surcharge]),
  );
  const gap = draft.offer?.routeKey === routeKeyOf(draft) ? draft.offer.gap : 0;
  const prices = { ...estimates, auction: estimates.auction + gap };
  const offerProblem = checkOffer('auction', estimates.auction, prices.auction);
  const [estimate, fare] = [estimates[draft.tariff], prices[draft.tariff]];
  const rates = tariffs.find(({ code }) => code === draft.tariff);
  return {
    ...quote,
    prices: offerProblem ? estimates : prices,
    estimate,
    fare,
    total: fare * draft.cars,
    bounds: offerBounds(draft.tariff, estimate),
    offerProblem: draft.tariff === 'auction' ? offerProblem : null,
    breakdown: fareBreakdown(rates, quote, draft.wishes, fare),
  };
}
