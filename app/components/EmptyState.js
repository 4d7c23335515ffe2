import { StyleSheet, View } from 'react-native';

import { colors, space } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

/** Says why there is nothing to show. `children` hold the button that leads on. */
export default function EmptyState({ icon, title, text, children }) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <AppText variant="section" centred>
        {title}
      </AppText>
      {text ? (
        <AppText tone="secondary" centred>
          {text}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  disc: { padding: space.gutter, borderRadius: 36, backgroundColor: colors.accentTint },
});
