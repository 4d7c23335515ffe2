import { useIsFocused } from '@react-navigation/native';
import { Image, StyleSheet, View } from 'react-native';

import { centrePin } from '../../../assets';
import IconButton from '../../../components/IconButton';
import { t } from '../../../constants/i18n';
import { space } from '../../../constants/theme';
import { canShowMap } from '../../../platform/map/availability';
import { limitPadding } from '../../../platform/map/camera';
import { decodePath } from '../../../platform/map/geometry';
import TownMap from '../../../platform/map/TownMap';
import { useTown } from '../../../services/town.service';

const PIN = { width: 40, height: 52 };

const tripMarkers = ({ pickup, stops, destination, stopsPassed = 0 }) =>
  [
    pickup && { ...pickup, key: 'pickup', kind: 'pickup' },
    ...stops.map((stop, index) => ({
      ...stop,
      key: `stop-${index}`,
      kind: index < stopsPassed ? 'passed' : 'stop',
      number: index + 1,
    })),
    destination && { ...destination, key: 'destination', kind: 'destination' },
  ].filter(Boolean);

/** The map's props that show a trip whole. */
export function routeView(trip, previousRoute) {
  const markers = tripMarkers(trip);
  const focus = [...markers, ...decodePath(trip.path), ...decodePath(previousRoute)];
  return { markers, route: trip.path, previousRoute, focus: focus.length > 0 ? focus : undefined };
}

/** TownMap behind a sheet, with an optional pin at its centre and a button that recentres it. */
export default function RideMap({ padding, height, hasPin, onLocate, ...props }) {
  const town = useTown().data;
  const isFocused = useIsFocused();
  return (
    <>
      <TownMap
        town={town}
        padding={padding}
        active={isFocused}
        credit={t('common.mapCredit')}
        accessibilityLabel={t('common.map')}
        {...props}
      />
      {hasPin && canShowMap && (
        <View style={[styles.window, limitPadding(padding, height)]}>
          <Image aria-hidden source={centrePin} style={styles.pin} />
        </View>
      )}
      {onLocate && (
        <IconButton
          round
          icon="navigate"
          tone="accent"
          label={t('home.locateMe')}
          onPress={onLocate}
          style={[styles.locate, { bottom: padding.bottom + space.m }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  pin: { ...PIN, transform: [{ translateY: -PIN.height / 2 }] },
  locate: { position: 'absolute', right: space.m },
});
