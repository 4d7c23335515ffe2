import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import LeaveGuard from '../../components/LeaveGuard';
import Loaded from '../../components/Loaded';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import { t } from '../../constants/i18n';
import { useTrip } from '../../services/history.service';
import { useIsOnline } from '../../stores/connection.store';
import DebtOptions from './DebtOptions';
import GivenRating from './GivenRating';
import Journey from './Journey';
import RatingForm from './RatingForm';
import Receipt, { hasBill } from './Receipt';
import useRatingForm from './useRatingForm';

function Summary({ orderId, navigation }) {
  const trip = useTrip(orderId);
  const form = useRatingForm(orderId, trip.data);
  const isOnline = useIsOnline();

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      {form.isStarted ? (
        <Button title={t('rating.send')} busy={form.isSending} onPress={form.send} />
      ) : (
        <Button
          kind={trip.data?.paymentStatus === 'unpaid' ? 'outline' : 'primary'}
          title={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(trip.data?.status === 'cancelled' ? 'summary.cancelled' : 'summary.completed')}
      footer={footer}
    >
      <Loaded query={trip}>
        {(order) => (
          <>
            {!isOnline && <OfflineBanner />}
            {hasBill(order) ? <Receipt order={order} /> : <Notice text={t('summary.noFee')} />}
            <DebtOptions order={order} />
            {form.isOpen ? <RatingForm form={form} /> : <GivenRating rating={order.rating} />}
            <Journey order={order} />
          </>
        )}
      </Loaded>
      <LeaveGuard when={form.isStarted} />
    </Screen>
  );
}

// A tapped alert may point the open screen at another order, which must not inherit the rating.
export default function TripSummary({ navigation, route: { params } }) {
  return <Summary key={params.orderId} orderId={params.orderId} navigation={navigation} />;
}
