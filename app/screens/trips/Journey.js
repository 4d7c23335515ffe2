import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import CarPicture from '../../components/CarPicture';
import Panel from '../../components/Panel';
import RouteSummary from '../../components/RouteSummary';
import Row from '../../components/Row';
import { describeCar } from '../../constants/carText';
import { formatDateTime } from '../../constants/dates';
import { tariffName } from '../../constants/tariffs';
import { space } from '../../constants/theme';
import OrderBadge from './OrderBadge';

export default function Journey({ order }) {
  const { driver, tariff } = order;
  return (
    <Panel>
      <View style={styles.heading}>
        <AppText tone="secondary">{formatDateTime(order.createdAt)}</AppText>
        <OrderBadge order={order} />
      </View>
      <RouteSummary trip={order} />
      <Row
        title={[tariffName(tariff), driver?.name].filter(Boolean).join(' · ')}
        detail={driver && describeCar(driver)}
        trailing={<CarPicture tariff={tariff} width={76} />}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.s,
  },
});
