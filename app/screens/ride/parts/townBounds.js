/** `point` if it is on the town's map, else the town's centre. */
export function pointOrTownCentre(town, point) {
  if (!town || !point) return town?.center;
  const [west, south, east, north] = town.bbox;
  const isInside =
    point.lon >= west && point.lon <= east && point.lat >= south && point.lat <= north;
  return isInside ? point : town.center;
}
