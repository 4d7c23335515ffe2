import OfflineBanner from '../../../components/OfflineBanner';
import { formatCountdown } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useSecondsUntil } from '../../../platform/clock';
import { useOrder } from '../../../services/orders.service';
import { useLastHeardAt } from '../../../stores/connection.store';
import useDispatcher from './useDispatcher';

/** With no signal the order stays on the screen, and this says how old it is. */
export default function StaleBanner({ orderId }) {
  const dispatcher = useDispatcher();
  const storedAt = useOrder(orderId).dataUpdatedAt;
  const heardAt = useLastHeardAt();
  const age = Math.max(0, -useSecondsUntil(heardAt ?? storedAt));
  return (
    <OfflineBanner
      note={t('active.lastUpdate', { age: formatCountdown(age) })}
      onCall={dispatcher?.onPress}
    />
  );
}
