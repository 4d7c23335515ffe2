import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Touch from '../../components/Touch';
import { t } from '../../constants/i18n';

const SCALE = [1, 2, 3, 4, 5];

const iconOf = (stars, value) => (stars <= value ? 'star' : 'star-outline');

export default function Stars({ value, size = 14 }) {
  return (
    <View accessible role="img" aria-label={t('rating.stars', { stars: value })} style={styles.row}>
      {SCALE.map((stars) => (
        <Icon key={stars} name={iconOf(stars, value)} size={size} />
      ))}
    </View>
  );
}

export function StarChoice({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={t('rating.yours')} style={[styles.row, styles.centred]}>
      {SCALE.map((stars) => (
        <Touch
          key={stars}
          role="radio"
          aria-checked={stars === value}
          label={t('rating.stars', { stars })}
          onPress={() => onChange(stars)}
          style={styles.centred}
        >
          <Icon name={iconOf(stars, value)} size={36} />
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
