import { useState } from 'react';

import { hasCar } from '../../../../rules/status.js';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import RoutePoint from '../../../components/RoutePoint';
import { formatAddress } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import { useCancelQuestion } from './CancelDialog';
import useSendLocation from './useSendLocation';

// Both steps are one Dialog, since iOS shows no modal while another is closing.
function WaysRound({ order, onSendLocation, onClose }) {
  const [isReordering, setReordering] = useState(false);
  const question = useCancelQuestion({ order, reorderWith: {}, onClose });
  if (isReordering) return <Dialog {...question} />;
  return (
    <Dialog title={t('edit.pickupLocked')} text={t('edit.pickupLockedText')} onClose={onClose}>
      {hasCar(order) && (
        <Button icon="navigate" title={t('active.sendLocation')} onPress={onSendLocation} />
      )}
      <Button kind="tinted" title={t('edit.reorder')} onPress={() => setReordering(true)} />
    </Dialog>
  );
}

/** An order's pickup cannot be edited, so a tap on it offers the two ways round that. */
export default function LockedPickup({ order }) {
  const [isOpen, setOpen] = useState(false);
  const location = useSendLocation(order.id);
  const title = formatAddress(order.pickup);
  const close = () => setOpen(false);

  function sendLocation() {
    close();
    location.send();
  }

  if (order.status === 'in_trip') return <RoutePoint kind="pickup" title={title} isEmpty />;
  return (
    <RoutePoint
      kind="pickup"
      title={title}
      label={t('route.pickupLabel', { title })}
      onPress={() => setOpen(true)}
    >
      {isOpen && <WaysRound order={order} onSendLocation={sendLocation} onClose={close} />}
    </RoutePoint>
  );
}
