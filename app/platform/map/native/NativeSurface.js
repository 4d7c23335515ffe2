import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { SafeAreaListener } from 'react-native-safe-area-context';
import { fitCamera, regionOf, TOWN_ZOOM, zoomOf } from '../camera';
import { palette } from '../palette';
import { markerPicture, stackingOf } from '../pictures';
import { useCamera } from '../useCamera';
import CarMarker from './CarMarker';
import { googleStyle } from './googleStyle';
import PictureMarker from './PictureMarker';
import RouteLines from './RouteLines';

const IS_APPLE = Platform.OS === 'ios';

export default function NativeSurface(props) {
  const { town, focus, layout, active, route, previousRoute, markers, car } = props;
  const { padding, window } = layout;
  const map = useRef(null);
  const [loaded, setLoaded] = useState(false);
  // Apple Maps adds the safe area that it lies under to its padding.
  const [safeArea, setSafeArea] = useState({ top: 0, bottom: 0 });
  // Nor does it say who moved it: a move is the rider's if a touch came after our last one.
  const touched = useRef(false);
  const [initialRegion] = useState(() =>
    regionOf(
      focus?.length ? fitCamera(focus, window) : { ...town.center, zoom: TOWN_ZOOM },
      window,
    ),
  );

  const gesture = useCamera(props, {
    ready: loaded && active,
    layout,
    moveCamera(camera, durationMs) {
      touched.current = false;
      map.current.animateToRegion(regionOf(camera, window), durationMs);
    },
  });

  function noticeGesture(region, { isGesture }) {
    if (IS_APPLE ? touched.current : isGesture) gesture.grab();
  }

  async function endMove(region, details) {
    // A drag that interrupts an animation may have had no start of its own.
    if (IS_APPLE) noticeGesture(region, details);
    if (!gesture.isDragging()) return;
    // The region's own centre ignores the padding on some maps; the point under the pin cannot.
    const { latitude, longitude } = await map.current
      .coordinateForPoint({ x: window.width / 2, y: padding.top + window.height / 2 })
      .catch(() => region);
    gesture.release({ lat: latitude, lon: longitude, zoom: zoomOf(region, window) });
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      accessible
      accessibilityRole="image"
      accessibilityLabel={props.accessibilityLabel}
      onTouchStart={() => (touched.current = true)}
    >
      {IS_APPLE && (
        <SafeAreaListener
          style={StyleSheet.absoluteFill}
          onChange={({ insets }) => setSafeArea(insets)}
        />
      )}
      <MapView
        ref={map}
        testID="map-view"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapPadding={{
          top: Math.max(0, padding.top - safeArea.top),
          bottom: Math.max(0, padding.bottom - safeArea.bottom),
          left: 0,
          right: 0,
        }}
        userInterfaceStyle="dark"
        mapType={IS_APPLE ? 'mutedStandard' : 'standard'}
        customMapStyle={googleStyle}
        loadingEnabled={!IS_APPLE}
        loadingBackgroundColor={palette.ground}
        loadingIndicatorColor={palette.ground}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsCompass={false}
        showsIndoors={false}
        onMapReady={() => setLoaded(true)}
        onRegionChangeStart={noticeGesture}
        onRegionChangeComplete={endMove}
      >
        <RouteLines route={route} previousRoute={previousRoute} />
        {markers.map((marker) => (
          <PictureMarker
            key={marker.key}
            testID={`map-marker-${marker.kind}`}
            picture={markerPicture(marker)}
            lat={marker.lat}
            lon={marker.lon}
            zIndex={stackingOf(marker.kind)}
          />
        ))}
        {car && active ? <CarMarker car={car} /> : null}
      </MapView>
    </View>
  );
}
