import { StyleSheet } from 'react-native';

import { colors, radii, sizes, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touch from './Touch';

const TONES = {
  primary: 'onAccent',
  tinted: 'accent',
  outline: 'text',
  danger: 'danger',
  quiet: 'accent',
};

/** `kind` is a key of TONES. A busy button shows a spinner and ignores taps. */
export default function Button({ title, kind = 'primary', icon, busy, disabled, style, ...props }) {
  const isDimmed = disabled && !busy;
  const tone = isDimmed ? 'hint' : TONES[kind];
  return (
    <Touch
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], isDimmed && kind !== 'quiet' && styles.dimmed, style]}
      {...props}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
      <AppText variant="button" tone={tone} centred style={styles.title}>
        {title}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint, borderColor: colors.accent },
  outline: { backgroundColor: colors.card, borderColor: colors.hairline },
  danger: { borderColor: colors.danger },
  dimmed: { backgroundColor: colors.card, borderColor: colors.hairline },
  title: { flexShrink: 1 },
});
