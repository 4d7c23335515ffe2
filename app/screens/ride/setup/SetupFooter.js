import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isOpen } from '../../../../rules/status.js';
import { mergeWishes } from '../../../../rules/wishes.js';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import OfflineBanner from '../../../components/OfflineBanner';
import { formatMoney } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { tariffName } from '../../../constants/tariffs';
import { usePlaceOrder } from '../../../services/ordering.service';
import { useActiveOrders } from '../../../services/orders.service';
import { useIsOnline } from '../../../stores/connection.store';
import LocationNotice from '../parts/LocationNotice';
import useDispatcher from '../parts/useDispatcher';
import { showPlacedOrders } from '../parts/useOrderResume';

function buttonTitle({ tariff, cars }, priced) {
  const order = t('setup.order', { tariff: tariffName(tariff) }) + (cars > 1 ? ` ×${cars}` : '');
  return priced && !priced.offerProblem ? `${order} · ${formatMoney(priced.total)}` : order;
}

/** The button that orders, and whatever stands in its way. */
export default function SetupFooter({ draft, quote, priced, payment, checkDraft }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dispatcher = useDispatcher();
  const hasOpenOrder = useActiveOrders().orders.some(isOpen);
  const placeOrder = usePlaceOrder();
  const [isConfirming, setConfirming] = useState(false);

  const isPickupInDoubt = draft.pickupSource === 'coarse';
  const canOrder = isOnline && priced && !priced.offerProblem && !isPickupInDoubt;
  const isUnconfirmed = draft.attempt && !placeOrder.isPending && !placeOrder.error?.isRefusal;

  function send() {
    setConfirming(false);
    const { tariff, pickup, stops, destination, cars } = draft;
    const order = {
      tariff,
      pickup,
      stops,
      destination,
      cars,
      wishes: mergeWishes(draft.wishes),
      paymentMethod: payment.method,
      cardId: payment.card?.id,
      offeredPrice: tariff === 'auction' ? priced.fare : undefined,
      priceLock: priced.priceLock,
    };
    placeOrder.mutate(order, { onSuccess: (orders) => showPlacedOrders(navigation, orders) });
  }

  function submit() {
    if (!canOrder || !checkDraft()) return;
    if (hasOpenOrder && !draft.attempt) setConfirming(true);
    else send();
  }

  return (
    <>
      {!isOnline && <OfflineBanner detail={t('setup.offline')} onCall={dispatcher?.onPress} />}
      {isUnconfirmed && (
        <Notice
          text={t('setup.unconfirmed')}
          actions={[canOrder && { title: t('common.retry'), onPress: submit }]}
        />
      )}
      {isOnline && <ErrorNotice error={quote.error} onRetry={quote.refetch} />}
      {placeOrder.error?.isRefusal && <ErrorNotice error={placeOrder.error} />}
      {isPickupInDoubt && <LocationNotice trouble="coarse" pickup={draft.pickup} />}
      {payment.bonuses > 0 && !priced.offerProblem && (
        <AppText variant="caption" tone="secondary" centred>
          {t(`setup.split.${payment.method}`, {
            bonuses: formatMoney(payment.bonuses),
            rest: formatMoney(priced.total - payment.bonuses),
          })}
        </AppText>
      )}
      <Button
        title={buttonTitle(draft, priced)}
        busy={placeOrder.isPending || (isOnline && quote.isLoading)}
        disabled={!canOrder}
        onPress={submit}
      />
      {isConfirming && canOrder && (
        <Dialog
          title={t('setup.secondTitle')}
          text={t('setup.secondText')}
          action={{ title: t('setup.secondConfirm'), onPress: send }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
