import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { countCharacters } from '../../rules/text.js';
import { t } from '../constants/i18n';
import { colors, fonts, radii, sizes, space } from '../constants/theme';
import AppText, { scalableType } from './AppText';
import Icon from './Icon';
import LiveText from './LiveText';

const TYPE = { fontFamily: fonts.medium, fontSize: 16 };

export const isTooLong = (text, max) => countCharacters(text.trim()) > max;

/**
 * A labelled text input. Text past `maxCharacters` is kept and flagged rather than cut, so check
 * `isTooLong` before sending it.
 */
export default function Field({
  label,
  hideLabel,
  icon,
  prefix,
  trailing,
  error,
  maxCharacters,
  maxScale = 2,
  value,
  onFocus,
  style,
  ...inputProps
}) {
  const [isFocused, setFocused] = useState(false);
  const isOver = Boolean(maxCharacters) && isTooLong(value, maxCharacters);
  const problem = isOver ? t('common.tooLong', { max: maxCharacters }) : error;

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <View aria-hidden style={styles.labels}>
          <AppText variant="caption" tone="hint" style={styles.label}>
            {label}
          </AppText>
          {maxCharacters && value ? (
            <AppText variant="caption" tone={isOver ? 'danger' : 'hint'}>
              {countCharacters(value.trim())}/{maxCharacters}
            </AppText>
          ) : null}
        </View>
      )}
      <View style={[styles.box, isFocused && styles.focused, problem && styles.wrong]}>
        {icon && <Icon name={icon} size={20} />}
        {prefix && (
          <AppText variant="item" maxScale={maxScale}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.hint}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxScale}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            scalableType(TYPE, maxScale),
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {problem ? (
        <LiveText role="alert" variant="caption" tone="danger">
          {problem}
        </LiveText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  labels: { flexDirection: 'row', gap: space.s },
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.m,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    paddingLeft: 0,
    paddingRight: space.m,

    color: colors.text,
  },
  multiline: { minHeight: 72, maxHeight: 140, paddingVertical: space.m, textAlignVertical: 'top' },
});
