import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { amountDue } from '../../../rules/payment.js';
import { isOpen } from '../../../rules/status.js';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import Dialog from '../../components/Dialog';
import ErrorNotice from '../../components/ErrorNotice';
import Spinner from '../../components/Spinner';
import { formatMoney } from '../../constants/format';
import { t } from '../../constants/i18n';
import { useActiveOrders } from '../../services/orders.service';
import { useUnpaidOrders } from '../../services/payments.service';
import { useDeleteAccount } from '../../services/rider.service';
import { showToast } from '../../stores/toast.store';

/** An active order blocks deletion, and a debt is shown before the question is asked. */
export default function DeleteAccountDialog({ onClose }) {
  const navigation = useNavigation();
  const openOrders = useActiveOrders().orders.filter(isOpen);
  const unpaid = useUnpaidOrders({ refetchOnMount: 'always' });
  const deletion = useDeleteAccount(() => showToast(t('profile.deleted')));
  const [isDebtSeen, setDebtSeen] = useState(false);

  const leaveFor = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };

  if (openOrders.length > 0) {
    const onPress = leaveFor('ActiveOrder', { orderIds: openOrders.map(({ id }) => id) });
    return (
      <Dialog
        title={t('profile.delete')}
        text={t('errors.active_order')}
        action={{ title: t('history.open'), onPress }}
        onClose={onClose}
      />
    );
  }

  if (!unpaid.isFetchedAfterMount || unpaid.isError) {
    return (
      <Dialog title={t('profile.delete')} onClose={onClose}>
        {unpaid.isFetching ? (
          <Spinner />
        ) : (
          <ErrorNotice error={unpaid.error} onRetry={unpaid.refetch} />
        )}
      </Dialog>
    );
  }

  if (unpaid.data.length > 0 && !isDebtSeen) {
    const debt = unpaid.data.reduce((sum, order) => sum + amountDue(order), 0);
    const onPress = leaveFor('TripSummary', { orderId: unpaid.data[0].id });
    return (
      <Dialog
        title={t('profile.debtTitle', { amount: formatMoney(debt) })}
        text={t('profile.debtText')}
        action={{ title: t('debt.pay'), onPress }}
        onClose={onClose}
      >
        <Button kind="danger" title={t('profile.deleteAnyway')} onPress={() => setDebtSeen(true)} />
      </Dialog>
    );
  }

  return (
    <ConfirmDialog
      title={t('profile.deleteTitle')}
      text={t('profile.deleteText')}
      mutation={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
