import { useState } from 'react';

import { MAX_STOPS } from '../../../../rules/limits.js';
import { checkWishes } from '../../../../rules/wishes.js';
import { useOrderEdit, usePreview } from '../../../services/editing.service';
import { layerChanges, pricedPart } from './layerChanges';
import { layerOffer } from './layerOffer';

const isEmpty = (change) => Object.keys(change).length === 0;

/** Keeps the rider's unsent changes on top of an order that may itself change, and prices them. */
export default function useOrderEditor(order, firstWanted = {}) {
  const [wanted, setWanted] = useState(firstWanted);
  const [seenVersion, setSeenVersion] = useState(order.version);
  const edit = useOrderEdit(order);

  const { shown, change, dropped, locks } = layerChanges(order, wanted);
  const priced = pricedPart(change);
  const hasTooManyStops = shown.stops.length > MAX_STOPS;
  const canPreview = !locks.order && !hasTooManyStops;

  // The offer is a distance from the new estimate, so the route is priced first and the offer on it.
  const routePreview = usePreview(order, canPreview && !isEmpty(priced) ? priced : null);
  const rerouted = isEmpty(priced) ? order : routePreview.data?.order;
  const offer = layerOffer(rerouted ?? order, wanted.offer, { ...locks, status: order.status });
  const { offeredPrice } = offer;
  const hasOffer = offeredPrice !== undefined;
  const offerPreview = usePreview(
    order,
    canPreview && rerouted && hasOffer ? { ...priced, offeredPrice } : null,
  );
  const preview = hasOffer && rerouted ? offerPreview : routePreview;

  const wishesProblem = checkWishes(shown.wishes, order.paymentMethod);
  const hasChanges = !isEmpty(change) || hasOffer || Boolean(offer.problem || wishesProblem);
  const isPriced = (isEmpty(priced) && !hasOffer) || preview.isSuccess;
  const previewError = preview.error?.code === 'stale_version' ? null : preview.error;

  function want(changes) {
    if (edit.isSending) return;
    setWanted((held) => ({ ...held, ...changes(held) }));
    setSeenVersion(order.version);
    edit.reset();
  }

  return {
    shown,
    locks,
    edit,
    hasChanges,
    wishesProblem,
    offer: { ...offer, estimate: (rerouted ?? order).estimate },
    /** The order as it would be, once that is known. */
    next: rerouted && !offer.problem && { ...rerouted, fare: offer.value },
    warnings: [
      ...dropped,
      offer.dropped,
      hasTooManyStops && { code: 'invalid', field: 'stops' },
    ].filter(Boolean),
    wasReloaded:
      order.version !== seenVersion && !isEmpty(wanted) && !edit.isSending && !edit.isDone,
    // With no reply, the order itself shows whether the edit went through.
    isApplied:
      edit.isDone ||
      (edit.isOvertaken && !hasChanges && !locks.order && dropped.length === 0 && !offer.dropped),
    preview: { error: previewError, retry: preview.refetch, isLoading: preview.isFetching },
    canSend: canPreview && hasChanges && isPriced && !offer.problem,

    changePlaces: ({ stops, destination }) =>
      want(() => (stops ? { stops: { base: order.stops, list: stops } } : { destination })),
    changeWishes: (changed) => want((held) => ({ wishes: { ...held.wishes, ...changed } })),
    changeOffer(price) {
      const { estimate } = rerouted ?? order;
      want(() => ({ offer: { gap: price - estimate, estimate, status: order.status } }));
    },
    send() {
      setSeenVersion(order.version);
      if (edit.isUnconfirmed) edit.retry();
      else edit.send({ ...change, offeredPrice, priceLock: preview.data?.priceLock });
    },
  };
}
