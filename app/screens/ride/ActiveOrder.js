import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { hasCar, isListedActive } from '../../../rules/status.js';
import AppText from '../../components/AppText';
import Loaded from '../../components/Loaded';
import MapSheet from '../../components/MapSheet';
import RouteSummary from '../../components/RouteSummary';
import Screen from '../../components/Screen';
import { t } from '../../constants/i18n';
import { useOrder } from '../../services/orders.service';
import { useByServerTime, useIsOnline } from '../../stores/connection.store';
import AlertsNote from './active/AlertsNote';
import CarTabs from './active/CarTabs';
import DriverCard from './active/DriverCard';
import EndedOrder from './active/EndedOrder';
import FareRow from './active/FareRow';
import MapTopBar from './parts/MapTopBar';
import OrderActions from './active/OrderActions';
import OrderHeadline from './active/OrderHeadline';
import OrderMap from './active/OrderMap';
import OrderRoute from './active/OrderRoute';
import SearchOptions from './active/SearchOptions';
import StaleBanner from './parts/StaleBanner';
import useOrderGroup from './active/useOrderGroup';
import { describeWishes } from './parts/wishSummary';

function OrderSheet({ order, tabs }) {
  const isOnline = useIsOnline();
  const isActive = useByServerTime((now) => isListedActive(order, now));
  const wishes = describeWishes(order.wishes);

  return (
    <MapSheet
      renderMap={(frame) => <OrderMap {...frame} order={order} />}
      top={<MapTopBar />}
      more={
        isActive && (
          <>
            {wishes !== '' && <AppText tone="secondary">{wishes}</AppText>}
            <AlertsNote />
          </>
        )
      }
      footer={
        isActive ? <OrderActions key={order.id} order={order} /> : <EndedOrder order={order} />
      }
    >
      {!isOnline && <StaleBanner orderId={order.id} />}
      {tabs}
      <OrderHeadline order={order} />
      {hasCar(order) && <DriverCard order={order} />}
      {isActive && !hasCar(order) && <SearchOptions key={order.id} order={order} />}
      {isActive && <FareRow order={order} />}
      {isActive ? <OrderRoute order={order} /> : <RouteSummary trip={order} />}
    </MapSheet>
  );
}

function OrderGroup({ orderIds, firstShownId, navigation }) {
  const isFocused = useIsFocused();
  const cars = useOrderGroup(orderIds);
  const [shownId, setShownId] = useState(firstShownId ?? cars[0]?.id ?? orderIds[0]);
  const shown = useOrder(shownId);
  const isOver = cars.length === 1 && cars[0].status === 'completed';

  useEffect(() => {
    if (isOver && isFocused) navigation.replace('TripSummary', { orderId: shownId });
  }, [isOver, isFocused, navigation, shownId]);

  if (!shown.data) {
    return (
      <Screen title={t('active.title')}>
        <Loaded query={shown} />
      </Screen>
    );
  }
  const tabs = cars.length > 1 && <CarTabs cars={cars} shownId={shownId} onShow={setShownId} />;
  return <OrderSheet order={shown.data} tabs={tabs} />;
}

export default function ActiveOrder({ route, navigation }) {
  const { orderIds, shownId } = route.params;
  // A tapped alert may point the open screen at another order.
  return (
    <OrderGroup
      key={[orderIds, shownId].join()}
      orderIds={orderIds}
      firstShownId={shownId}
      navigation={navigation}
    />
  );
}
