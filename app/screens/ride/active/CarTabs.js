import AmountLine from '../../../components/AmountLine';
import Segments from '../../../components/Segments';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';

// A car that was cancelled or never found costs only its fee, if it has one.
const costOf = (order) =>
  ['cancelled', 'no_cars'].includes(order.status) ? (order.cancelFee ?? 0) : order.fare;

export default function CarTabs({ cars, shownId, onShow }) {
  const total = cars.reduce((sum, order) => sum + costOf(order), 0);
  return (
    <>
      <Segments
        label={t('setup.carCount', { cars: cars.length })}
        options={cars.map((order) => ({
          value: order.id,
          title: t('active.car', { number: order.carIndex + 1 }),
          detail: `${t(`status.${order.status}`)}\n${formatMoney(costOf(order))}`,
        }))}
        value={shownId}
        onChange={onShow}
      />
      <AmountLine title={t('active.total')} amount={formatMoney(total)} />
    </>
  );
}
