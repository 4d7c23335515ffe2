const ORIGIN = { lat: 57, lon: 30 };
const METRES_PER_DEGREE = { lat: 111_319, lon: 60_629 };

/** The point that lies so many metres east and north of a fixed origin. */
export const at = (east, north) => ({
  lat: ORIGIN.lat + north / METRES_PER_DEGREE.lat,
  lon: ORIGIN.lon + east / METRES_PER_DEGREE.lon,
});
