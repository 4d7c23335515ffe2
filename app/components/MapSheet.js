import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../constants/i18n';
import { colors, radii, sizes, space } from '../constants/theme';
import ScreenFrame from './ScreenFrame';

const HANDLE_HEIGHT = 16;
const TOP_BAR_HEIGHT = sizes.target + 2 * space.s;
const LEAST_MAP_HEIGHT = 150;
const SLIDE = { duration: 200 };

const heightOf = ({ nativeEvent }) => Math.ceil(nativeEvent.layout.height);

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/**
 * A sheet over a map. At rest it shows `children`; pulled up, also `more`. `renderMap` gets the map’s
 * `height` and the `padding` that the sheet and the `top` bar cover. The ref's `reveal()` shows the start or end of `more`.
 */
export default function MapSheet({ ref, renderMap, top, footer, isTab, more, children }) {
  const insets = useSafeAreaInsets();
  const scroller = useRef(null);
  const partToShow = useRef(null);
  const [areaHeight, setAreaHeight] = useState(0);
  const [restHeight, setRestHeight] = useState(0);
  const [moreHeight, setMoreHeight] = useState(0);
  const [topHeight, setTopHeight] = useState(0);
  const [isRaised, setRaised] = useState(false);

  const topPadding = insets.top + TOP_BAR_HEIGHT;
  const tallest = areaHeight - topPadding;
  const resting = Math.min(restHeight + HANDLE_HEIGHT, areaHeight - insets.top - LEAST_MAP_HEIGHT);
  const raised = Math.min(restHeight + (more ? moreHeight : 0) + HANDLE_HEIGHT, tallest);
  const snapPoints = useMemo(
    () => [...new Set([resting, raised].map((height) => Math.max(height, HANDLE_HEIGHT)))],
    [resting, raised],
  );
  const padding = { top: Math.max(topPadding, insets.top + topHeight), bottom: resting };

  const raise = () => setRaised(true);
  const scrollTo = (part) =>
    part === 'end'
      ? scroller.current?.scrollToEnd()
      : scroller.current?.scrollTo({ y: restHeight });

  useImperativeHandle(ref, () => ({
    raise,
    reveal(part = 'start') {
      // The content is locked in place until the sheet is fully up.
      if (isRaised || snapPoints.length === 1) scrollTo(part);
      else partToShow.current = part;
      raise();
    },
  }));

  function settle(index) {
    if (snapPoints.length > 1) setRaised(index > 0);
    if (partToShow.current && index > 0) scrollTo(partToShow.current);
    partToShow.current = null;
  }

  return (
    <ScreenFrame isTab={isTab} footer={footer} ground={colors.sheet}>
      <View
        style={styles.area}
        // A covered screen measures nothing, and should come back as it was.
        onLayout={(event) => heightOf(event) > 0 && setAreaHeight(heightOf(event))}
      >
        {restHeight > 0 && areaHeight > 0 && renderMap({ padding, height: areaHeight })}
        <View
          style={[styles.top, { top: insets.top }]}
          onLayout={(event) => setTopHeight(heightOf(event))}
        >
          {top}
        </View>
        <BottomSheet
          index={isRaised ? snapPoints.length - 1 : 0}
          snapPoints={snapPoints}
          onChange={settle}
          // Leaves the clipping to ScreenFrame.
          detached
          enableDynamicSizing={false}
          enableOverDrag={false}
          animateOnMount={false}
          animationConfigs={SLIDE}
          // Sideways swipes belong to the carousels inside.
          activeOffsetY={[-8, 8]}
          failOffsetX={[-12, 12]}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={t('common.sheet')}
          handleComponent={Handle}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            <View
              style={styles.part}
              onLayout={(event) => heightOf(event) > 0 && setRestHeight(heightOf(event))}
              onWheel={({ deltaY }) => deltaY > 0 && raise()}
            >
              {children}
            </View>
            {more ? (
              <View
                style={styles.part}
                onLayout={(event) => heightOf(event) > 0 && setMoreHeight(heightOf(event))}
                onFocus={raise}
              >
                {more}
              </View>
            ) : null}
          </BottomSheetScrollView>
        </BottomSheet>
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
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  part: { gap: space.s, paddingHorizontal: space.gutter, paddingBottom: space.s },
});
