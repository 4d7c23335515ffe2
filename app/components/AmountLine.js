import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import AppText from './AppText';

/** A line of a bill. */
export default function AmountLine({ title, amount, isTotal, tone }) {
  const variant = isTotal ? 'button' : 'body';
  return (
    <View accessible style={styles.line}>
      <AppText variant={variant} tone={isTotal ? 'text' : 'secondary'} style={styles.title}>
        {title}
      </AppText>
      <AppText variant={variant} tone={tone ?? (isTotal ? 'accent' : 'text')}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.m },
  title: { flex: 1 },
});
