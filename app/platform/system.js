import { Linking } from 'react-native';

// A tablet with no dialler rejects; the number is on the screen anyway.
export const dial = (phone) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => {});

/** Absent in a browser, where a page cannot open the settings. */
export const openAppSettings = Linking.openSettings && (() => Linking.openSettings());
