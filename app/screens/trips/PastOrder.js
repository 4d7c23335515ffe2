import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Panel from '../../components/Panel';
import RouteSummary from '../../components/RouteSummary';
import Touch from '../../components/Touch';
import { formatDateTime } from '../../constants/dates';
import { formatMoney } from '../../constants/format';
import { tariffName } from '../../constants/tariffs';
import { space } from '../../constants/theme';
import OrderBadge from './OrderBadge';
import Stars from './Stars';

function PastOrder({ order }) {
  const navigation = useNavigation();
  const cost = order.status === 'completed' ? order.finalFare : order.cancelFee;
  return (
    <Touch
      testID="past-order"
      onPress={() => navigation.navigate('TripDetail', { orderId: order.id })}
      style={styles.order}
    >
      <Panel style={styles.card}>
        <View style={styles.line}>
          <AppText tone="secondary" style={styles.grows}>
            {formatDateTime(order.createdAt)}
          </AppText>
          <OrderBadge order={order} />
        </View>
        <RouteSummary trip={order} />
        <View style={styles.line}>
          <AppText tone="secondary">{tariffName(order.tariff)}</AppText>
          <View style={styles.grows}>{order.rating && <Stars value={order.rating.stars} />}</View>
          {cost > 0 && <AppText variant="section">{formatMoney(cost)}</AppText>}
        </View>
      </Panel>
    </Touch>
  );
}

export default memo(PastOrder);

const styles = StyleSheet.create({
  order: { marginBottom: space.m },
  card: { gap: space.xs, paddingVertical: space.m },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  grows: { flexGrow: 1 },
});
