import { memo } from 'react';
import { Polyline } from 'react-native-maps';
import { decodePath } from '../geometry';
import { routeLook } from '../palette';

const coordinatesOf = (path) =>
  decodePath(path).map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));

// A line is keyed by its path, since Android redraws a covered map's lines as they were at first.
function RouteLines({ route, previousRoute }) {
  const coordinates = coordinatesOf(route);
  return (
    <>
      {previousRoute ? (
        <Polyline
          key={previousRoute}
          testID="map-previous-route"
          coordinates={coordinatesOf(previousRoute)}
          strokeColor={routeLook.previousColor}
          strokeWidth={routeLook.previousWidth}
          lineDashPattern={routeLook.previousDash}
          zIndex={1}
        />
      ) : null}
      {route ? (
        // Apple Maps ignores zIndex and draws the newest line on top, so the route is added anew.
        <Polyline
          key={`${route} ${previousRoute}`}
          testID="map-route"
          coordinates={coordinates}
          strokeColor={routeLook.color}
          strokeWidth={routeLook.width}
          zIndex={2}
        />
      ) : null}
    </>
  );
}

export default memo(RouteLines);
