import { View } from 'react-native';

import { MAX_STOPS } from '../../rules/limits.js';
import { formatAddress } from '../constants/format';
import { t } from '../constants/i18n';
import IconButton from './IconButton';
import RoutePoint from './RoutePoint';

const replaced = (list, at, item) => list.map((each, index) => (index === at ? item : each));
const swapped = (list, a, b) => replaced(replaced(list, a, list[b]), b, list[a]);

/**
 * The stops and destination of a trip, under the caller's own `pickup` row. `pickPlace` opens the
 * address search, and `onChange` gets `{stops}` or `{destination}`.
 */
export default function RouteEditor({
  pickup,
  stops,
  destination,
  lockedStops = 0,
  pickPlace,
  onChange,
}) {
  const pickStop = (current, withStop) =>
    pickPlace({ role: 'stop', current, onPicked: (stop) => onChange({ stops: withStop(stop) }) });

  const destinationTitle = destination ? formatAddress(destination) : t('place.whereTo');

  function renderStop(stop, index) {
    const number = index + 1;
    const title = formatAddress(stop);
    if (index < lockedStops) {
      return <RoutePoint key={index} kind="passed" title={title} detail={t('route.passed')} />;
    }
    // Each movable stop swaps with the one above it, and the topmost with the one below.
    const neighbour = index > lockedStops ? index - 1 : index + 1;
    return (
      <RoutePoint
        key={index}
        kind="stop"
        number={number}
        title={title}
        detail={stop.inArea === false && t('route.intercity')}
        label={t('route.stopLabel', { number, title })}
        onPress={() => pickStop(stop, (picked) => replaced(stops, index, picked))}
      >
        {neighbour < stops.length && (
          <IconButton
            icon={neighbour < index ? 'arrow-up' : 'arrow-down'}
            tone="hint"
            label={t(neighbour < index ? 'route.moveUp' : 'route.moveDown', { number })}
            onPress={() => onChange({ stops: swapped(stops, index, neighbour) })}
          />
        )}
        <IconButton
          icon="close"
          tone="hint"
          label={t('route.removeStop', { number })}
          onPress={() => onChange({ stops: stops.filter((_, at) => at !== index) })}
        />
      </RoutePoint>
    );
  }

  return (
    <View>
      {pickup}
      {stops.map(renderStop)}
      <RoutePoint
        kind="destination"
        title={destinationTitle}
        isEmpty={!destination}
        label={t('route.destinationLabel', { title: destinationTitle })}
        onPress={() =>
          pickPlace({
            role: 'destination',
            current: destination,
            onPicked: (picked) => onChange({ destination: picked }),
          })
        }
      >
        {stops.length < MAX_STOPS && (
          <IconButton
            icon="add-circle-outline"
            tone="accent"
            label={t('route.addStop')}
            onPress={() => pickStop(null, (picked) => [...stops, picked])}
          />
        )}
      </RoutePoint>
    </View>
  );
}
