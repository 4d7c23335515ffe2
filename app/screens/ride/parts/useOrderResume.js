import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { ordersPlacedBy } from '../../../services/ordering.service';
import { clearDraft, useDraftStore } from '../../../stores/draft.store';

export const groupOf = (order) => order.groupId ?? order.id;

export const carsOf = (group, orders) => orders.filter((order) => groupOf(order) === group);

export const openOrders = (navigation, orders) =>
  navigation.navigate('ActiveOrder', { orderIds: orders.map(({ id }) => id) });

/** The reply and the live event both lead here; whichever comes first ends the attempt. */
export function showPlacedOrders(navigation, orders) {
  if (!useDraftStore.getState().attempt) return;
  clearDraft();
  navigation.dispatch(StackActions.popTo('HomeTabs'));
  openOrders(navigation, orders);
}

/** After a restart or a lost reply, takes the rider to their order, else to their unsent draft. */
export default function useOrderResume({ orders, isFresh }) {
  const navigation = useNavigation();
  const attempt = useDraftStore((draft) => draft.attempt);
  const launch = useRef('starting');

  useEffect(() => {
    const placed = attempt ? ordersPlacedBy(attempt, orders) : [];
    const stage = launch.current;
    launch.current = isFresh || orders.length > 0 || stage === 'over' ? 'over' : 'asking';

    if (placed.length > 0) showPlacedOrders(navigation, placed);
    else if (stage === 'over' || !navigation.isFocused()) return;
    else if (orders.length > 0) openOrders(navigation, carsOf(groupOf(orders[0]), orders));
    else if (stage === 'starting' && useDraftStore.getState().destination) {
      navigation.navigate('OrderSetup');
    }
  }, [attempt, orders, isFresh, navigation]);
}
