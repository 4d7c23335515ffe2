import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../../components/Header';
import { space } from '../../../constants/theme';

/** The back button over a map, with `children` at the right. */
export default function MapTopBar({ children }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <View style={styles.right}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
    pointerEvents: 'box-none',
  },
  right: { flexShrink: 1 },
});
