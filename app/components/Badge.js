import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';

/** An outlined pill for a status or a tariff. */
export default function Badge({ title, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { borderColor: colors[tone] }]}>
      <AppText variant="caption" tone={tone}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
});
