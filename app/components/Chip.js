import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';

export default function Chip({ title, icon, highlighted, disabled, ...props }) {
  return (
    <Touch label={title} disabled={disabled} style={styles.target} {...props}>
      <View style={[styles.pill, highlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={16} tone={disabled ? 'hint' : 'accent'} />}
        <AppText numberOfLines={1} tone={disabled ? 'hint' : 'text'} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touch>
  );
}

/** Scrolls sideways from edge to edge of a parent that has the usual gutter. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 38,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  title: { flexShrink: 1 },
  row: { flexGrow: 0, marginHorizontal: -space.gutter },
  rowContent: { gap: space.s, paddingHorizontal: space.gutter },
});
