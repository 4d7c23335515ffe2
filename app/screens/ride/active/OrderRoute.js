import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MAX_STOPS } from '../../../../rules/limits.js';
import Chip from '../../../components/Chip';
import RoutePoint from '../../../components/RoutePoint';
import { formatAddress } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { askForPlace } from '../../../stores/placeRequest.store';
import LockedPickup from '../parts/LockedPickup';

/** The order's places, each a shortcut into Edit order. */
export default function OrderRoute({ order }) {
  const navigation = useNavigation();
  const { stops, destination, stopsPassed } = order;
  const edit = (wanted) => navigation.navigate('EditOrder', { orderId: order.id, wanted });

  const changeDestination = () =>
    askForPlace(navigation, {
      role: 'destination',
      current: destination,
      onPicked: (picked) => edit({ destination: picked }),
    });

  const addStop = () =>
    askForPlace(navigation, {
      role: 'stop',
      onPicked: (picked) => edit({ stops: { base: stops, list: [...stops, picked] } }),
    });

  return (
    <View>
      <LockedPickup order={order} />
      {stops.map((stop, index) => (
        <RoutePoint
          key={index}
          kind={index < stopsPassed ? 'passed' : 'stop'}
          number={index + 1}
          title={formatAddress(stop)}
          detail={index < stopsPassed && t('route.passed')}
          onPress={index < stopsPassed ? undefined : () => edit()}
        />
      ))}
      <RoutePoint
        kind="destination"
        title={formatAddress(destination)}
        label={t('route.destinationLabel', { title: formatAddress(destination) })}
        onPress={changeDestination}
      >
        {stops.length < MAX_STOPS && (
          <Chip
            icon="add"
            title={t('active.addStop')}
            label={t('route.addStop')}
            onPress={addStop}
          />
        )}
      </RoutePoint>
    </View>
  );
}
