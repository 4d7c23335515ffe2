import { create } from 'zustand';

import { useTimeBound } from '../platform/clock';

/** Online means that our own API answers. */
export const useConnectionStore = create(() => ({ isOnline: true }));

let clockOffsetMs = 0;
let lastAnswerAt = null;

/** The server's time, so that a phone with a wrong clock still counts down truly. */
export const serverNow = () => Date.now() + clockOffsetMs;

/** What `read(now)` gives by the server's clock, kept up to date as time passes. */
export const useByServerTime = (read) => useTimeBound(() => read(serverNow()));

export const useLastHeardAt = () => useTimeBound(() => lastAnswerAt);

export function noteAnswer(serverTime) {
  if (serverTime) clockOffsetMs = serverTime - Date.now();
  lastAnswerAt = Date.now();
  if (!useConnectionStore.getState().isOnline) useConnectionStore.setState({ isOnline: true });
}

/** A request that was lost in an outage may time out long after others have been answered. */
export function noteSilence(sentAt) {
  if (lastAnswerAt > sentAt) return;
  if (useConnectionStore.getState().isOnline) useConnectionStore.setState({ isOnline: false });
}

export const useIsOnline = () => useConnectionStore((connection) => connection.isOnline);
