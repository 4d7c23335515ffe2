import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import Row from '../../../components/Row';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { colors, radii, space } from '../../../constants/theme';
import { carsOf, groupOf, openOrders } from '../parts/useOrderResume';

/** A way back to each active order, or group of cars, from the Map. */
export default function ActiveOrderLinks({ orders }) {
  const navigation = useNavigation();
  return [...new Set(orders.map(groupOf))].map((group) => {
    const cars = carsOf(group, orders);
    const total = cars.reduce((sum, { fare }) => sum + fare, 0);
    return (
      <Row
        key={group}
        icon="car"
        title={
          cars.length > 1
            ? t('setup.carCount', { cars: cars.length })
            : t(`active.headline.${cars[0].status}`)
        }
        detail={`${cars[0].destination.label} · ${formatMoney(total)}`}
        onPress={() => openOrders(navigation, cars)}
        style={styles.link}
      />
    );
  });
}

const styles = StyleSheet.create({
  link: {
    paddingHorizontal: space.m,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.panel,
  },
});
