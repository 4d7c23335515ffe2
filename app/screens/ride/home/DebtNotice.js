import { useNavigation } from '@react-navigation/native';

import { amountDue } from '../../../../rules/payment.js';
import Notice from '../../../components/Notice';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useUnpaidOrders } from '../../../services/payments.service';

/** Leads to the latest unpaid trip, if there is one. */
export default function DebtNotice({ style }) {
  const navigation = useNavigation();
  const order = useUnpaidOrders().data?.[0];
  if (!order) return null;

  const open = () => navigation.navigate('TripSummary', { orderId: order.id });
  return (
    <Notice
      tone="danger"
      text={t('debt.notice', { amount: formatMoney(amountDue(order)) })}
      actions={[{ title: t('debt.pay'), onPress: open }]}
      style={style}
    />
  );
}
