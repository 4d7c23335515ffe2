import Badge from '../../components/Badge';
import { t } from '../../constants/i18n';

const TONES = { completed: 'success', cancelled: 'hint', no_cars: 'hint' };

/** The order's status, unless a debt matters more. */
export default function OrderBadge({ order: { status, paymentStatus } }) {
  if (paymentStatus === 'unpaid') return <Badge tone="danger" title={t('summary.unpaid')} />;
  return <Badge tone={TONES[status]} title={t(`status.${status}`)} />;
}
