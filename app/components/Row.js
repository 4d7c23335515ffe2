import { StyleSheet, View } from 'react-native';

import { sizes, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touch from './Touch';

/** An icon, a title with an optional detail, and `trailing` (a chevron if it can be tapped). */
export default function Row({ icon, title, detail, tone, trailing, disabled, style, ...props }) {
  const Frame = props.onPress ? Touch : View;
  return (
    <Frame disabled={disabled} style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} tone={disabled ? 'hint' : tone} />}
      <View style={styles.texts}>
        <AppText variant="item" tone={disabled ? 'hint' : tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="hint">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && props.onPress ? (
        <Icon name="chevron-forward" size={18} tone="hint" />
      ) : (
        trailing
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: space.m },
  texts: { flex: 1, paddingVertical: space.s },
});
