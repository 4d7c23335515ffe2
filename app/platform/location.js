import * as Location from 'expo-location';

/**
 * Reports fixes as `{lat, lon, accuracyM, approximate}` until the returned function is called.
 * With `ask: false` it shows no system prompt.
 */
export function watchLocation({ ask, onFix, onDenied }) {
  let stopped = false;
  let subscription;

  async function start() {
    const permission = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (stopped) return;
    if (!permission.granted) return onDenied();

    const approximate =
      permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 2000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: ask,
      },
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy ?? 0,
          approximate,
        }),
    );
    if (stopped) subscription.remove();
  }

  // It also rejects when location is switched off for the whole phone.
  start().catch(() => stopped || onDenied());

  return () => {
    stopped = true;
    subscription?.remove();
  };
}
