import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../constants/theme';
import Header from './Header';
import ScreenFrame from './ScreenFrame';
import useFormScroller from './useFormScroller';

/** A titled page. With `scrolls={false}` the children fill it and bring their own list. */
export default function Screen({ title, right, isTab, footer, scrolls = true, children }) {
  const { top } = useSafeAreaInsets();
  const scroller = useFormScroller();
  return (
    <ScreenFrame isTab={isTab} footer={footer}>
      <View style={{ paddingTop: top }}>
        <Header title={title} hasBack={!isTab} right={right} />
      </View>
      {scrolls ? (
        <ScrollView
          ref={scroller}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.l, padding: space.gutter, paddingTop: space.s },
});
