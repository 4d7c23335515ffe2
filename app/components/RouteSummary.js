import { View } from 'react-native';

import { formatAddress } from '../constants/format';
import RoutePoint from './RoutePoint';

/** A trip's places, to be read and not changed. */
export default function RouteSummary({ trip: { pickup, stops = [], destination } }) {
  return (
    <View>
      <RoutePoint kind="pickup" title={formatAddress(pickup)} />
      {stops.map((stop, index) => (
        <RoutePoint key={index} kind="stop" number={index + 1} title={formatAddress(stop)} />
      ))}
      <RoutePoint kind="destination" title={formatAddress(destination)} />
    </View>
  );
}
