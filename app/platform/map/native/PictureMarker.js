import { memo } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { PICTURE_SIZE } from '../pictures';

const CENTRE = { x: 0.5, y: 0.5 };

/**
 * Google Maps takes a bitmap and turns it itself; given a view, it would redraw it and blink.
 * Apple Maps shows a live view but ignores `rotation`, so there the picture turns inside it.
 */
function PictureMarker({ picture, lat, lon, heading = 0, zIndex, testID }) {
  const place = { coordinate: { latitude: lat, longitude: lon }, zIndex, testID };
  if (Platform.OS === 'android') {
    return (
      <Marker
        {...place}
        image={picture}
        anchor={CENTRE}
        rotation={heading}
        tracksViewChanges={false}
      />
    );
  }
  return (
    <Marker {...place}>
      <View style={styles.picture} collapsable={false}>
        <Image
          source={picture}
          style={[styles.picture, { transform: [{ rotate: `${heading}deg` }] }]}
        />
      </View>
    </Marker>
  );
}

export default memo(PictureMarker);

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
