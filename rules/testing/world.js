// A town of straight streets, where a hundredth of a degree is one kilometre and two minutes.

export const at = (eastKm, northKm = 0) => ({
  label: `Point ${eastKm}, ${northKm}`,
  lat: 57 + northKm / 100,
  lon: 28 + eastKm / 100,
});

/** Comfort costs 100 plus 30 a kilometre here. */
export const RATES = {
  economy: { baseFare: 50, perKm: 10, perMin: 5, minFare: 100 },
  comfort: { baseFare: 100, perKm: 20, perMin: 5, minFare: 100 },
  lady: { baseFare: 80, perKm: 15, perMin: 5, minFare: 100 },
  auction: { baseFare: 0, perKm: 40, perMin: 5, minFare: 100 },
};

export const OUT_OF_TOWN = at(25);
export const OFF_ROAD = at(90);

export const contains = ({ lon }) => lon <= at(20).lon;

export function route(points) {
  if (points.some(({ lon }) => lon > at(50).lon)) return null;
  const degrees = points
    .slice(1)
    .reduce(
      (sum, to, i) => sum + Math.abs(to.lat - points[i].lat) + Math.abs(to.lon - points[i].lon),
      0,
    );
  const path = points.map(({ lat, lon }) => `${lat},${lon}`).join(' ');
  return {
    distanceM: Math.round(degrees * 100_000),
    durationS: Math.round(degrees * 12_000),
    path,
  };
}
