import { useState } from 'react';

import { hasCar } from '../../../../rules/status.js';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import RoutePoint from '../../../components/RoutePoint';
import { formatAddress } from '../../../constants/format';
import { t } from '../../../constants/i18n';
import CancelDialog from './CancelDialog';
import useSendLocation from './useSendLocation';

/** An order's pickup cannot be edited, so a tap on it offers the two ways round that. */
export default function LockedPickup({ order }) {
  const [step, setStep] = useState(null);
  const location = useSendLocation(order.id);
  const title = formatAddress(order.pickup);
  const close = () => setStep(null);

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
      onPress={() => setStep('explain')}
    >
      {step === 'explain' && (
        <Dialog title={t('edit.pickupLocked')} text={t('edit.pickupLockedText')} onClose={close}>
          {hasCar(order) && (
            <Button icon="navigate" title={t('active.sendLocation')} onPress={sendLocation} />
          )}
          <Button kind="tinted" title={t('edit.reorder')} onPress={() => setStep('reorder')} />
        </Dialog>
      )}
      {step === 'reorder' && <CancelDialog order={order} reorderWith={{}} onClose={close} />}
    </RoutePoint>
  );
}
