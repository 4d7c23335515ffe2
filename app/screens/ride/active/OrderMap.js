import { useMemo } from 'react';

import { hasCar } from '../../../../rules/status.js';
import { decodePath } from '../../../platform/map/geometry';
import { usePathAhead } from '../../../services/orders.service';
import { carFeed } from '../../../stores/cars.store';
import RideMap, { routeView } from '../parts/RideMap';

/** The car of an order, as the map follows it outside React. */
export function useMapCar(order, path) {
  const { id, tariff } = order;
  const isShown = hasCar(order);
  const feed = useMemo(() => carFeed(id), [id]);
  return useMemo(
    () => (isShown ? { ...feed, tariff, path } : undefined),
    [isShown, feed, tariff, path],
  );
}

/** The whole trip while searching; then the car, and the road that lies ahead of it. */
export default function OrderMap({ order, ...frame }) {
  const isMoving = hasCar(order) && order.status !== 'arrived';
  const ahead = usePathAhead(order, isMoving);
  const car = useMapCar(order, ahead);
  const view = routeView(order);

  if (order.status === 'arrived') view.focus = [order.pickup];
  if (isMoving && ahead) {
    const goal = order.status === 'in_trip' ? order.destination : order.pickup;
    Object.assign(view, { route: ahead, focus: [...decodePath(ahead), goal] });
  }
  return <RideMap {...frame} {...view} car={car} />;
}
