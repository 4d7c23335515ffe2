import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { loadLocalData } from '../../services/localData';
import { useSessionStore } from '../../stores/session.store';

/** Shows the app once the phone's storage is read, in a phone-wide column on a larger screen. */
export default function Launch({ children }) {
  const [hasFonts, fontError] = useFonts({ Inter_500Medium, Inter_700Bold });
  const isLoaded = useSessionStore((session) => session.isLoaded);

  useEffect(() => {
    loadLocalData();
  }, []);

  return (
    <View style={styles.ground}>
      <View style={styles.column}>{isLoaded && (hasFonts || fontError) && children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
});
