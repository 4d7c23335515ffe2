import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import LiveText from '../../../components/LiveText';
import Spinner from '../../../components/Spinner';
import { t } from '../../../constants/i18n';
import { tariffName } from '../../../constants/tariffs';
import { space } from '../../../constants/theme';
import Countdown from './Countdown';

const COUNTDOWN_CAPTIONS = { assigned: 'toPickup', arriving: 'toPickup', in_trip: 'toDestination' };

export default function OrderHeadline({ order }) {
  const headline = t(`active.headline.${order.status}`);
  const caption = COUNTDOWN_CAPTIONS[order.status];

  return (
    <View style={styles.headline}>
      <View style={styles.texts}>
        <LiveText role="heading" variant="section">
          {headline}
        </LiveText>
        <View style={styles.facts}>
          <Badge title={tariffName(order.tariff)} />
          <AppText variant="caption" tone="hint">
            {t('active.number', { number: order.number })}
          </AppText>
        </View>
      </View>
      {order.status === 'searching' && <Spinner size="large" />}
      {caption && <Countdown orderId={order.id} caption={t(`active.${caption}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.m },
  texts: { flex: 1, gap: space.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});
