import { StyleSheet, View } from 'react-native';

import { canRate, isListedActive } from '../../../rules/status.js';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CarPicture from '../../components/CarPicture';
import CarrierLine from '../../components/CarrierLine';
import FareBreakdown from '../../components/FareBreakdown';
import Loaded from '../../components/Loaded';
import Panel from '../../components/Panel';
import RouteSummary from '../../components/RouteSummary';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { describeCar } from '../../constants/carText';
import { formatDateTime } from '../../constants/dates';
import { t } from '../../constants/i18n';
import { tariffName } from '../../constants/tariffs';
import { space } from '../../constants/theme';
import { useTrip } from '../../services/history.service';
import { useTown } from '../../services/town.service';
import { serverNow } from '../../stores/connection.store';
import { prefillDraft } from '../../stores/draft.store';
import DebtOptions from './DebtOptions';
import GivenRating from './GivenRating';
import OrderBadge from './OrderBadge';
import Receipt, { hasBill } from './Receipt';

function Journey({ order }) {
  const { driver, tariff } = order;
  return (
    <Panel>
      <View style={styles.heading}>
        <AppText tone="secondary">{formatDateTime(order.createdAt)}</AppText>
        <OrderBadge order={order} />
      </View>
      <RouteSummary trip={order} />
      <Row
        title={[tariffName(tariff), driver?.name].filter(Boolean).join(' · ')}
        detail={driver && describeCar(driver)}
        trailing={<CarPicture tariff={tariff} width={76} />}
      />
    </Panel>
  );
}

export default function TripDetail({ navigation, route: { params } }) {
  const { orderId } = params;
  const trip = useTrip(orderId);
  const town = useTown().data;

  function repeat() {
    prefillDraft(trip.data);
    navigation.navigate('OrderSetup');
  }

  return (
    <Screen
      title={trip.data ? t('history.number', { number: trip.data.number }) : t('tabs.History')}
      footer={trip.data && <Button icon="repeat" title={t('history.repeat')} onPress={repeat} />}
    >
      <Loaded query={trip}>
        {(order) => (
          <>
            <Journey order={order} />
            {isListedActive(order, serverNow()) && (
              <Button
                kind="tinted"
                title={t('history.open')}
                onPress={() => navigation.navigate('ActiveOrder', { orderIds: [orderId] })}
              />
            )}
            {canRate(order, serverNow()) && (
              <Button
                kind="tinted"
                icon="star-outline"
                title={t('history.rate')}
                onPress={() => navigation.navigate('TripSummary', { orderId })}
              />
            )}
            {hasBill(order) && <Receipt order={order} />}
            <DebtOptions order={order} />
            {order.status === 'completed' && (
              <Panel>
                <FareBreakdown priced={order} />
              </Panel>
            )}
            <GivenRating rating={order.rating} />
            <CarrierLine town={town} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
});
