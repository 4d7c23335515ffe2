import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { logo } from '../../assets';
import AppText from '../../components/AppText';
import { BackButton } from '../../components/Header';
import ScreenFrame from '../../components/ScreenFrame';
import useFormScroller from '../../components/useFormScroller';
import { colors, radii, space } from '../../constants/theme';

export default function AuthFrame({ title, text, hasBack, footer, children }) {
  const { top } = useSafeAreaInsets();
  const scroller = useFormScroller();
  return (
    <ScreenFrame footer={footer}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View style={styles.banner}>
          <Image aria-hidden source={logo} style={styles.logo} />
          <View style={styles.back}>{hasBack && <BackButton />}</View>
        </View>
        <View style={styles.card}>
          <AppText role="heading" variant="title" centred>
            {title}
          </AppText>
          <AppText tone="secondary" centred style={styles.text}>
            {text}
          </AppText>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.banner },
  banner: {
    alignItems: 'center',
    paddingTop: space.gutter,
    paddingBottom: radii.banner + space.l,
    borderBottomLeftRadius: radii.banner,
    borderBottomRightRadius: radii.banner,
    backgroundColor: colors.banner,
  },
  logo: { width: 88, height: 88 },
  back: { position: 'absolute', top: space.s, left: space.m },
  card: {
    gap: space.m,
    marginTop: -radii.banner,
    marginHorizontal: space.s,
    paddingTop: space.xl,
    paddingHorizontal: space.m,
    borderTopLeftRadius: radii.banner,
    borderTopRightRadius: radii.banner,
    backgroundColor: colors.ground,
  },
  text: { marginTop: -space.xs, marginBottom: space.xs },
});
