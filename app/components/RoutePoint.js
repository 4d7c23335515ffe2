import { StyleSheet, View } from 'react-native';

import { colors, sizes, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';

const ICONS = { pickup: 'person', passed: 'checkmark', destination: 'flag' };
const DISC = 26;

/**
 * One place on the amber rail. `kind` is pickup, stop (with its `number`), passed or destination.
 * `children` are buttons at its right. With `isEmpty` the title is a prompt, not an address.
 */
export default function RoutePoint({
  kind,
  number,
  title,
  detail,
  label,
  isEmpty,
  isAlone,
  onPress,
  children,
}) {
  const Frame = onPress ? Touch : View;
  return (
    <View style={styles.row}>
      <Frame accessible aria-label={onPress && label} onPress={onPress} style={styles.place}>
        <View aria-hidden style={styles.rail}>
          <View style={[styles.line, kind !== 'pickup' && !isAlone && styles.drawn]} />
          <View style={[styles.disc, kind === 'destination' && styles.goal]}>
            {kind === 'stop' ? (
              <AppText variant="caption" tone="accent" maxScale={1}>
                {number}
              </AppText>
            ) : (
              <Icon
                name={ICONS[kind]}
                size={14}
                tone={kind === 'destination' ? 'onAccent' : 'accent'}
              />
            )}
          </View>
          <View style={[styles.line, kind !== 'destination' && !isAlone && styles.drawn]} />
        </View>
        <View style={styles.texts}>
          <AppText tone={isEmpty || kind === 'passed' ? 'hint' : 'text'}>{title}</AppText>
          {detail ? (
            <AppText variant="caption" tone="hint">
              {detail}
            </AppText>
          ) : null}
        </View>
      </Frame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  // With large text the buttons wrap beneath the address, rather than squeeze it.
  place: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    minHeight: sizes.target,
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: space.m,
  },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.accent },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC / 2,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  goal: { backgroundColor: colors.accent },
  texts: { flex: 1, justifyContent: 'center', paddingVertical: space.xs, paddingRight: space.xs },
});
