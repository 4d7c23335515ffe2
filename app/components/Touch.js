import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../constants/theme';

/** Anything that can be tapped: it is large enough for a thumb and shows the press. */
export default function Touch({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      // The web's Pressable would wait 50 ms before it shows the press.
      delayPressIn={0}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.6 },
});
