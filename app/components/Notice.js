import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';
import LiveText from './LiveText';
import Touch from './Touch';

const BRIEF_LENGTH = 24;

const STRIPES = { info: colors.accent, success: colors.success, danger: colors.danger };

/** `tone` is info, success or danger. `actions` are `{title, onPress}`; falsy ones are left out. */
export default function Notice({ text, note, tone = 'info', actions = [], style }) {
  const offered = actions.filter(Boolean);
  return (
    <View style={[styles.notice, { borderLeftColor: STRIPES[tone] }, style]}>
      <View style={[styles.text, text.length > BRIEF_LENGTH && styles.longText]}>
        <LiveText role="alert">{text}</LiveText>
        {/* Outside the live region, since a note may tick every second. */}
        {note && (
          <AppText variant="caption" tone="secondary">
            {note}
          </AppText>
        )}
      </View>
      {offered.length > 0 && (
        <View style={styles.actions}>
          {offered.map(({ title, onPress }) => (
            <Touch key={title} onPress={onPress} style={styles.action}>
              <AppText variant="strong" tone="accent">
                {title}
              </AppText>
            </Touch>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radii.control,
    borderLeftWidth: 4,
    backgroundColor: colors.banner,
  },
  // One short action sits beside the text; longer ones wrap beneath it.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.s },
  longText: { flexBasis: 170 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: space.gutter },
  action: { flexShrink: 1, justifyContent: 'center' },
});
