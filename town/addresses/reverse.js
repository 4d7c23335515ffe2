// Names the spot where a rider stands.
import { bboxCenter, createProjection, distanceM } from '../geo.js';
import { toPlace } from './place.js';
import { openShapes } from './shapes.js';

const REACH_M = {
  bridge: 12,
  besideHouse: 20,
  house: 60,
  landmark: 30,
  street: 100,
  loneHouse: 100,
  farStreet: 500,
  settlement: 2000,
  entrance: 15,
};
// A phone's fix wanders by a few metres, so an entrance must be this much nearer than the next one.
const ENTRANCE_LEAD_M = 4;

function entranceNear({ entrances }, point) {
  const [nearest, next] = (entrances ?? [])
    .map(({ ref, ...door }) => ({ ref, metres: distanceM(door, point) }))
    .sort((a, b) => a.metres - b.metres);
  if (!nearest || nearest.metres > REACH_M.entrance) return null;
  const isRivalled =
    next && next.ref !== nearest.ref && next.metres - nearest.metres < ENTRANCE_LEAD_M;
  return isRivalled ? null : nearest.ref;
}

export function createReverse(pickups, { bbox }) {
  const projection = createProjection(bboxCenter(bbox));
  const around = Object.fromEntries(
    Object.entries(pickups).map(([name, { shapes, items }]) => [
      name,
      openShapes(shapes, items, projection, { isFilled: name !== 'roads' }),
    ]),
  );

  return function reverse(point) {
    const houses = around.houses(point, REACH_M.loneHouse);

    function house(reachM, candidates = houses) {
      const [nearest] = candidates;
      if (!nearest || nearest.metres > reachM) return null;
      // One building can hold several address points.
      const { item } = candidates
        .filter(({ metres }) => metres === nearest.metres)
        .reduce((best, one) =>
          distanceM(one.item, point) < distanceM(best.item, point) ? one : best,
        );
      const entrance = entranceNear(item, point);
      return { ...toPlace(item, 'house'), ...(entrance && { entrance }) };
    }

    function place(layer, reachM) {
      const [nearest] = around[layer](point, reachM);
      return nearest && toPlace(nearest.item, 'place');
    }

    function street(layer, reachM, accepts = () => true) {
      const nearest = around[layer](point, reachM).find(({ item }) => accepts(item));
      return nearest && toPlace({ ...nearest.item, ...point }, 'street');
    }

    return (
      house(0) ??
      place('namedBuildings', 0) ??
      street('roads', REACH_M.bridge, ({ isBridge }) => isBridge) ??
      house(REACH_M.besideHouse) ??
      house(0, around.plots(point, 0)) ??
      street('squares', 0) ??
      place('grounds', 0) ??
      house(REACH_M.house) ??
      place('namedBuildings', REACH_M.landmark) ??
      place('landmarks', REACH_M.landmark) ??
      street('roads', REACH_M.street) ??
      house(REACH_M.loneHouse) ??
      street('roads', REACH_M.farStreet) ??
      place('settlements', REACH_M.settlement) ??
      null
    );
  };
}
