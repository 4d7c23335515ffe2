import { ScrollView, StyleSheet } from 'react-native';

import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';
import Touch from './Touch';

/** One of a few `options`, each `{value, title, detail?}`. As tabs, or with `role="radio"`. */
export default function Segments({ options, value, onChange, label, role = 'tab' }) {
  const isTabs = role === 'tab';
  return (
    <ScrollView
      horizontal
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role={role}
            {...{ [isTabs ? 'aria-selected' : 'aria-checked']: isChosen }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <AppText variant="strong" tone={isChosen ? 'accent' : 'text'}>
              {option.title}
            </AppText>
            {option.detail ? (
              <AppText variant="caption" tone="secondary" centred>
                {option.detail}
              </AppText>
            ) : null}
          </Touch>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, flexShrink: 0, borderRadius: radii.control, backgroundColor: colors.card },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.banner },
});
