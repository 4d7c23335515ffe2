import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../constants/i18n';
import { colors, radii, space } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/** Shown while mounted. `action` holds the props of the main Button, if there is one. */
export default function Dialog({ title, text, action, closeTitle, onClose, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
            <AppText role="heading" variant="section" centred>
              {title}
            </AppText>
            {text ? (
              <AppText tone="secondary" centred>
                {text}
              </AppText>
            ) : null}
            {children}
            <View style={styles.buttons}>
              {action && <Button {...action} />}
              <Button kind="outline" title={closeTitle ?? t('common.close')} onPress={onClose} />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: space.m,
    padding: space.gutter,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  buttons: { gap: space.s, marginTop: space.xs },
});
