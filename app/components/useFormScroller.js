import { useEffect, useRef } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';

// Leaves the field's label in view.
const ROOM_ABOVE = 48;

/**
 * A ref for a ScrollView that holds fields. When the keyboard shrinks it, Android and browsers keep
 * the focused field in view, and iOS does not.
 */
export default function useFormScroller() {
  const scroller = useRef(null);

  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scroller.current?.getInnerViewRef();
      if (!content) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content,
        (x, y) => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
        // The field is on another screen, or in a dialog.
        () => {},
      );
    });
    return () => subscription.remove();
  }, []);

  return scroller;
}
