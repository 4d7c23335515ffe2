import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isOpen } from '../../../rules/status.js';
import { onLiveFrame } from '../../context/LiveProvider';
import { createLocalPushChannel } from '../../context/localPushChannel';
import { notifier } from '../../platform/notifier';
import { heldActiveOrders } from '../../services/orderCache';
import { useActiveOrders } from '../../services/orders.service';
import { useAlertsStore } from '../../stores/alerts.store';
import { routeToOrder } from './orderRoute';

function createChannel(navigator) {
  function isBeingRead({ subject, orderId }) {
    const { name, params } = navigator.getCurrentRoute() ?? {};
    const isInChat = name === 'Chat' && params.orderId === orderId;
    return subject === 'chat' && isInChat && AppState.currentState === 'active';
  }
  return createLocalPushChannel({
    onFrame: onLiveFrame,
    notifier,
    heldOrders: heldActiveOrders,
    isMuted: isBeingRead,
  });
}

/** Runs the PushChannel from the rider's first open order until sign-out. Tests pass a `channel`. */
export default function OrderAlerts({ navigator, channel: given }) {
  const [channel] = useState(() => given ?? createChannel(navigator));
  const hasOpenOrder = useActiveOrders().orders.some(isOpen);

  useEffect(() => {
    if (hasOpenOrder)
      channel.register().then((isAllowed) => useAlertsStore.setState({ isAllowed }));
  }, [channel, hasOpenOrder]);

  useEffect(() => {
    const stop = channel.onMessage(({ orderId, subject, isTapped }) => {
      if (!isTapped) return;
      const { name, params } =
        subject === 'chat' ? { name: 'Chat', params: { orderId } } : routeToOrder(orderId);
      navigator.navigate(name, params, { pop: true });
    });
    return () => {
      stop();
      channel.unregister();
    };
  }, [channel, navigator]);

  return null;
}
