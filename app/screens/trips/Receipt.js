import { StyleSheet, View } from 'react-native';

import { amountDue, usesCard } from '../../../rules/payment.js';
import AmountLine from '../../components/AmountLine';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Panel from '../../components/Panel';
import useAnnouncement from '../../components/useAnnouncement';
import { formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { space } from '../../constants/theme';

const RESULTS = {
  paid: { tone: 'success', text: 'summary.paid' },
  pending: { tone: 'accent', text: 'summary.pending' },
  unpaid: { tone: 'danger', text: 'summary.unpaid' },
  none: { tone: 'accent', text: 'summary.dueInCash' },
};

export const hasBill = (order) => order.status === 'completed' || order.cancelFee > 0;

function meansOf({ paymentMethod, cardLast4, settledInCash }) {
  if (settledInCash || !usesCard(paymentMethod)) return t('payment.cash');
  return cardLast4 ? t('summary.card', { last4: cardLast4 }) : t('payment.card');
}

/** What a finished trip or a late cancel cost, and how its payment went. */
export default function Receipt({ order }) {
  const isTrip = order.status === 'completed';
  const { tone, text } = RESULTS[order.paymentStatus];
  useAnnouncement(t(text));
  return (
    <Panel navy>
      <View style={styles.total}>
        <AppText tone="secondary">{t(isTrip ? 'summary.finalFare' : 'summary.fee')}</AppText>
        <AppText variant="amount">
          {formatMoney(isTrip ? order.finalFare : order.cancelFee)}
        </AppText>
        <View role="status">
          <Badge tone={tone} title={t(text)} />
        </View>
      </View>
      {isTrip && order.bonusApplied > 0 && (
        <AmountLine title={t('summary.bonusesUsed')} amount={formatMoney(order.bonusApplied)} />
      )}
      <AmountLine title={meansOf(order)} amount={formatMoney(amountDue(order))} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center', gap: space.xs, marginBottom: space.xs },
});
