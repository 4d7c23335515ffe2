import { StyleSheet, View } from 'react-native';

import { formatTime } from '../constants/dates';
import { formatChange, formatDistance, formatDuration, formatMoney } from '../constants/format';
import { t } from '../constants/i18n';
import { colors, space } from '../constants/theme';
import AmountLine from './AmountLine';
import AppText from './AppText';

const PARTS = ['base', 'distance', 'time', 'minimum', 'rounding', 'childSeat', 'offer'];
const SIGNED_PARTS = ['rounding', 'offer'];

const describeChange = ({ at, what }) =>
  `${formatTime(at)} · ${what.map((part) => t(`fare.changed.${part}`)).join(', ')}`;

const describeFares = ({ oldFare, newFare }) =>
  oldFare === newFare ? formatMoney(newFare) : `${oldFare} → ${formatMoney(newFare)}`;

/** `priced` is an order, or anything with its `breakdown`, `fare`, `distanceM` and `durationS`. */
export default function FareBreakdown({ priced }) {
  const { breakdown, fare, changes = [] } = priced;
  const route = {
    distance: formatDistance(priced.distanceM),
    time: formatDuration(priced.durationS),
  };
  return (
    <View style={styles.lines}>
      {PARTS.filter((part) => breakdown[part] !== 0).map((part) => (
        <AmountLine
          key={part}
          title={t(`fare.parts.${part}`, route)}
          amount={(SIGNED_PARTS.includes(part) ? formatChange : formatMoney)(breakdown[part])}
        />
      ))}
      <View style={styles.rule} />
      <AmountLine isTotal title={t('fare.title')} amount={formatMoney(fare)} />
      {changes.length > 0 && (
        <AppText variant="caption" tone="hint" style={styles.changes}>
          {t('fare.changes')}
        </AppText>
      )}
      {changes.map((change, index) => (
        <AmountLine key={index} title={describeChange(change)} amount={describeFares(change)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.s },
  rule: { height: 1, backgroundColor: colors.hairline },
  changes: { marginTop: space.s },
});
