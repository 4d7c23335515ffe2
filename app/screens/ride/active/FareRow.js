import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usesCard } from '../../../../rules/payment.js';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touch from '../../../components/Touch';
import { formatMoney, formatRoute } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { space } from '../../../constants/theme';
import FareDialog from '../parts/FareDialog';

export default function FareRow({ order }) {
  const [isOpen, setOpen] = useState(false);
  const fare = formatMoney(order.fare);
  const payment = t(`payment.${order.paymentMethod}`);
  const route = formatRoute(order);
  return (
    <>
      <Touch
        label={`${t('fare.title')} ${fare}, ${payment}, ${route}`}
        onPress={() => setOpen(true)}
        style={styles.row}
      >
        <View style={styles.part}>
          <Icon name={usesCard(order.paymentMethod) ? 'card-outline' : 'cash-outline'} />
          <View style={styles.texts}>
            <AppText variant="item">{payment}</AppText>
            <AppText variant="caption" tone="hint">
              {route}
            </AppText>
          </View>
        </View>
        <View style={styles.part}>
          <AppText variant="title">{fare}</AppText>
          <Icon name="information-circle-outline" size={20} tone="hint" />
        </View>
      </Touch>
      {isOpen && (
        <FareDialog priced={order} bonuses={order.bonusApplied} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the fare goes on a line of its own.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  part: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.m },
  texts: { flexShrink: 1 },
});
