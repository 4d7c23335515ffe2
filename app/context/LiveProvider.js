import { useEffect } from 'react';

import { isOpen } from '../../rules/status.js';
import { onForeground } from '../platform/foreground';
import { onNetworkChange } from '../platform/network';
import { rememberMessage } from '../services/chat.service';
import { http } from '../services/http';
import { heldActiveOrders, rememberOrder } from '../services/orderCache';
import { reloadActiveOrders } from '../services/orders.service';
import { queryClient, refetchSubjects } from '../services/queryCache';
import { noteCarPosition } from '../stores/cars.store';
import { noteAnswer, useConnectionStore } from '../stores/connection.store';
import { useIsSignedIn, useSessionStore } from '../stores/session.store';
import { connectLive } from './liveConnection';
import { createOutboxSender } from './outboxSender';

const listeners = new Set();

/** Hears each `{type, data}` frame after the cache has taken it in. */
export function onLiveFrame(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// Its outcome also says whether we are online, and renews an expired token.
const askServer = () => reloadActiveOrders().catch(() => {});

// A request that left before the socket opened may have missed an event, so it is made anew.
// The town is here because new tariffs come with a restart of the server.
const catchUp = () => refetchSubjects('activeOrders', 'order', 'messages', 'unpaidOrders', 'town');

const retryFailedQueries = () =>
  queryClient.invalidateQueries({ predicate: ({ state }) => state.status === 'error' });

function startListening() {
  let isSocketUp = false;
  const outbox = createOutboxSender({
    send: (type, data) => live.send(type, data),
    onDelivered: rememberMessage,
  });
  const handlers = {
    'order.updated': rememberOrder,
    'driver.position': (car) => noteCarPosition({ ...car, etaAt: car.etaAt ?? undefined }),
    'chat.message': rememberMessage,
    'chat.ack': outbox.acknowledge,
    'chat.rejected': outbox.reject,
    'cards.updated': () => refetchSubjects('cards'),
  };
  const live = connectLive({
    getToken: () => useSessionStore.getState().tokens?.accessToken,
    isUrgent: () => heldActiveOrders().some(isOpen),
    probe: () => http.get('/health'),
    onDown() {
      isSocketUp = false;
      askServer();
    },
    onOpen() {
      isSocketUp = true;
      retryFailedQueries();
      catchUp();
      outbox.resume();
    },
    onFrame(frame) {
      noteAnswer(frame.type === 'pong' && new Date(frame.data.at).getTime());
      handlers[frame.type]?.(frame.data);
      listeners.forEach((listener) => listener(frame));
    },
  });

  const stops = [
    live.close,
    outbox.stop,
    onForeground(live.restart),
    onNetworkChange(live.restart),
    useConnectionStore.subscribe(({ isOnline }) => {
      if (!isOnline) live.check();
      // If the socket lived through it there was no outage, and the same call would fail again.
      else if (!isSocketUp) retryFailedQueries();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Holds the one socket while a rider is signed in, and feeds its events into the query cache. */
export default function LiveProvider({ children }) {
  const isSignedIn = useIsSignedIn();
  useEffect(() => (isSignedIn ? startListening() : undefined), [isSignedIn]);
  return children;
}
