import { useMutation } from '@tanstack/react-query';

import { describeError } from '../../../constants/errorText';
import { t } from '../../../constants/i18n';
import { findCurrentFix } from '../../../platform/currentFix';
import { useLocationStore } from '../../../stores/location.store';
import { queueMessage, useOutboxStore } from '../../../stores/outbox.store';
import { showToast } from '../../../stores/toast.store';

const PROMPT_ACK_MS = 1500;

const findFix = async () => useLocationStore.getState().demoFix ?? findCurrentFix();

// "Sent" is said only once the server has acknowledged the message.
function reportDelivery(clientId) {
  const timer = setTimeout(() => showToast(t('chat.locationQueued'), 'info'), PROMPT_ACK_MS);
  const stop = useOutboxStore.subscribe((outbox) => {
    const message = outbox.unsent.find((each) => each.clientId === clientId);
    if (message && !message.rejectedWith) return;
    clearTimeout(timer);
    stop();
    if (message) showToast(t('chat.locationRefused'), 'danger');
    // Signing out resets the outbox, which is no delivery.
    else if (outbox !== useOutboxStore.getInitialState()) showToast(t('chat.locationSent'));
  });
}

/** Sends the phone's position to the driver as a chat message, and says how that went. */
export default function useSendLocation(orderId) {
  const { mutate, isPending } = useMutation({
    async mutationFn(id) {
      const { lat, lon } = await findFix();
      queueMessage(id, { lat, lon });
      reportDelivery(useOutboxStore.getState().unsent.at(-1).clientId);
    },
    onError: (error) => showToast(describeError(error), 'danger'),
  });
  return { send: () => isPending || mutate(orderId), isLocating: isPending };
}
