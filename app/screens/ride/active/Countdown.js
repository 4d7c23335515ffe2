import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { formatCountdown } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useSecondsUntil } from '../../../platform/clock';
import { useCarsStore } from '../../../stores/cars.store';
import { serverNow } from '../../../stores/connection.store';

/** Time until the car reaches the pickup or, in a trip, the destination. */
export default function Countdown({ orderId, caption }) {
  const etaAt = useCarsStore((cars) => cars[orderId]?.etaAt);
  return etaAt ? <Clock etaAt={etaAt} caption={caption} /> : null;
}

function Clock({ etaAt, caption }) {
  const seconds = useSecondsUntil(etaAt, serverNow);
  return (
    <View accessible role="timer" style={styles.clock}>
      <AppText variant={seconds > 0 ? 'amount' : 'section'} tone="accent" style={styles.figures}>
        {seconds > 0 ? formatCountdown(seconds) : t('active.soon')}
      </AppText>
      {seconds > 0 && (
        <AppText variant="caption" tone="hint">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'flex-end' },
  figures: { fontVariant: ['tabular-nums'] },
});
