import { StyleSheet, View } from 'react-native';

import { colors } from '../constants/theme';
import Icon from './Icon';
import Row from './Row';

/** The whole row is the switch. A locked one shows a padlock, and its `detail` should say why. */
export default function ToggleRow({ value, onChange, isLocked, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      disabled={isLocked}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.knob, value && styles.knobOn]}>
            {isLocked && <Icon name="lock-closed" size={12} tone={value ? 'accent' : 'onAccent'} />}
          </View>
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.hairline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.hint,
  },
  knobOn: { backgroundColor: colors.onAccent },
});
