import { StyleSheet } from 'react-native';

import { colors, sizes } from '../constants/theme';
import Icon from './Icon';
import Touch from './Touch';

/** `round` gives it a disc, for use over the map or in a header. */
export default function IconButton({ icon, round, tone = 'text', disabled, style, ...props }) {
  return (
    <Touch
      disabled={disabled}
      style={[styles.button, round && styles.round, disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  disabled: { opacity: 0.3 },
});
