// expo-location's web watcher mixes up its own ids with the browser's, and reports no refusal.
export function watchLocation({ onFix, onDenied }) {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        approximate: false,
      }),
    (error) => error.code === error.PERMISSION_DENIED && onDenied(),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
