import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, space } from '../constants/theme';
import ScreenFrame from './ScreenFrame';
import Sheet, { HANDLE_HEIGHT } from './Sheet';

const TOP_BAR_HEIGHT = sizes.target + 2 * space.s;
const LEAST_MAP_HEIGHT = 150;
const LEAST_SHEET_HEIGHT = 200;
// With more than this out of sight, as with large text, the sheet stays up and scrolls.
const MOST_HIDDEN_HEIGHT = 100;

function useHeight() {
  const [height, setHeight] = useState(0);
  // A covered screen measures nothing, and should come back as it was.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setHeight(Math.ceil(layout.height));
  return [height, measure];
}

/**
 * A sheet over a map. At rest it shows `children`; pulled up, also `more`. `renderMap` gets the
 * map's `height`, and the `padding` that the sheet and the `top` bar cover. The ref has `raise()`,
 * and `reveal()`, which shows the start or the end of `more`.
 */
export default function MapSheet({ ref, renderMap, top, footer, isTab, more, children }) {
  const insets = useSafeAreaInsets();
  const sheet = useRef(null);
  const [areaHeight, measureArea] = useHeight();
  const [topHeight, measureTop] = useHeight();
  const [restHeight, measureRest] = useHeight();
  const [moreHeight, measureMore] = useHeight();

  const room = areaHeight - insets.top;
  // Notices taller than the least map, as with large text, are never covered.
  const notices =
    topHeight > LEAST_MAP_HEIGHT ? Math.min(topHeight + space.s, room - LEAST_SHEET_HEIGHT) : 0;
  const contentHeight = restHeight + (more ? moreHeight : 0);

  const raised = Math.min(contentHeight + HANDLE_HEIGHT, room - Math.max(TOP_BAR_HEIGHT, notices));
  const lowered = Math.min(restHeight + HANDLE_HEIGHT, room - Math.max(LEAST_MAP_HEIGHT, notices));
  const resting = restHeight - lowered > MOST_HIDDEN_HEIGHT ? raised : lowered;
  const padding = { top: insets.top + Math.max(TOP_BAR_HEIGHT, topHeight), bottom: resting };

  const raise = () => sheet.current.raise();
  const lastOffset = contentHeight + HANDLE_HEIGHT - raised;
  useImperativeHandle(ref, () => ({
    raise,
    reveal: (part) =>
      sheet.current.scrollTo(part === 'end' ? lastOffset : Math.min(restHeight, lastOffset)),
  }));

  return (
    <ScreenFrame isTab={isTab} footer={footer} ground={colors.sheet}>
      <View style={styles.area} onLayout={measureArea}>
        {restHeight > 0 && areaHeight > 0 && renderMap({ padding, height: areaHeight })}
        <View style={[styles.top, { top: insets.top }]} onLayout={measureTop}>
          {top}
        </View>
        <Sheet ref={sheet} resting={resting} raised={raised}>
          <View
            style={styles.part}
            onLayout={measureRest}
            onWheel={({ deltaY }) => deltaY > 0 && raise()}
          >
            {children}
          </View>
          {more ? (
            <View style={styles.part} onLayout={measureMore} onFocus={raise}>
              {more}
            </View>
          ) : null}
        </Sheet>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, backgroundColor: colors.ground },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    pointerEvents: 'box-none',
  },
  part: { gap: space.s, paddingHorizontal: space.gutter, paddingBottom: space.s },
});
