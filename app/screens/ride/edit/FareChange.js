import { StyleSheet, View } from 'react-native';

import { WISH_SURCHARGES } from '../../../../rules/fare.js';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Panel from '../../../components/Panel';
import useAnnouncement from '../../../components/useAnnouncement';
import {
  formatChange,
  formatDistance,
  formatDuration,
  formatMoney,
} from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { colors, radii, space } from '../../../constants/theme';

/** Why the fare moves: "+2.1 km, +6 min", "child seat +50 ₽". */
function fareReasons(order, next) {
  const metres = next.distanceM - order.distanceM;
  const seconds = next.durationS - order.durationS;
  const seat = (next.wishes.childSeat - order.wishes.childSeat) * WISH_SURCHARGES.childSeat;
  const offer = next.fare - next.estimate - (order.fare - order.estimate);
  return [
    Math.abs(metres) >= 50 && formatChange(metres, formatDistance),
    Math.abs(seconds) >= 30 && formatChange(seconds, formatDuration),
    next.intercity && !order.intercity && t('edit.intercity'),
    seat !== 0 && `${t('fare.changed.childSeat')} ${formatChange(seat)}`,
    offer !== 0 && `${t('fare.changed.offer')} ${formatChange(offer)}`,
  ].filter(Boolean);
}

/** Holds the preview's place, so that the controls above do not move under a finger. */
export function FareAsItIs({ order, note }) {
  return (
    <Panel accessible style={[styles.panel, styles.quiet]}>
      <AppText variant="section">{formatMoney(order.fare)}</AppText>
      <AppText tone="hint" style={styles.reasons}>
        {note}
      </AppText>
    </Panel>
  );
}

export default function FareChange({ order, next }) {
  const isSame = next.fare === order.fare;
  const reasons = [...fareReasons(order, next), isSame && t('edit.sameFare')]
    .filter(Boolean)
    .join(', ');
  const [before, after] = [order.fare, next.fare].map(formatMoney);
  const spoken = `${t('edit.fareChange', { before, after })}. ${reasons}`;
  useAnnouncement(spoken);
  return (
    <Panel navy accessible role="status" aria-label={spoken} style={styles.panel}>
      <View style={styles.fares}>
        {!isSame && (
          <>
            <AppText variant="item" tone="secondary" style={styles.old}>
              {before}
            </AppText>
            <Icon name="arrow-forward" size={16} tone="secondary" />
          </>
        )}
        <AppText variant="section" tone="accent">
          {after}
        </AppText>
      </View>
      <AppText tone="secondary" style={styles.reasons}>
        {reasons}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 0,
    columnGap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  quiet: { borderRadius: radii.panel, borderWidth: 1, borderColor: colors.hairline },
  fares: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  old: { textDecorationLine: 'line-through' },
  reasons: { flexShrink: 1 },
});
