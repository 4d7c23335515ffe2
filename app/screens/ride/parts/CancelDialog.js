import { StackActions, useNavigation } from '@react-navigation/native';

import { cancelNeedsConfirmation } from '../../../../rules/status.js';
import Dialog from '../../../components/Dialog';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { t } from '../../../constants/i18n';
import { useCancelOrder } from '../../../services/orders.service';
import { prefillDraft } from '../../../stores/draft.store';

/** Opens Order setup filled in from `trip`, with only the Map beneath it. */
export function orderAgain(navigation, trip) {
  prefillDraft(trip);
  navigation.dispatch(StackActions.popTo('HomeTabs'));
  navigation.navigate('OrderSetup');
}

/** A Dialog's props. With `reorderWith`, the cancelled order is set up again with those changes. */
export function useCancelQuestion({ order, reorderWith, onClose }) {
  const navigation = useNavigation();
  const cancel = useCancelOrder(order.id);
  const mayCost = cancelNeedsConfirmation(order);

  // Awaited rather than a callback of this dialog, which the live event may unmount first.
  async function confirm() {
    const cancelled = await cancel.mutateAsync(mayCost).catch(() => null);
    if (!cancelled) return;
    onClose();
    if (reorderWith) orderAgain(navigation, { ...order, ...reorderWith });
  }

  return {
    title: t(reorderWith ? 'active.reorderTitle' : 'active.cancelTitle'),
    text: t(mayCost ? 'active.cancelMayCost' : 'active.cancelIsFree'),
    action: {
      kind: 'danger',
      title: t(reorderWith ? 'edit.reorder' : 'active.cancelConfirm'),
      busy: cancel.isPending,
      onPress: confirm,
    },
    closeTitle: t('active.keepOrder'),
    onClose,
    children: (
      <>
        {cancel.error?.isRefusal && <ErrorNotice error={cancel.error} />}
        {cancel.isError && !cancel.error.isRefusal && (
          <Notice
            tone="danger"
            text={t('active.cancelUnconfirmed')}
            actions={[{ title: t('common.retry'), onPress: confirm }]}
          />
        )}
      </>
    ),
  };
}

export default function CancelDialog(props) {
  return <Dialog {...useCancelQuestion(props)} />;
}
