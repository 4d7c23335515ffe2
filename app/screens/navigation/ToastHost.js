import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Notice from '../../components/Notice';
import { colors, sizes, space } from '../../constants/theme';
import { hideToast, useToastStore } from '../../stores/toast.store';

const SHOWN_MS = 4000;

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + space.s }]}>
      <Notice text={toast.text} tone={toast.tone} style={styles.toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Beside the back button, so that it stays within reach.
  host: {
    position: 'absolute',
    left: space.m + sizes.target + space.s,
    right: space.m,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.target,
    alignContent: 'center',
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
