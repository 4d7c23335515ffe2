import polyline from '@mapbox/polyline';
import { polygonsContain } from '../geo.js';
import { isBackward } from './network.js';
import { createSearch } from './search.js';
import { openShapes } from './shapes.js';

// How far from a road a point may be. In town that allows for parks, woods and river banks.
const REACH_M = { town: 2000, country: 1000 };

export function openRoutes({ graph, shapes }, { area }) {
  const { arcTimeMs, firstState, stateArc, moveTo, moveTimeMs } = graph;
  const { snap, trace } = openShapes(shapes);
  const cheapest = createSearch(graph);

  /** Where a car stands for a point, and each way that it may face there. */
  function locate(point) {
    const spot = snap(point, REACH_M.town);
    if (!spot) return null;
    if (spot.gapM > REACH_M.country && !polygonsContain(area.coordinates, point)) return null;
    const stands = [];
    for (const { edge, share } of spot.places) {
      for (let state = firstState[2 * edge]; state < firstState[2 * edge + 2]; state++) {
        stands.push({ state, share: isBackward(stateArc[state]) ? 1 - share : share });
      }
    }
    return { latLon: spot.latLon, stands };
  }

  const timeAlong = ({ state, share }) => arcTimeMs[stateArc[state]] * share;

  function driveLeg(from, to, line) {
    const { start, end, moves } = cheapest(from.stands, to.stands);
    let timeMs = timeAlong(end) - timeAlong(start);
    let metres = 0;
    let { state, share } = start;
    for (const move of moves) {
      metres += trace(stateArc[state], share, 1, line);
      timeMs += moveTimeMs[move];
      state = moveTo[move];
      share = 0;
    }
    metres += trace(stateArc[state], share, end.share, line);
    line.push(to.latLon);
    return { distanceM: Math.round(metres), durationS: Math.round(timeMs / 1000) };
  }

  // Legs are independent, so adding a stop never changes the price of the other legs.
  function route(points) {
    const stops = points.map(locate);
    if (stops.length < 2 || stops.includes(null)) return null;
    const line = [stops[0].latLon];
    const legs = stops.slice(1).map((stop, index) => driveLeg(stops[index], stop, line));
    return {
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      durationS: legs.reduce((sum, leg) => sum + leg.durationS, 0),
      path: polyline.encode(line),
      legs,
    };
  }

  return { route };
}
