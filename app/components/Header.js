import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { t } from '../constants/i18n';
import { sizes, space } from '../constants/theme';
import AppText from './AppText';
import IconButton from './IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton round icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
  );
}

export default function Header({ title, hasBack = true, right }) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{hasBack && <BackButton />}</View>
      <AppText role="heading" variant="section" centred numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  side: { minWidth: sizes.target, minHeight: sizes.target },
  title: { flex: 1 },
});
