import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { space, typeScale } from '../../constants/theme';
import { limitPadding } from './camera';
import { palette } from './palette';

/** The ground and the credit, around a `Surface` that is mounted once there is a town and a size. */
export default function MapFrame({
  Surface,
  style,
  padding: askedPadding = {},
  credit = '© OpenStreetMap contributors',
  active = true,
  markers = [],
  ...props
}) {
  const [size, setSize] = useState(null);

  function keepSize({ nativeEvent: { layout } }) {
    // A screen that another one covers may measure nothing.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  const { width = 0, height = 0 } = size ?? {};
  const padding = limitPadding(askedPadding, height);
  const window = { width, height: height - padding.top - padding.bottom };

  return (
    <View testID="town-map" style={[styles.ground, style]} onLayout={keepSize}>
      {Surface && size && props.town && (
        <Surface
          {...props}
          active={active}
          markers={markers}
          layout={{ width, height, padding, window }}
        />
      )}
      <Text
        style={[styles.credit, { bottom: (askedPadding.bottom ?? 0) + space.xs }]}
        maxFontSizeMultiplier={1.3}
      >
        {credit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, overflow: 'hidden', backgroundColor: palette.ground },
  // Centred, since Google and Apple keep their own marks in the corners.
  credit: {
    ...typeScale.caption,
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    fontSize: 10,
    lineHeight: 14,
    color: palette.placeName,
    backgroundColor: palette.ground,
    pointerEvents: 'none',
  },
});
