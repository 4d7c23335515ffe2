import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { PRICE_STEP } from '../../rules/limits.js';
import { describeError } from '../constants/errorText';
import { formatChange, formatMoney } from '../constants/format';
import { t } from '../constants/i18n';
import { colors, space, typeScale } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import LiveText from './LiveText';
import Panel from './Panel';

const DIGIT_WIDTH = 34;
const MAX_DIGITS = 6;

// "1 200", "250 ₽" and "250,00" are all whole roubles.
const roublesOf = (text) =>
  text
    .replace(/[.,].*/, '')
    .replace(/\D/g, '')
    .slice(0, MAX_DIGITS);

/**
 * An amount that is stepped between `min` and `max`, or typed. A typed amount may lie outside them:
 * the caller checks it and passes the `problem` back. `note` says why an end is where it is.
 */
export default function FareStepper({
  value,
  estimate,
  min,
  max,
  problem,
  note,
  onChange,
  onFocus,
}) {
  const [typed, setTyped] = useState(null);
  const text = typed !== null && Number(typed) === value ? typed : String(value);

  function type(raw) {
    setTyped(roublesOf(raw));
    onChange(Number(roublesOf(raw)));
  }

  function step(direction) {
    const onStep = (direction > 0 ? Math.floor : Math.ceil)(value / PRICE_STEP) * PRICE_STEP;
    onChange(Math.min(max, Math.max(min, onStep + direction * PRICE_STEP)));
  }

  const comparison =
    value === estimate
      ? t('offer.atEstimate')
      : t('offer.fromEstimate', {
          change: formatChange(value - estimate),
          estimate: formatMoney(estimate),
        });

  return (
    <Panel style={styles.panel}>
      <View style={styles.amount}>
        <TextInput
          aria-label={t('offer.label')}
          inputMode="numeric"
          selectTextOnFocus
          readOnly={min === max && value === min}
          allowFontScaling={false}
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          value={text}
          onChangeText={type}
          onFocus={onFocus}
          style={[styles.input, { width: Math.max(1, text.length) * DIGIT_WIDTH }]}
        />
        <AppText aria-hidden variant="amount" tone="accent">
          ₽
        </AppText>
      </View>
      <LiveText
        role={problem ? 'alert' : undefined}
        centred
        tone={problem ? 'danger' : 'secondary'}
      >
        {problem ? describeError(problem) : comparison}
      </LiveText>
      <View style={styles.steps}>
        {[-1, 1].map((direction) => (
          <Button
            key={direction}
            kind="tinted"
            title={formatChange(direction * PRICE_STEP)}
            disabled={direction < 0 ? value <= min : value >= max}
            onPress={() => step(direction)}
            style={styles.step}
          />
        ))}
      </View>
      {note ? (
        <AppText variant="caption" tone="hint" centred>
          {note}
        </AppText>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: space.m, paddingTop: space.xs, gap: space.xs },
  amount: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  input: { ...typeScale.offer, padding: 0, textAlign: 'center', color: colors.text },
  steps: { flexDirection: 'row', gap: space.s, marginTop: space.xs },
  step: { flex: 1 },
});
