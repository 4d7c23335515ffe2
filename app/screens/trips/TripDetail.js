import { canRate, isListedActive } from '../../../rules/status.js';
import Button from '../../components/Button';
import CarrierLine from '../../components/CarrierLine';
import FareBreakdown from '../../components/FareBreakdown';
import Loaded from '../../components/Loaded';
import Panel from '../../components/Panel';
import Screen from '../../components/Screen';
import { t } from '../../constants/i18n';
import { useTrip } from '../../services/history.service';
import { useTown } from '../../services/town.service';
import { useByServerTime } from '../../stores/connection.store';
import { prefillDraft } from '../../stores/draft.store';
import DebtOptions from './DebtOptions';
import GivenRating from './GivenRating';
import Journey from './Journey';
import Receipt, { hasBill } from './Receipt';

export default function TripDetail({ navigation, route: { params } }) {
  const { orderId } = params;
  const trip = useTrip(orderId);
  const town = useTown().data;
  const isActive = useByServerTime((now) => trip.data && isListedActive(trip.data, now));
  const isRateable = useByServerTime((now) => trip.data && canRate(trip.data, now));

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
            {isActive && (
              <Button
                kind="tinted"
                title={t('history.open')}
                onPress={() => navigation.navigate('ActiveOrder', { orderIds: [orderId] })}
              />
            )}
            {isRateable && (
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
