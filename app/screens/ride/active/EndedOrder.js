import { useNavigation } from '@react-navigation/native';

import Button from '../../../components/Button';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { orderAgain } from '../parts/CancelDialog';

/** The footer of an order that is over. */
export default function EndedOrder({ order }) {
  const navigation = useNavigation();
  const showSummary = () => navigation.navigate('TripSummary', { orderId: order.id });

  if (order.status === 'completed')
    return <Button title={t('active.summary')} onPress={showSummary} />;
  return (
    <>
      {order.cancelFee > 0 && (
        <Button
          kind="tinted"
          title={t('active.cancelFee', { fee: formatMoney(order.cancelFee) })}
          onPress={showSummary}
        />
      )}
      <Button
        kind="outline"
        title={t('active.orderAgain')}
        onPress={() => orderAgain(navigation, order)}
      />
      <Button title={t('common.done')} onPress={navigation.goBack} />
    </>
  );
}
