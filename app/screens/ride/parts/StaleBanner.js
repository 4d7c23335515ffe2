import OfflineBanner from '../../../components/OfflineBanner';
import useSecondsUntil from '../../../components/useSecondsUntil';
import { formatCountdown } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useOrder } from '../../../services/orders.service';
import { lastHeardAt } from '../../../stores/connection.store';
import useDispatcher from './useDispatcher';

/** With no signal the order stays on the screen, and this says how old it is. */
export default function StaleBanner({ orderId }) {
  const dispatcher = useDispatcher();
  const storedAt = useOrder(orderId).dataUpdatedAt;
  const age = Math.max(0, -useSecondsUntil(lastHeardAt() ?? storedAt));
  return (
    <OfflineBanner
      note={t('active.lastUpdate', { age: formatCountdown(age) })}
      onCall={dispatcher?.onPress}
    />
  );
}
