import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, space } from '../constants/theme';

/** Keeps a screen, and the `footer` that holds its main action, above the keyboard and home bar. */
export default function ScreenFrame({ children, footer, isTab, ground = colors.ground }) {
  const { bottom } = useSafeAreaInsets();
  const homeBar = isTab ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBar}
      style={[styles.fill, { backgroundColor: ground }]}
    >
      <View style={[styles.fill, { paddingBottom: homeBar }]}>
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would scroll a `hidden` box to a focused control, and so shift the sheet inside it.
  body: { flex: 1, overflow: Platform.select({ web: 'clip', default: 'hidden' }) },
  footer: {
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingTop: space.s,
    paddingBottom: space.m,
  },
});
