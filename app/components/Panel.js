import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../constants/theme';

/** Grey for rides; `navy`, with an amber outline, for money and the account. */
export default function Panel({ navy, flush, style, ...props }) {
  return (
    <View style={[styles.panel, navy && styles.navy, flush && styles.flush, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.s,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  navy: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
  // For a group of Rows, which bring their own height.
  flush: { gap: 0, paddingVertical: space.xs },
});
