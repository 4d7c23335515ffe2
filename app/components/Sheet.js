import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { startTransition, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { t } from '../constants/i18n';
import { colors, radii } from '../constants/theme';
import useFormScroller from './useFormScroller';

export const HANDLE_HEIGHT = 16;

const SLIDE = { duration: 200 };
const JUMP = { duration: 1 };

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

/**
 * A scrolling sheet at the foot of its parent, at one of two heights. Its ref has `raise()`, and
 * `scrollTo(y)`, which raises it first.
 */
export default function Sheet({ ref, resting, raised, children }) {
  const { height } = useWindowDimensions();
  const scroller = useFormScroller();
  const pendingScroll = useRef(null);
  const [isRaised, setRaised] = useState(false);
  // It takes its place at once when the screen opens, and slides only under the rider's hand.
  const [isTouched, setTouched] = useState(false);
  const snapPoints = useMemo(
    () => [...new Set([resting, raised].map((point) => Math.max(point, HANDLE_HEIGHT)))],
    [resting, raised],
  );

  useImperativeHandle(ref, () => ({
    raise: () => setRaised(true),
    scrollTo(y) {
      // The content is locked in place until the sheet is fully up.
      if (isRaised || snapPoints.length === 1) scroller.current?.scrollTo({ y });
      else pendingScroll.current = y;
      setRaised(true);
    },
  }));

  // Not urgent, so that whatever was touched shows its press first.
  const noteTouch = () => startTransition(() => setTouched(true));

  function settle(index) {
    if (snapPoints.length > 1) setRaised(index > 0);
    if (pendingScroll.current && index > 0)
      scroller.current?.scrollTo({ y: pendingScroll.current });
    pendingScroll.current = null;
  }

  // The library loses its place when its container and its snap points change together, as they
  // would with a footer or the keyboard. So the container keeps one height, and moves as a whole.
  return (
    <View style={[styles.container, { height }]} onTouchStart={noteTouch}>
      <BottomSheet
        // Leaves the clipping to ScreenFrame.
        detached
        index={isRaised ? snapPoints.length - 1 : 0}
        snapPoints={snapPoints}
        onChange={settle}
        enableDynamicSizing={false}
        enableOverDrag={false}
        animateOnMount={false}
        animationConfigs={isTouched ? SLIDE : JUMP}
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
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
});
