import { TARIFF_CODES } from '../../../../rules/fare.js';
import AppText from '../../../components/AppText';
import Dialog from '../../../components/Dialog';
import Row from '../../../components/Row';
import Spinner from '../../../components/Spinner';
import { describeError } from '../../../constants/errorText';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { tariffName } from '../../../constants/tariffs';
import { usePreview } from '../../../services/editing.service';

function TariffOption({ order, tariff, onChoose }) {
  const { data, error, refetch } = usePreview(order, { tariff });
  return (
    <Row
      title={tariffName(tariff)}
      detail={error && `${describeError(error)} ${t('common.retry')}`}
      disabled={!data && !error}
      trailing={
        data ? (
          <AppText variant="button" tone="accent" maxScale={1.2}>
            {order.fare} → {formatMoney(data.order.fare)}
          </AppText>
        ) : (
          !error && <Spinner />
        )
      }
      onPress={() => (data ? onChoose({ tariff, priceLock: data.priceLock }) : refetch())}
    />
  );
}

export default function OtherTariffDialog({ order, onChoose, onClose }) {
  return (
    <Dialog title={t('active.changeTariff')} text={t('active.changeTariffText')} onClose={onClose}>
      {TARIFF_CODES.filter((code) => code !== order.tariff).map((code) => (
        <TariffOption key={code} order={order} tariff={code} onChoose={onChoose} />
      ))}
    </Dialog>
  );
}
