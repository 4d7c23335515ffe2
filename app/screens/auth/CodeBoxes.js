import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../../rules/limits.js';
import AppText from '../../components/AppText';
import { t } from '../../constants/i18n';
import { colors, radii, space } from '../../constants/theme';

const WHOLE_CODE = new RegExp(`(?:^|\\D)(\\d{${CODE_LENGTH}})(?!\\d)`);

// A pasted SMS may hold other numbers beside the code.
const codeIn = (text) =>
  text.match(WHOLE_CODE)?.[1] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);

/** One real input lies over the boxes, so that pasting and the phone's autofill work. */
export default function CodeBoxes({ value, isWrong, onChange }) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isWrong && styles.wrong,
              index === value.length && !isWrong && styles.next,
              index < value.length && styles.filled,
            ]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        value={value}
        onChangeText={(text) => onChange(codeIn(text))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.s },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  next: { borderColor: colors.secondary },
  filled: { borderColor: colors.accent, backgroundColor: colors.card },
  wrong: { borderColor: colors.danger },
  // iOS gives no touches to a view that is less opaque than this.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
